import { type Html, html } from "./html";

/** A sheet with a tack in it, as SVG shapes in a box of 24. */
export const logoMark = (ink: Record<"text" | "accent" | "page", string>): Html => html`
<rect x="3.5" y="6" width="17" height="16" rx="1" fill="${ink.text}" transform="rotate(-7 12 14)"/>
<circle cx="11.2" cy="5.4" r="4.55" fill="${ink.accent}" stroke="${ink.page}" stroke-width="1.3"/>`;

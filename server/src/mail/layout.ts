import { PALETTES } from "@tackwall/contract/palette";
import { type Html, html } from "#server/html";
import type { Mail } from "./mailer";

const COLORS = PALETTES.light;
const SANS = "'Hanken Grotesk',-apple-system,'Segoe UI',Helvetica,Arial,sans-serif";

// Mail programs drop style sheets, so every style is inline.
const STYLES = {
  text: "",
  code: `padding:16px;background:${COLORS.sunken};font:700 32px 'Space Mono',Menlo,Consolas,monospace;letter-spacing:8px;text-align:center`,
  quote: `padding:4px 16px;border-left:3px solid ${COLORS.accent}`,
  note: `color:${COLORS.faint};font-size:14px`,
};

export type Paragraph = [kind: keyof typeof STYLES, words: string];

const withLineBreaks = (words: string): Html[] =>
  words.split("\n").map((line, index) => html`${index > 0 && html`<br>`}${line}`);

/** Writes the same words as plain text and as HTML. */
export const composeMail = (
  heading: string,
  paragraphs: Paragraph[],
): Pick<Mail, "text" | "html"> => ({
  text: [heading, ...paragraphs.map(([, words]) => words)].join("\n\n"),
  html: html`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${heading}</title></head>
<body style="margin:0;padding:32px 16px;background:${COLORS.page};color:${COLORS.text};font:16px/1.5 ${SANS}">
<div style="max-width:520px;margin:0 auto;overflow-wrap:anywhere">
<p style="margin:0 0 16px;font-size:18px;font-weight:800">TACKWALL<span style="color:${COLORS.accent}"> ●</span></p>
<div style="padding:24px 24px 8px;background:${COLORS.panel};border:1.5px solid ${COLORS.rule};border-radius:3px">
<h1 style="margin:0 0 16px;font-size:22px;line-height:1.25;font-weight:800">${heading}</h1>
${paragraphs.map(([kind, words]) => html`<p dir="auto" style="margin:0 0 16px;${STYLES[kind]}">${withLineBreaks(words)}</p>\n`)}
</div>
</div>
</body>
</html>`.markup,
});

import { PALETTES } from "@tackwall/contract/palette";
import { SPACE, TYPE_SCALE } from "@tackwall/contract/tokens";

type TypeStyle = {
  fontFamily: string;
  fontSize: number;
  lineHeight?: number;
  letterSpacing?: number;
  textTransform?: string;
};

const paletteRules = (scheme: keyof typeof PALETTES): string =>
  Object.entries(PALETTES[scheme])
    .map(([name, color]) => `--${name}: ${color};`)
    .concat(`color-scheme: ${scheme};`)
    .join(" ");

export const typeRules = (style: TypeStyle): string => {
  const {
    fontFamily,
    fontSize,
    lineHeight = fontSize,
    letterSpacing = 0,
    textTransform = "none",
  } = style;
  return `font: ${fontSize}px/${lineHeight}px ${fontFamily}, system-ui, sans-serif; letter-spacing: ${letterSpacing}px; text-transform: ${textTransform};`;
};

/** The app's colours as variables, and its text variants and inks as classes. */
export const THEME_STYLES = `
:root { ${paletteRules("light")} --focus: var(--text); background: var(--page); }
:root[data-theme=dark] { ${paletteRules("dark")} }
@media (prefers-color-scheme: dark) { :root:not([data-theme=light]) { ${paletteRules("dark")} } }
body { margin: 0; -webkit-text-size-adjust: 100%; }
.drawn { ${typeRules(TYPE_SCALE.body)} color: var(--text); overflow-wrap: break-word; }
:where(.drawn *) { box-sizing: border-box; min-width: 0; margin: 0; padding: 0; border: 0 solid var(--rule); }
:where(.drawn :is(a, button)) { position: relative; background: none; color: inherit; text-decoration: none; cursor: pointer; }
.drawn svg { flex: none; }
.row { display: flex; align-items: center; column-gap: ${SPACE.sm}px; }
${Object.entries(TYPE_SCALE)
  .map(([variant, style]) => `.${variant} { ${typeRules(style)} }`)
  .join("\n")}
${["text", "soft", "faint", "good", "accentText"].map((ink) => `.${ink} { color: var(--${ink}); }`).join("\n")}`;

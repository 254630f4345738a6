import { PALETTES } from "@tackwall/contract/palette";
import { Html, html } from "#server/html";

const variables = (palette: Record<string, string>): string =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(";");

const STYLE = new Html(`
:root { color-scheme: light dark; ${variables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
* { box-sizing: border-box }
body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 "Hanken Grotesk", system-ui, sans-serif }
main { max-width: 680px; margin: 0 auto; padding: 32px 16px; overflow-wrap: anywhere }
h1 { margin: 4px 0 8px; font: 800 28px/1.1 Archivo, system-ui, sans-serif; text-transform: uppercase }
p { margin: 0 0 24px; color: var(--soft) }
a { color: var(--accentText) }
small, label { display: block; color: var(--faint); font: 13px/1.6 "Space Mono", ui-monospace, monospace }
details { margin-bottom: 12px; background: var(--panel); border: 1.5px solid var(--rule); border-radius: 3px }
summary { display: block; padding: 12px 16px; font-weight: 700; cursor: pointer }
iframe { display: block; width: 100%; height: 420px; border: 0 }
label { margin-bottom: 16px }
input:not([type=checkbox]), button { width: 100%; min-height: 48px; padding: 0 12px; background: var(--panel); color: var(--text);
  border: 1.5px solid var(--fieldBorder); border-radius: 3px; font: 16px "Hanken Grotesk", system-ui, sans-serif }
button { margin-top: 8px; font-weight: 700; cursor: pointer }
button.main { background: var(--accent); border-color: var(--accent); color: var(--onAccent) }
`);

/** The frame of the pages under /dev. */
export const devPage = (title: string, content: Html): string =>
  html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${title} · Tackwall</title><style>${STYLE}</style>
</head>
<body><main><small>TACKWALL / DEVELOPMENT</small><h1>${title}</h1>${content}</main></body>
</html>`.markup;

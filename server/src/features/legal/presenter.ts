import { LEGAL_PAGES, type LegalPage, legalPath } from "@tackwall/contract/links";
import { BORDER, RADIUS, SIZE, SPACE, TYPE_SCALE } from "@tackwall/contract/tokens";
import { renderDocument } from "#server/features/web/document";
import { WORDMARK } from "#server/features/web/first-paint/icons";
import type { Shell } from "#server/features/web/shell";
import { typeRules } from "#server/features/web/theme-styles";
import { html } from "#server/html";
import type { Settings } from "#server/settings";
import { CONTACT } from "./contact";
import { DELETE_ACCOUNT } from "./delete-account";
import type { LegalText } from "./legal-text";
import { PRIVACY } from "./privacy";
import { TERMS } from "./terms";

const TEXTS: Record<LegalPage, LegalText> = {
  terms: TERMS,
  privacy: PRIVACY,
  contact: CONTACT,
  "delete-account": DELETE_ACCOUNT,
};

const PROSE = { fontSize: 17, lineHeight: 26 };

const STYLES = `
body { height: auto; overflow: visible; }
.drawn { max-width: ${SIZE.column + 2 * SPACE.lg}px; margin: 0 auto; padding: 0 ${SPACE.lg}px ${SPACE.huge}px; }
header a { width: fit-content; min-height: ${SIZE.wideBar}px; }
nav.row { flex-wrap: wrap; column-gap: ${SPACE.lg}px; border-bottom-width: ${BORDER.rule}px; }
nav a { min-height: ${SIZE.touch}px; margin-bottom: -${BORDER.rule}px; border-bottom: ${BORDER.marker}px solid transparent; }
nav [aria-current=page] { color: var(--text); border-color: var(--accent); }
main { ${typeRules({ ...TYPE_SCALE.body, ...PROSE })} color: var(--soft); }
h1 { margin-top: ${SPACE.xxl}px; }
h2 { ${typeRules(TYPE_SCALE.title)} margin-top: ${SPACE.xxl}px; color: var(--text); }
p, li, address { margin-top: ${SPACE.md}px; }
ul, ol { padding-left: ${SPACE.xl}px; }
li::marker { color: var(--accentText); }
strong { ${typeRules({ ...TYPE_SCALE.strong, ...PROSE })} color: var(--text); }
main a { color: var(--accentText); text-decoration: underline; }
address { padding: ${SPACE.lg}px; font-style: normal; white-space: pre-line; background: var(--panel); border-width: ${BORDER.rule}px; border-radius: ${RADIUS.box}px; }`;

/** A whole document, which doesn't start the app. */
export const presentLegalPage = (shell: Shell, settings: Settings, page: LegalPage): string => {
  const { title, summary, write } = TEXTS[page];
  const links = LEGAL_PAGES.map(
    (other) =>
      html`<a class="row" href="${legalPath(other)}" aria-current="${other === page ? "page" : "false"}">${TEXTS[other].shortTitle ?? TEXTS[other].title}</a>`,
  );
  return renderDocument(shell, {
    title,
    listing: { url: settings.siteUrl + legalPath(page), description: summary },
    styles: STYLES,
    body: html`
<div class="drawn">
  <header><a class="row" href="/">${WORDMARK}</a></header>
  <nav class="row strong soft">${links}</nav>
  <main>
    <h1 class="hero text">${title}</h1>
    <p><strong>${summary}</strong></p>
    ${write(settings.operator)}
  </main>
</div>`,
  });
};

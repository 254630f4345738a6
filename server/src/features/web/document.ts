import { FIRST_PAINT_ID, PAGE_DATA_ID, type PageData } from "@tackwall/contract/first-paint";
import { pageTitle } from "@tackwall/contract/format";
import { WORDING } from "@tackwall/contract/wording";
import { PREVIEW } from "#server/features/previews/links";
import { Html, html } from "#server/html";
import { EARLY_SCRIPT } from "./early-script";
import { FIRST_PAINT_STYLES } from "./first-paint/styles";
import type { Shell } from "./shell";
import { THEME_STYLES } from "./theme-styles";

/** What search engines and link previews are told. A page without one stays out of their lists. */
export type Listing = {
  url: string;
  description: string;
  type?: "profile" | "article";
  image?: { url: string; alt: string };
  /** A schema.org thing. */
  thing?: object;
};

type Heading = { title?: string; listing?: Listing };

/** A screen of the app, and as much of it as the server draws. */
export type AppPage = Heading & { paint?: Html; data?: PageData };

/** Without a `<`, nothing in the text can end its element. */
const asJson = (value: object): Html => new Html(JSON.stringify(value).replaceAll("<", "\\u003c"));

const listingTags = (title: string, { url, description, type, image, thing }: Listing): Html => {
  const openGraph = {
    site_name: WORDING.common.appName,
    type: type ?? "website",
    title,
    description,
    url,
    ...(image && {
      image: image.url,
      "image:type": "image/jpeg",
      "image:width": PREVIEW.width,
      "image:height": PREVIEW.height,
      "image:alt": image.alt,
    }),
  };
  return html`<meta name="description" content="${description}">
<link rel="canonical" href="${url}">
${Object.entries(openGraph).map(([name, value]) => html`<meta property="og:${name}" content="${value}">\n`)}
<meta name="twitter:card" content="${image ? "summary_large_image" : "summary"}">
${thing && html`<script type="application/ld+json">${asJson({ "@context": "https://schema.org", url, ...thing })}</script>`}`;
};

export const renderDocument = (
  shell: Shell,
  { title, listing, styles = "", body }: Heading & { styles?: string; body: Html },
): string =>
  html`<!doctype html>
<html lang="en">
<head>${shell.head}
<title>${pageTitle(title)}</title>
${listing ? listingTags(title ?? pageTitle(), listing) : html`<meta name="robots" content="noindex">`}
<meta name="color-scheme" content="light dark">
<script>${new Html(EARLY_SCRIPT)}</script>
<style>${new Html(THEME_STYLES + styles)}</style>
</head>
<body>${body}</body>
</html>`.markup;

export const renderAppPage = (shell: Shell, { paint, data, ...heading }: AppPage): string =>
  renderDocument(shell, {
    ...heading,
    styles: paint && FIRST_PAINT_STYLES,
    body: html`
${paint && html`<div id="${FIRST_PAINT_ID}" class="drawn">${paint}</div>`}
<div id="root">${!paint && html`<noscript>This part of Tackwall needs JavaScript.</noscript>`}</div>
${shell.scripts}
${data && html`<script type="application/json" id="${PAGE_DATA_ID}">${asJson(data)}</script>`}`,
  });

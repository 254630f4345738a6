import { WORDING } from "@tackwall/contract/wording";
import { type Html, html } from "#server/html";
import { icon, WORDMARK } from "./icons";

const { common } = WORDING;

const TOP_NAV = html`
<nav class="row top-nav strong wide">
  <a class="row" href="/">${WORDMARK}</a>
  <a class="row" href="/">${common.home}</a>
  <a class="row soft" href="/search">${common.search}</a>
  <a class="row button" href="/upload">${icon("plus")}${common.upload}</a>
</nav>`;

// A link from outside always opens in the Home tab.
const TAB_BAR = html`
<nav class="tab-bar tiny soft narrow">
  <a class="accentText" href="/"><span>${icon("home", "md")}</span>${common.home}</a>
  <a href="/search"><span>${icon("search", "md")}</span>${common.search}</a>
  <a href="/upload"><span class="main">${icon("plus")}</span>${common.upload}</a>
  <a href="/activity"><span>${icon("bell", "md")}</span>${common.activity}</a>
  <a href="/me"><span>${icon("user", "md")}</span>${common.profile}</a>
</nav>`;

export const BACK = html`<a class="tool back" href="/" aria-label="${common.back}">${icon("arrowLeft", "md")}</a>`;

export const frame = (look: "home" | "profile" | "shot" | "dead-end", content: Html): Html => html`
${TOP_NAV}
<main class="${look}">
  <noscript><p class="banner mono">Turn on JavaScript to like, follow or get in touch</p></noscript>
  ${content}
</main>
${TAB_BAR}`;

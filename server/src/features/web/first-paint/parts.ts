import { monogramOf } from "@tackwall/contract/format";
import type { Byline } from "@tackwall/contract/schemas/user";
import { CATEGORY_LABELS, type Category } from "@tackwall/contract/vocabulary";
import { WORDING } from "@tackwall/contract/wording";
import { type Html, html } from "#server/html";
import { type IconName, icon } from "./icons";

type Choice = { label: string; href: string; isCurrent: boolean };

/** With the accessible name of the app's own button, a press on it is handed over. */
type Button = { label: string; name?: string; icon?: IconName; isMain?: boolean };

export type Notice = {
  icon: IconName;
  title: string;
  message?: string;
  link?: { label: string; href: string };
};

export const HIRE_BADGE = html`<span class="row badge mono good"><span class="line">${WORDING.profile.available}</span></span>`;

export const avatar = ({ avatarUrl, displayName }: Byline): Html =>
  avatarUrl
    ? html`<span class="avatar"><img src="${avatarUrl}" alt="" loading="lazy"></span>`
    : html`<span class="avatar title soft" aria-hidden="true">${monogramOf(displayName)}</span>`;

export const button = ({ label, name = label, icon: glyph, isMain }: Button): Html =>
  html`<button class="row button strong ${isMain && "main"}" aria-label="${name}">${glyph && icon(glyph)}${label}</button>`;

export const iconButton = (glyph: IconName, name: string): Html =>
  html`<button class="tool" aria-label="${name}">${icon(glyph, "md")}</button>`;

export const choices = (
  look: "segments strong" | "chips mono",
  name: string,
  options: Choice[],
): Html =>
  html`<div class="row soft ${look}" role="group" aria-label="${name}">${options.map(
    ({ label, href, isCurrent }) =>
      html`<a href="${href}" aria-current="${String(isCurrent)}"><span>${label}</span></a>`,
  )}</div>`;

export const categoryChips = (
  categories: readonly Category[],
  current: Category | undefined,
  pathOf: (category?: Category) => string,
): Html =>
  choices(
    "chips mono",
    WORDING.shot.category,
    [undefined, ...categories].map((category) => ({
      label: category ? CATEGORY_LABELS[category] : WORDING.common.all,
      href: pathOf(category),
      isCurrent: category === current,
    })),
  );

export const notice = ({ icon: glyph, title, message, link }: Notice): Html => html`
<div class="notice">
  <div class="sheet soft">${icon(glyph, "lg")}</div>
  <div><p class="strong">${title}</p>${message && html`<p class="soft">${message}</p>`}</div>
  ${link && html`<a class="row button strong" href="${link.href}">${link.label}</a>`}
</div>`;

import { formatCount } from "@tackwall/contract/format";
import { shotPath } from "@tackwall/contract/links";
import { groundOf } from "@tackwall/contract/palette";
import type { ShotSummary } from "@tackwall/contract/schemas/shot";
import { SPACE } from "@tackwall/contract/tokens";
import type { Category } from "@tackwall/contract/vocabulary";
import { WORDING } from "@tackwall/contract/wording";
import { type Html, html } from "#server/html";
import { icon } from "./icons";
import { avatar } from "./parts";
import { fill, pluralOf } from "./words";

/** Set on a profile: a card then shows no author, and opens in the profile's order and filter. */
type Portfolio = Category | "all";

const EAGER_PICTURES = 2;

export const likeName = ({ title, likesCount: count }: ShotSummary): string =>
  fill(WORDING.shot[`likeNamed_${pluralOf(count)}`], { title, count });

const card = (shot: ShotSummary, isEager: boolean, portfolio?: Portfolio): Html => {
  const { title, altText, owner, media } = shot;
  const likes = formatCount(shot.likesCount);
  const name = [title, fill(WORDING.shot.by, { name: owner.displayName }), altText];
  const pin = shot.isFeatured && html`<span class="row accentText">${icon("pin", "xs")}</span>`;
  return html`
<article>
  <a href="${shotPath(shot)}${portfolio && `?in=${portfolio}`}" aria-label="${name.filter(Boolean).join(", ")}">
    <span class="thumbnail" style="background: ${groundOf(media)}">
      <img src="${media.thumbUrl}" alt="${altText}" ${isEager ? html`fetchpriority="high"` : html`loading="lazy"`}>
    </span>
    <span class="row legend" style="padding-right: ${SPACE.xl + likes.length * SPACE.sm}px">
      ${portfolio ? pin : avatar(owner)}<span class="caption line" dir="auto">${title}</span>
    </span>
  </a>
  <button class="row legend like mono faint" aria-label="${likeName(shot)}">${icon("heart", "xs")}${likes}</button>
</article>`;
};

export const grid = (shots: ShotSummary[], portfolio?: Portfolio): Html =>
  html`<div class="grid">${shots.map((shot, index) => card(shot, index < EAGER_PICTURES, portfolio))}</div>`;

import { formatCount } from "@tackwall/contract/format";
import { profilePath } from "@tackwall/contract/links";
import { thumbnailAnchor } from "@tackwall/contract/media-rules";
import { groundOf } from "@tackwall/contract/palette";
import type { PublishedShot } from "@tackwall/contract/schemas/shot";
import type { Designer } from "@tackwall/contract/schemas/user";
import { WORDING } from "@tackwall/contract/wording";
import { type Html, html } from "#server/html";
import { BACK, frame } from "./frame";
import { likeName } from "./grid";
import { avatar, button, HIRE_BADGE } from "./parts";

const stage = ({ media, altText, title }: PublishedShot): Html => {
  const anchor = thumbnailAnchor(media);
  const isVideo = media.kind === "video";
  const isTall = !isVideo && anchor === "top";
  const label = altText || title;
  // The thumbnail arrives first and lies under the picture, unless it would show through.
  const hasPoster = isVideo || media.backdrop === null;
  return html`
<div class="exhibit ${isTall && "tall"}">
  <div class="stage">
    <div style="--ratio: ${media.width / media.height}; background: ${groundOf(media)}">
      ${hasPoster && html`<img src="${media.thumbUrl}" alt="${isVideo && label}" fetchpriority="high" style="object-fit: contain; object-position: ${anchor}">`}
      ${!isVideo && html`<img src="${media.lightUrl ?? media.url}" alt="${label}">`}
    </div>
  </div>
  ${isTall && button({ label: WORDING.shot.unfold, icon: "arrowDown" })}
</div>`;
};

const designerRow = (designer: Designer): Html => {
  const { displayName, username, headline, availableForHire } = designer;
  const { follow } = WORDING.profile;
  return html`
<div class="row designer">
  <a class="row" href="${profilePath(username)}">
    ${avatar(designer)}
    <div>
      <p class="line strong" dir="auto">${displayName}</p>
      ${availableForHire ? HIRE_BADGE : html`<p class="line mono faint" dir="auto">${headline || `@${username}`}</p>`}
    </div>
  </a>
  ${button({ label: follow, name: `${follow} ${displayName}` })}
</div>`;
};

/** Tags, counts and more work are left to the app, which adds them below. */
export const paintShot = (shot: PublishedShot): Html =>
  frame(
    "shot",
    html`
<div class="row bar">${BACK}</div>
<div data-scrolls>
  ${stage(shot)}
  <div class="story">
    <h1 class="display" dir="auto">${shot.title}</h1>
    ${designerRow(shot.owner)}
    <div class="row buttons">
      ${button({ label: formatCount(shot.likesCount), name: likeName(shot), icon: "heart" })}
      ${button({ label: WORDING.common.save, icon: "folderPlus" })}
      ${button({ label: WORDING.common.share, icon: "share" })}
    </div>
    ${shot.description && html`<p class="description soft" dir="auto">${shot.description}</p>`}
  </div>
</div>`,
  );

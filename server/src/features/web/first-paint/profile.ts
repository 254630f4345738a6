import type { ProfileData } from "@tackwall/contract/first-paint";
import { formatCount, isLongName } from "@tackwall/contract/format";
import { profilePath } from "@tackwall/contract/links";
import { invitesEnquiries, PROFILE_TABS } from "@tackwall/contract/profile";
import type { User } from "@tackwall/contract/schemas/user";
import { oneOf } from "@tackwall/contract/vocabulary";
import { WORDING } from "@tackwall/contract/wording";
import { type Html, html } from "#server/html";
import { BACK, frame } from "./frame";
import { grid } from "./grid";
import { icon } from "./icons";
import {
  avatar,
  button,
  categoryChips,
  HIRE_BADGE,
  iconButton,
  type Notice,
  notice,
} from "./parts";
import { pluralOf } from "./words";

const { profile: words } = WORDING;

const TOOLS = [iconButton("share", words.share), iconButton("more", WORDING.common.more)];

const figure = (noun: "shots" | "followers" | "following", count: number): Html =>
  html`<span><span class="text">${formatCount(count)} </span>${WORDING.count[`${noun}_${pluralOf(count)}`]}</span>`;

const buttons = (user: User): Html[] => {
  const isForHire = invitesEnquiries(user);
  const follow = button({
    label: words.follow,
    name: `${words.follow} ${user.displayName}`,
    isMain: !isForHire,
  });
  if (!user.acceptsEnquiries) return [follow];
  const enquire = button({ label: WORDING.enquiry.title, icon: "mail", isMain: isForHire });
  return isForHire ? [enquire, follow] : [follow, enquire];
};

const intro = (user: User): Html => html`
<div class="intro">
  <div class="identity">
    ${avatar(user)}
    <div>
      <h1 class="lines ${isLongName(user.displayName) ? "title" : "display"}" dir="auto">${user.displayName}</h1>
      ${user.headline && html`<p class="line" dir="auto">${user.headline}</p>`}
      <div class="row facts mono faint">
        <span class="wide">@${user.username}</span>
        ${user.location && html`<span class="row place">${icon("mapPin", "xs")}<span class="line" dir="auto">${user.location}</span></span>`}
        ${user.availableForHire && html`<span class="narrow">${HIRE_BADGE}</span>`}
      </div>
    </div>
  </div>
  ${user.bio && html`<p class="bio lines soft" dir="auto">${user.bio}</p>`}
  <div class="row facts mono faint">
    ${figure("shots", user.shotsCount)}
    <a class="row" href="/${user.username}/followers">${figure("followers", user.followersCount)}</a>
    <a class="row" href="/${user.username}/following">${figure("following", user.followingCount)}</a>
  </div>
  <div class="row tools wide">${TOOLS}</div>
  <div class="row buttons">${buttons(user)}</div>
</div>`;

const tabs = (user: User, current: string): Html[] => {
  const counts = { shots: user.shotsCount, buckets: user.bucketsCount };
  return PROFILE_TABS.map((tab) => {
    const count =
      tab !== "about" && html`<span class="mono faint">${formatCount(counts[tab])}</span>`;
    return html`<button class="row strong ${!count && "narrow"}" role="tab" aria-selected="${String(tab === current)}">${words[`tab_${tab}`]}${count}</button>`;
  });
};

const emptyNotice = ({ user, category }: ProfileData): Notice =>
  category
    ? {
        icon: "search",
        title: words.noneInCategory,
        link: { label: words.showAll, href: profilePath(user.username) },
      }
    : { icon: "imagePlus", title: words.noShots, message: words.followForFirst };

const work = (data: ProfileData): Html => {
  const { user, category, shots } = data;
  const hasFilter = user.categories.length > 1 || category !== undefined;
  return html`
<div class="filters">${hasFilter && categoryChips(user.categories, category, (option) => profilePath(user.username, option))}</div>
${shots.items.length > 0 ? grid(shots.items, category ?? "all") : notice(emptyNotice(data))}`;
};

/** Buckets and About are left to the app, which adds them without moving anything. */
export const paintProfile = (data: ProfileData, wantedTab: unknown): Html => {
  const tab = oneOf(PROFILE_TABS, wantedTab) ?? "shots";
  return frame(
    "profile",
    html`
<div class="row bar narrow">${BACK}<span class="line mono faint">@${data.user.username}</span>${TOOLS}</div>
<div data-scrolls>
  ${intro(data.user)}
  <div class="work">
    <div class="row tabs soft" role="tablist">${tabs(data.user, tab)}</div>
    ${tab === "shots" && work(data)}
  </div>
</div>`,
  );
};

import { WORDING } from "@tackwall/contract/wording";
import type { AppPage } from "#server/features/web/document";
import { html } from "#server/html";
import { BACK, frame } from "./frame";
import { type Notice, notice } from "./parts";

const { common, profile, shot } = WORDING;

const deadEnd = (title: string, content: Notice): AppPage => ({
  title,
  paint: frame(
    "dead-end",
    html`<div class="row bar">${BACK}<h1 class="line title">${title}</h1></div><div data-scrolls>${notice(content)}</div>`,
  ),
});

const missing = (title: string, message: string): AppPage =>
  deadEnd(common.notFound, {
    icon: "search",
    title,
    message,
    link: { label: common.browsePopular, href: "/" },
  });

export const MISSING_PAGES = {
  page: missing(common.noPage, common.checkLink),
  profile: missing(profile.unavailable, common.checkLink),
  shot: missing(shot.unavailable, shot.unavailableWhy),
};

export const FAILED_PAGE = deadEnd("Unavailable", {
  icon: "wifiOff",
  title: common.loadFailed,
  message: "Tackwall is unavailable right now. Try again in a moment.",
  link: { label: common.retry, href: "" },
});

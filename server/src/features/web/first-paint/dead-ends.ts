import { WORDING } from "@tackwall/contract/wording";
import type { AppPage } from "#server/features/web/document";
import { type Html, html } from "#server/html";
import { BACK, frame } from "./frame";
import { type Notice, notice } from "./parts";

const { bucket, common, profile, shot } = WORDING;

const deadEnd = (title: string, content: Notice): Html =>
  html`<div class="row bar">${BACK}<h1 class="line title">${title}</h1></div><div data-scrolls>${notice(content)}</div>`;

const inTabs = (content: Html): Html => frame("dead-end", content);

const alone = (content: Html): Html => html`<main class="dead-end">${content}</main>`;

const missing = (title: string, message: string, place = inTabs): AppPage => {
  const link = { label: common.browsePopular, href: "/" };
  return {
    title: common.notFound,
    paint: place(deadEnd(common.notFound, { icon: "search", title, message, link })),
  };
};

export const MISSING_PAGES = {
  page: missing(common.noPage, common.checkLink, alone),
  bucket: missing(bucket.unavailable, shot.unavailableWhy),
  profile: missing(profile.unavailable, common.checkLink),
  shot: missing(shot.unavailable, shot.unavailableWhy),
};

const FAILURE: Notice = {
  icon: "wifiOff",
  title: common.loadFailed,
  message: "Tackwall is unavailable right now. Try again in a moment.",
  link: { label: common.retry, href: "" },
};

export const FAILED_PAGE: AppPage = { paint: inTabs(deadEnd("Unavailable", FAILURE)) };

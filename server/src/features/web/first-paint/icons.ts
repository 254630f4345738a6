import { buildLucideSvg } from "@lucide/icons/build";
import arrowDown from "@lucide/icons/icons/arrow-down";
import arrowLeft from "@lucide/icons/icons/arrow-left";
import bell from "@lucide/icons/icons/bell";
import more from "@lucide/icons/icons/ellipsis";
import folderPlus from "@lucide/icons/icons/folder-plus";
import heart from "@lucide/icons/icons/heart";
import home from "@lucide/icons/icons/house";
import imagePlus from "@lucide/icons/icons/image-plus";
import mail from "@lucide/icons/icons/mail";
import mapPin from "@lucide/icons/icons/map-pin";
import pin from "@lucide/icons/icons/pin";
import plus from "@lucide/icons/icons/plus";
import search from "@lucide/icons/icons/search";
import share from "@lucide/icons/icons/share";
import user from "@lucide/icons/icons/user";
import wifiOff from "@lucide/icons/icons/wifi-off";
import type { ICON_SIZE } from "@tackwall/contract/tokens";
import { WORDING } from "@tackwall/contract/wording";
import { Html, html } from "#server/html";
import { logoMark } from "#server/logo";

const ICONS = {
  arrowDown,
  arrowLeft,
  bell,
  folderPlus,
  heart,
  home,
  imagePlus,
  mail,
  mapPin,
  more,
  pin,
  plus,
  search,
  share,
  user,
  wifiOff,
};

export type IconName = keyof typeof ICONS;

const DRAWINGS = new Map(
  Object.entries(ICONS).map(([name, data]) => [
    name,
    new Html(
      buildLucideSvg(data, { size: "100%", strokeWidth: 1.8, includeDefaultClasses: false }),
    ),
  ]),
);

export const icon = (name: IconName, size: keyof typeof ICON_SIZE = "sm"): Html =>
  html`<span class="icon icon-${size}" aria-hidden="true">${DRAWINGS.get(name)}</span>`;

const MARK = logoMark({ text: "var(--text)", accent: "var(--accent)", page: "var(--page)" });

export const WORDMARK = html`<svg aria-hidden="true" width="24" height="24">${MARK}</svg><span class="title text">${WORDING.common.appName}</span>`;

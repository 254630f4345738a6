import type { Context } from "#server/context";
import type { Route } from "#server/http/route";
import { accountRoutes } from "./account/routes";
import { activityRoutes } from "./activity/routes";
import { appLinkRoutes } from "./app-links/routes";
import { authRoutes } from "./auth/routes";
import { avatarRoutes } from "./avatars/routes";
import { blockRoutes } from "./blocks/routes";
import { bucketRoutes } from "./buckets/routes";
import { enquiryRoutes } from "./enquiries/routes";
import { feedRoutes } from "./feeds/routes";
import { fileRoutes } from "./files/routes";
import { followRoutes } from "./follows/routes";
import { legalRoutes } from "./legal/routes";
import { likeRoutes } from "./likes/routes";
import { previewRoutes } from "./previews/routes";
import { profileRoutes } from "./profiles/routes";
import { publishingRoutes } from "./publishing/routes";
import { reportRoutes } from "./reports/routes";
import { searchRoutes } from "./search/routes";
import { shotRoutes } from "./shots/routes";
import { siteRoutes } from "./site/routes";
import { socialRoutes } from "./social/routes";
import { viewRoutes } from "./views/routes";
import { webRoutes } from "./web/routes";

/** The contract's endpoints are matched first, then the other paths in this order. */
export const ROUTES: readonly ((context: Context) => Route[])[] = [
  siteRoutes,
  authRoutes,
  socialRoutes,
  accountRoutes,
  enquiryRoutes,
  reportRoutes,
  activityRoutes,
  avatarRoutes,
  blockRoutes,
  bucketRoutes,
  feedRoutes,
  fileRoutes,
  followRoutes,
  likeRoutes,
  profileRoutes,
  publishingRoutes,
  searchRoutes,
  shotRoutes,
  viewRoutes,
  previewRoutes,
  legalRoutes,
  appLinkRoutes,
  webRoutes,
];

import type { Context } from "#server/context";
import type { Route } from "#server/http/route";
import { accountRoutes } from "./account/routes";
import { activityRoutes } from "./activity/routes";
import { authRoutes } from "./auth/routes";
import { avatarRoutes } from "./avatars/routes";
import { blockRoutes } from "./blocks/routes";
import { bucketRoutes } from "./buckets/routes";
import { fileRoutes } from "./files/routes";
import { followRoutes } from "./follows/routes";
import { likeRoutes } from "./likes/routes";
import { profileRoutes } from "./profiles/routes";
import { publishingRoutes } from "./publishing/routes";
import { shotRoutes } from "./shots/routes";
import { siteRoutes } from "./site/routes";
import { viewRoutes } from "./views/routes";
import { webRoutes } from "./web/routes";

/** The contract's endpoints are matched first, then the other paths in this order. */
export const ROUTES: readonly ((context: Context) => Route[])[] = [
  siteRoutes,
  authRoutes,
  accountRoutes,
  activityRoutes,
  avatarRoutes,
  blockRoutes,
  bucketRoutes,
  fileRoutes,
  followRoutes,
  likeRoutes,
  profileRoutes,
  publishingRoutes,
  shotRoutes,
  viewRoutes,
  webRoutes,
];

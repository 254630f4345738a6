import type { Context } from "#server/context";
import { readBucket } from "#server/features/buckets/reads";
import { notFound } from "#server/http/errors";
import type { AppPage } from "./document";
import { MISSING_PAGES } from "./first-paint/dead-ends";
import { presentHome, presentProfile, presentShot } from "./presenter";
import {
  type LinkQuery,
  readHomeData,
  readNamedUser,
  readProfileData,
  readShotData,
  requireId,
} from "./service";

type Screen = {
  pattern: RegExp;
  /** `name` is what the pattern's group matched. */
  read: (context: Context, query: LinkQuery, name: string) => Promise<AppPage>;
  missing?: AppPage;
};

const leaveToApp = async (): Promise<AppPage> => ({});

/** The app's routes, in the order in which they are tried. */
const SCREENS: Screen[] = [
  {
    pattern: /^\/$/,
    // Only the app knows who is signed in, and so what Following holds.
    read: async (context, query) =>
      query.feed === "following"
        ? leaveToApp()
        : presentHome(context.settings.siteUrl, await readHomeData(context, query)),
  },
  { pattern: /^\/(?:search|upload|activity|sign-in|auth\/return)$/, read: leaveToApp },
  { pattern: /^\/me(?:\/edit|\/arrange|\/enquiries)?$/, read: leaveToApp },
  { pattern: /^\/settings(?:\/blocks)?$/, read: leaveToApp },
  { pattern: /^\/shots\/[^/]+\/edit$/, read: leaveToApp },
  {
    pattern: /^\/shots\/([^/]+)$/,
    read: async (context, _query, name) =>
      presentShot(context.settings.siteUrl, await readShotData(context, name)),
    missing: MISSING_PAGES.shot,
  },
  {
    pattern: /^\/buckets\/([^/]+)$/,
    read: async (context, _query, id) => ({
      title: (await readBucket(context, undefined, requireId(id))).name,
    }),
    missing: MISSING_PAGES.bucket,
  },
  {
    pattern: /^\/([^/]+)\/(?:followers|following)$/,
    read: (context, _query, name) => readNamedUser(context, name).then(leaveToApp),
    missing: MISSING_PAGES.profile,
  },
  {
    pattern: /^\/([^/]+)$/,
    read: async (context, query, name) =>
      presentProfile(
        context.settings.siteUrl,
        await readProfileData(context, name, query),
        query.tab,
      ),
    missing: MISSING_PAGES.profile,
  },
];

type Found = {
  route?: string;
  read: (context: Context, query: LinkQuery) => Promise<AppPage>;
  missing: AppPage;
};

/** How to read the page at a path, and what to show if there is none. */
export const findScreen = (typedPath: string): Found => {
  const path = typedPath.replace(/(?<=.)\/$/, "");
  const screen = SCREENS.find(({ pattern }) => pattern.test(path));
  return {
    route: screen?.pattern.source,
    read: async (context, query) => {
      if (!screen) throw notFound();
      return screen.read(context, query, decodeURIComponent(path.match(screen.pattern)?.[1] ?? ""));
    },
    missing: screen?.missing ?? MISSING_PAGES.page,
  };
};

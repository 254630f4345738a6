import type { Category, Provider } from "./vocabulary";

export const APP_SCHEME = "tackwall";
export const APP_ID = "app.tackwall";
export const API_PATH = "/api";

/** The site's own first path segments, and names that would pass for the operator. */
export const RESERVED_USERNAMES: ReadonlySet<string> = new Set([
  "_expo",
  "_sitemap",
  "activity",
  "admin",
  "api",
  "assets",
  "auth",
  "buckets",
  "dev",
  "fonts",
  "health",
  "home",
  "index",
  "legal",
  "me",
  "media",
  "previews",
  "profile",
  "search",
  "settings",
  "shots",
  "support",
  "tackwall",
  "upload",
  "username",
  "users",
]);

export const LEGAL_PAGES = ["terms", "privacy", "contact", "delete-account"] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

/** Where the sign-in relay sends a person back to: a page on the web, a scheme link on a phone. */
export const AUTH_RETURN_PATH = "auth/return";

/** Takes OAuth's `state`, `code_challenge`, `code_challenge_method` and `redirect_uri`. */
export const relayPath = (provider: Provider): string => `${API_PATH}/auth/relay/${provider}`;

const slugOf = (title: string): string => {
  const words = title
    .normalize("NFKD")
    .toLowerCase()
    .replace(/['’\p{M}]/gu, "")
    .match(/[a-z0-9]+/g);
  return words ? words.join("-") : "shot";
};

type TitledShot = { id: string; title: string };

export const shotSegment = (shot: TitledShot): string => `${shot.id}-${slugOf(shot.title)}`;

export const shotPath = (shot: TitledShot): `/shots/${string}` => `/shots/${shotSegment(shot)}`;

/** Reads the id from `<id>-<slug>` or a bare `<id>`. */
export const shotIdIn = (segment: string): string => segment.replace(/-.*/s, "");

export const profilePath = (username: string, category?: Category): `/${string}` =>
  category ? `/${username}?category=${category}` : `/${username}`;

export const bucketPath = (id: string): `/buckets/${string}` => `/buckets/${id}`;

export const legalPath = (page: LegalPage): `/legal/${LegalPage}` => `/legal/${page}`;

import type { HomeData, ProfileData, ShotData } from "@tackwall/contract/first-paint";
import { profileTitle } from "@tackwall/contract/format";
import { profilePath, shotPath } from "@tackwall/contract/links";
import type { ShotSummary } from "@tackwall/contract/schemas/shot";
import type { Byline } from "@tackwall/contract/schemas/user";
import { firstCharacters, tidyLine } from "@tackwall/contract/text";
import { CATEGORY_LABELS } from "@tackwall/contract/vocabulary";
import { WORDING } from "@tackwall/contract/wording";
import { profilePreviewPath, shotPreviewPath } from "#server/features/previews/links";
import type { AppPage, Listing } from "./document";
import { homePath, paintHome } from "./first-paint/home";
import { paintProfile } from "./first-paint/profile";
import { paintShot } from "./first-paint/shot";
import { fill } from "./first-paint/words";

const DESCRIPTION_LENGTH = 200;

const summarise = (...parts: (string | false | undefined)[]): string => {
  const whole = tidyLine(parts.filter(Boolean).join(" · "));
  const start = firstCharacters(whole, DESCRIPTION_LENGTH);
  return start === whole ? whole : `${start.trimEnd()}…`;
};

const personOf = (siteUrl: string, { displayName, username, avatarUrl }: Byline): object => ({
  "@type": "Person",
  name: displayName,
  alternateName: `@${username}`,
  url: siteUrl + profilePath(username),
  image: avatarUrl ?? undefined,
});

const imageOf = (siteUrl: string, shot: ShotSummary): Listing["image"] => ({
  url: siteUrl + shotPreviewPath(shot.id),
  alt: tidyLine(shot.altText || shot.title),
});

export const presentHome = (siteUrl: string, data: HomeData): AppPage => {
  const [first] = data.shots.items;
  const work = data.category ? `${CATEGORY_LABELS[data.category]} work` : "Work";
  return {
    listing: {
      url: siteUrl + homePath(data),
      description: `${work} by designers on Tackwall. Browse their shots, publish your own, and hire or get hired.`,
      image: first && imageOf(siteUrl, first),
      thing: { "@type": "WebSite", name: WORDING.common.appName, url: `${siteUrl}/` },
    },
    paint: paintHome(data),
    data,
  };
};

export const presentProfile = (siteUrl: string, data: ProfileData, tab: unknown): AppPage => {
  const { user, category } = data;
  const work = `${category ? `${CATEGORY_LABELS[category]} work` : "Work"} by ${user.displayName}`;
  const availability = user.availableForHire && WORDING.profile.available;
  return {
    title: profileTitle(user),
    listing: {
      url: siteUrl + profilePath(user.username, category),
      type: "profile",
      description:
        summarise(category && work, user.headline, user.location, availability, user.bio) ||
        `${work} on Tackwall`,
      image: { url: siteUrl + profilePreviewPath(data), alt: work },
      thing: {
        "@type": "ProfilePage",
        dateCreated: user.createdAt,
        mainEntity: {
          ...personOf(siteUrl, user),
          jobTitle: user.headline || undefined,
          description: user.bio || user.about || undefined,
          homeLocation: user.location ? { "@type": "Place", name: user.location } : undefined,
          knowsAbout: user.specialties,
          sameAs: user.links,
        },
      },
    },
    paint: paintProfile(data, tab),
    data,
  };
};

export const presentShot = (siteUrl: string, data: ShotData): AppPage => {
  const { shot } = data;
  const title = fill(WORDING.shot.titleBy, { title: shot.title, name: shot.owner.displayName });
  return {
    title,
    listing: {
      url: siteUrl + shotPath(shot),
      type: "article",
      description: summarise(shot.description) || `${title} on Tackwall`,
      image: imageOf(siteUrl, shot),
      thing: {
        "@type": shot.media.kind === "video" ? "VideoObject" : "ImageObject",
        name: shot.title,
        description: shot.description || undefined,
        caption: shot.altText || undefined,
        genre: CATEGORY_LABELS[shot.category],
        keywords: shot.tags,
        contentUrl: shot.media.url,
        thumbnailUrl: shot.media.thumbUrl,
        uploadDate: shot.publishedAt,
        creator: personOf(siteUrl, shot.owner),
      },
    },
    paint: paintShot(shot),
    data,
  };
};

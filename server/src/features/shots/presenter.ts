import type {
  CardMedia,
  PublishedShot,
  Shot,
  ShotSummary,
  UnpublishedShot,
} from "@tackwall/contract/schemas/shot";
import {
  type BylineRow,
  type DesignerRow,
  presentByline,
  presentDesigner,
} from "#server/features/profiles/presenter";
import { mediaUrl } from "#server/storage/keys";

export type CardMediaRow = Omit<CardMedia, "thumbUrl"> & { thumbKey: string };

export type CardRow = BylineRow & CardMediaRow & Omit<ShotSummary, "owner" | "media">;

type Details = Omit<PublishedShot, "status" | "publishedAt" | "media">;

type DetailsRow = DesignerRow & Omit<Details, "owner" | "ownerId">;

type PublishedRow = CardRow &
  DetailsRow & { status: "published"; fullKey: string; lightKey: string | null };

export type UnpublishedRow = DetailsRow & Pick<UnpublishedShot, "status"> & Pick<CardMedia, "kind">;

export type FullShotRow = PublishedRow | UnpublishedRow;

export const presentCardMedia = (siteUrl: string, row: CardMediaRow): CardMedia => ({
  kind: row.kind,
  width: row.width,
  height: row.height,
  durationSec: row.durationSec,
  thumbUrl: mediaUrl(siteUrl, row.thumbKey),
  color: row.color,
  backdrop: row.backdrop,
});

export const presentCard = (siteUrl: string, row: CardRow): ShotSummary => ({
  id: row.id,
  title: row.title,
  altText: row.altText,
  category: row.category,
  publishedAt: row.publishedAt,
  likesCount: row.likesCount,
  likedByMe: row.likedByMe,
  isFeatured: row.isFeatured,
  owner: presentByline(siteUrl, row),
  media: presentCardMedia(siteUrl, row),
});

const presentDetails = (siteUrl: string, row: DetailsRow): Details => ({
  id: row.id,
  ownerId: row.userId,
  mediaId: row.mediaId,
  title: row.title,
  description: row.description,
  altText: row.altText,
  tags: row.tags,
  category: row.category,
  likesCount: row.likesCount,
  viewsCount: row.viewsCount,
  bucketsCount: row.bucketsCount,
  popularityScore: row.popularityScore,
  failureReason: row.failureReason,
  likedByMe: row.likedByMe,
  savedByMe: row.savedByMe,
  isFeatured: row.isFeatured,
  owner: presentDesigner(siteUrl, row),
});

export const presentUnpublishedShot = (siteUrl: string, row: UnpublishedRow): UnpublishedShot => ({
  status: row.status,
  publishedAt: null,
  media: {
    kind: row.kind,
    width: null,
    height: null,
    durationSec: null,
    thumbUrl: null,
    url: null,
  },
  ...presentDetails(siteUrl, row),
});

const presentPublishedShot = (siteUrl: string, row: PublishedRow): PublishedShot => ({
  status: row.status,
  publishedAt: row.publishedAt,
  media: {
    url: mediaUrl(siteUrl, row.fullKey),
    lightUrl: row.lightKey && mediaUrl(siteUrl, row.lightKey),
    ...presentCardMedia(siteUrl, row),
  },
  ...presentDetails(siteUrl, row),
});

export const presentShot = (siteUrl: string, row: FullShotRow): Shot =>
  row.status === "published"
    ? presentPublishedShot(siteUrl, row)
    : presentUnpublishedShot(siteUrl, row);

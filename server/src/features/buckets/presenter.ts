import type { Bucket } from "@tackwall/contract/schemas/bucket";
import { type BylineRow, presentByline } from "#server/features/profiles/presenter";
import { type CardMediaRow, presentCardMedia } from "#server/features/shots/presenter";

export type CoveredBucketRow = BylineRow &
  Pick<Bucket, "id" | "name" | "description" | "shotsCount" | "hasShot"> & {
    covers: CardMediaRow[];
    createdAt: Date;
    updatedAt: Date;
  };

export const presentBucket = (siteUrl: string, row: CoveredBucketRow): Bucket => ({
  id: row.id,
  ownerId: row.userId,
  owner: presentByline(siteUrl, row),
  name: row.name,
  description: row.description,
  shotsCount: row.shotsCount,
  covers: row.covers.map((cover) => presentCardMedia(siteUrl, cover)),
  hasShot: row.hasShot,
  updatedAt: row.updatedAt.toISOString(),
});

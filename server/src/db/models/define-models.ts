import type { ModelStatic, Sequelize } from "sequelize";
import { type ActivityEventRow, defineActivityEvent } from "./activity-event";
import { type BlockRow, defineBlock } from "./block";
import { type BucketRow, defineBucket } from "./bucket";
import { type BucketItemRow, defineBucketItem } from "./bucket-item";
import { defineEnquiry, type EnquiryRow } from "./enquiry";
import { defineFollow, type FollowRow } from "./follow";
import { defineLike, type LikeRow } from "./like";
import { defineMediaAsset, type MediaAssetRow } from "./media-asset";
import { defineReport, type ReportRow } from "./report";
import { defineShot, type ShotRow } from "./shot";
import { defineUser, type UserRow } from "./user";

export type Models = {
  ActivityEvent: ModelStatic<ActivityEventRow>;
  Block: ModelStatic<BlockRow>;
  Bucket: ModelStatic<BucketRow>;
  BucketItem: ModelStatic<BucketItemRow>;
  Enquiry: ModelStatic<EnquiryRow>;
  Follow: ModelStatic<FollowRow>;
  Like: ModelStatic<LikeRow>;
  MediaAsset: ModelStatic<MediaAssetRow>;
  Report: ModelStatic<ReportRow>;
  Shot: ModelStatic<ShotRow>;
  User: ModelStatic<UserRow>;
};

/** Each connection gets its own models, so that one process can hold several servers. */
export const defineModels = (sequelize: Sequelize): Models => ({
  ActivityEvent: defineActivityEvent(sequelize),
  Block: defineBlock(sequelize),
  Bucket: defineBucket(sequelize),
  BucketItem: defineBucketItem(sequelize),
  Enquiry: defineEnquiry(sequelize),
  Follow: defineFollow(sequelize),
  Like: defineLike(sequelize),
  MediaAsset: defineMediaAsset(sequelize),
  Report: defineReport(sequelize),
  Shot: defineShot(sequelize),
  User: defineUser(sequelize),
});

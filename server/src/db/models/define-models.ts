import type { ModelStatic, Sequelize } from "sequelize";
import { type ActivityEventRow, defineActivityEvent } from "./activity-event";
import { type BlockRow, defineBlock } from "./block";
import { type BucketRow, defineBucket } from "./bucket";
import { type BucketItemRow, defineBucketItem } from "./bucket-item";
import { defineEnquiry, type EnquiryRow } from "./enquiry";
import { defineFollow, type FollowRow } from "./follow";
import { defineIdentity, type IdentityRow } from "./identity";
import { defineLike, type LikeRow } from "./like";
import { defineMediaAsset, type MediaAssetRow } from "./media-asset";
import { defineRelay, type RelayRow } from "./relay";
import { defineReport, type ReportRow } from "./report";
import { defineSession, type SessionRow } from "./session";
import { defineShot, type ShotRow } from "./shot";
import { defineSignInCode, type SignInCodeRow } from "./sign-in-code";
import { defineUser, type UserRow } from "./user";

export type Models = {
  ActivityEvent: ModelStatic<ActivityEventRow>;
  Block: ModelStatic<BlockRow>;
  Bucket: ModelStatic<BucketRow>;
  BucketItem: ModelStatic<BucketItemRow>;
  Enquiry: ModelStatic<EnquiryRow>;
  Follow: ModelStatic<FollowRow>;
  Identity: ModelStatic<IdentityRow>;
  Like: ModelStatic<LikeRow>;
  MediaAsset: ModelStatic<MediaAssetRow>;
  Relay: ModelStatic<RelayRow>;
  Report: ModelStatic<ReportRow>;
  Session: ModelStatic<SessionRow>;
  Shot: ModelStatic<ShotRow>;
  SignInCode: ModelStatic<SignInCodeRow>;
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
  Identity: defineIdentity(sequelize),
  Like: defineLike(sequelize),
  MediaAsset: defineMediaAsset(sequelize),
  Relay: defineRelay(sequelize),
  Report: defineReport(sequelize),
  Session: defineSession(sequelize),
  Shot: defineShot(sequelize),
  SignInCode: defineSignInCode(sequelize),
  User: defineUser(sequelize),
});

import { LIMITS } from "@tackwall/contract/limits";
import type { Bucket, BucketDetails } from "@tackwall/contract/schemas/bucket";
import { Transaction } from "sequelize";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { lockRows, takeTurns } from "#server/db/locks";
import type { BucketRow } from "#server/db/models/bucket";
import { insertEvent, withdrawSaveEvents } from "#server/features/activity/events";
import {
  lockTarget,
  requireOpen,
  shotUnavailable,
  type Target,
} from "#server/features/shots/reactions";
import { ApiError } from "#server/http/errors";
import { readBucket, requireBucket } from "./reads";

type Item = { bucketId: string; shotId: string };

const notTheOwner = (): ApiError =>
  new ApiError("forbidden", "Only its owner can change this bucket");

const lockOwnBucket = async (
  context: Context,
  ownerId: string,
  bucketId: string,
): Promise<BucketRow> => {
  const bucket = await context.models.Bucket.findOne({
    where: { id: bucketId, ownerId },
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
  if (bucket) return bucket;
  await requireBucket(context, ownerId, bucketId);
  throw notTheOwner();
};

export const createBucket = (
  context: Context,
  ownerId: string,
  details: BucketDetails,
): Promise<Bucket> =>
  context.db.transaction(async () => {
    const { Bucket } = context.models;
    await lockRows(context, "users", [ownerId]);
    if ((await Bucket.count({ where: { ownerId } })) >= LIMITS.bucketsPerMember) {
      throw new ApiError(
        "limit_reached",
        `You can have at most ${LIMITS.bucketsPerMember} buckets`,
      );
    }
    const { id } = await Bucket.create({ ...details, ownerId });
    return readBucket(context, ownerId, id);
  });

export const updateBucket = (
  context: Context,
  ownerId: string,
  bucketId: string,
  changes: Partial<BucketDetails>,
): Promise<Bucket> =>
  context.db.transaction(async () => {
    const bucket = await lockOwnBucket(context, ownerId, bucketId);
    await bucket.update({ ...changes, updatedAt: new Date() });
    return readBucket(context, ownerId, bucketId);
  });

/** Deletes a bucket, whoever owns it. */
export const removeBucket = (context: Context, bucketId: string): Promise<void> =>
  context.db.transaction(async () => {
    const { Bucket, BucketItem } = context.models;
    // Nothing may be added between reading its shots and locking them.
    await takeTurns(context, "bucket", bucketId);
    const items = await BucketItem.findAll({ where: { bucketId }, raw: true });
    const shotIds = items.map((item) => item.shotId);
    await lockRows(context, "shots", shotIds);
    await BucketItem.destroy({ where: { bucketId } });
    await withdrawSaveEvents(context, bucketId, shotIds);
    await Bucket.destroy({ where: { id: bucketId } });
  });

export const deleteBucket = async (
  context: Context,
  ownerId: string,
  bucketId: string,
): Promise<Bucket> => {
  const bucket = await readBucket(context, ownerId, bucketId);
  if (bucket.ownerId !== ownerId) throw notTheOwner();
  await removeBucket(context, bucketId);
  return bucket;
};

export const addToBucket = (context: Context, ownerId: string, item: Item): Promise<void> =>
  context.db.transaction(async () => {
    const { db } = context;
    await takeTurns(context, "bucket", item.bucketId);
    const [target] = await db.prepared<Target>(lockTarget(ownerId, item.shotId));
    const bucket = await lockOwnBucket(context, ownerId, item.bucketId);
    const shot = requireOpen(target);
    const event = { ...item, type: "bucket_add", actorId: ownerId } as const;
    const [added] = await db.prepared(sql`
      WITH added AS (
        INSERT INTO bucket_items (bucket_id, shot_id, added_at) VALUES (${bucket.id}, ${shot.id}, ${new Date()})
        ON CONFLICT DO NOTHING RETURNING added_at
      ),
      event AS (${insertEvent(event, sql`SELECT ${shot.ownerId}::text FROM added`)})
      UPDATE buckets SET updated_at = added_at FROM added WHERE id = ${bucket.id} RETURNING id`);
    if (added && bucket.shotsCount >= LIMITS.shotsPerBucket) {
      throw new ApiError("limit_reached", `A bucket holds at most ${LIMITS.shotsPerBucket} shots`);
    }
  });

export const removeFromBucket = (context: Context, ownerId: string, item: Item): Promise<void> =>
  context.db.transaction(async () => {
    const [target] = await context.db.prepared(lockTarget(ownerId, item.shotId));
    const bucket = await lockOwnBucket(context, ownerId, item.bucketId);
    if (await context.models.BucketItem.destroy({ where: item })) {
      await withdrawSaveEvents(context, item.bucketId, [item.shotId]);
      await bucket.update({ updatedAt: new Date() });
    } else if (!target) {
      throw shotUnavailable();
    }
  });

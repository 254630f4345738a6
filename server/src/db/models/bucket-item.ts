import type { ModelStatic, Sequelize } from "sequelize";
import { creationTime, type Instance, keyPart, table } from "./columns";

export type BucketItemFields = {
  bucketId: string;
  shotId: string;
  addedAt: Date;
};

export type BucketItemRow = Instance<BucketItemFields, "bucketId" | "shotId">;

export const defineBucketItem = (sequelize: Sequelize): ModelStatic<BucketItemRow> =>
  sequelize.define<BucketItemRow>(
    "BucketItem",
    {
      bucketId: keyPart(),
      shotId: keyPart(),
      addedAt: creationTime(),
    },
    table("bucket_items"),
  );

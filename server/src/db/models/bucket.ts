import type { ModelStatic, Sequelize } from "sequelize";
import { count, creationTime, type Instance, id, table, text } from "./columns";

export type BucketFields = {
  id: string;
  ownerId: string;
  name: string;
  description: string;
  shotsCount: number;
  createdAt: Date;
  updatedAt: Date;
};

export type BucketRow = Instance<BucketFields, "ownerId" | "name">;

export const defineBucket = (sequelize: Sequelize): ModelStatic<BucketRow> =>
  sequelize.define<BucketRow>(
    "Bucket",
    {
      id: id(),
      ownerId: text(),
      name: text(),
      description: text(""),
      shotsCount: count(),
      createdAt: creationTime(),
      updatedAt: creationTime(),
    },
    table("buckets"),
  );

import type { ModelStatic, Sequelize } from "sequelize";
import { creationTime, type Instance, keyPart, table } from "./columns";

export type LikeFields = {
  userId: string;
  shotId: string;
  createdAt: Date;
};

export type LikeRow = Instance<LikeFields, "userId" | "shotId">;

export const defineLike = (sequelize: Sequelize): ModelStatic<LikeRow> =>
  sequelize.define<LikeRow>(
    "Like",
    {
      userId: keyPart(),
      shotId: keyPart(),
      createdAt: creationTime(),
    },
    table("likes"),
  );

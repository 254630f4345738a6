import type { ModelStatic, Sequelize } from "sequelize";
import { creationTime, type Instance, keyPart, table } from "./columns";

export type FollowFields = {
  followerId: string;
  followeeId: string;
  createdAt: Date;
};

export type FollowRow = Instance<FollowFields, "followerId" | "followeeId">;

export const defineFollow = (sequelize: Sequelize): ModelStatic<FollowRow> =>
  sequelize.define<FollowRow>(
    "Follow",
    {
      followerId: keyPart(),
      followeeId: keyPart(),
      createdAt: creationTime(),
    },
    table("follows"),
  );

import type { ModelStatic, Sequelize } from "sequelize";
import { creationTime, type Instance, keyPart, table } from "./columns";

export type BlockFields = {
  blockerId: string;
  blockedId: string;
  createdAt: Date;
};

export type BlockRow = Instance<BlockFields, "blockerId" | "blockedId">;

export const defineBlock = (sequelize: Sequelize): ModelStatic<BlockRow> =>
  sequelize.define<BlockRow>(
    "Block",
    {
      blockerId: keyPart(),
      blockedId: keyPart(),
      createdAt: creationTime(),
    },
    table("blocks"),
  );

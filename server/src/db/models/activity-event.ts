import type { ActivityType } from "@tackwall/contract/vocabulary";
import type { ModelStatic, Sequelize } from "sequelize";
import { creationTime, flag, type Instance, id, table, text } from "./columns";

export type ActivityEventFields = {
  id: string;
  recipientId: string;
  actorId: string;
  type: ActivityType;
  shotId: string | null;
  bucketId: string | null;
  isRead: boolean;
  createdAt: Date;
};

export type ActivityEventRow = Instance<ActivityEventFields, "recipientId" | "actorId" | "type">;

export const defineActivityEvent = (sequelize: Sequelize): ModelStatic<ActivityEventRow> =>
  sequelize.define<ActivityEventRow>(
    "ActivityEvent",
    {
      id: id(),
      recipientId: text(),
      actorId: text(),
      type: text(),
      shotId: text(),
      bucketId: text(),
      isRead: flag(),
      createdAt: creationTime(),
    },
    table("activity_events"),
  );

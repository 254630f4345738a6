import type { ReportReason } from "@tackwall/contract/vocabulary";
import type { ModelStatic, Sequelize } from "sequelize";
import { creationTime, type Instance, id, table, text, time } from "./columns";

export type ReportFields = {
  id: string;
  reporterId: string | null;
  userId: string;
  shotId: string | null;
  reason: ReportReason;
  note: string;
  resolvedAt: Date | null;
  createdAt: Date;
};

export type ReportRow = Instance<ReportFields, "reporterId" | "userId" | "reason">;

export const defineReport = (sequelize: Sequelize): ModelStatic<ReportRow> =>
  sequelize.define<ReportRow>(
    "Report",
    {
      id: id(),
      reporterId: text(),
      userId: text(),
      shotId: text(),
      reason: text(),
      note: text(""),
      resolvedAt: time(),
      createdAt: creationTime(),
    },
    table("reports"),
  );

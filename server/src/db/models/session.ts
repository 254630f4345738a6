import type { ModelStatic, Sequelize } from "sequelize";
import { count, type Instance, id, table, text, time } from "./columns";

export type SessionFields = { id: string; userId: string; generation: number; expiresAt: Date };

export type SessionRow = Instance<SessionFields, "userId" | "expiresAt">;

export const defineSession = (sequelize: Sequelize): ModelStatic<SessionRow> =>
  sequelize.define<SessionRow>(
    "Session",
    { id: id(), userId: text(), generation: count(), expiresAt: time() },
    table("sessions"),
  );

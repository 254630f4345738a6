import { ACTIVITY_TYPES } from "@tackwall/contract/vocabulary";
import { z } from "zod";
import { Id, Timestamp } from "./common";
import { CardMedia } from "./shot";
import { Byline } from "./user";

export const ActivityEvent = z
  .object({
    id: Id,
    type: z.enum(ACTIVITY_TYPES),
    recipientId: Id,
    actorId: Id,
    shotId: Id.nullable(),
    bucketId: Id.nullable(),
    actor: Byline,
    shot: z.object({ id: Id, title: z.string(), media: CardMedia }).nullable(),
    bucket: z.object({ id: Id, name: z.string() }).nullable(),
    read: z.boolean(),
    createdAt: Timestamp,
  })
  .meta({ id: "ActivityEvent" });
export type ActivityEvent = z.output<typeof ActivityEvent>;

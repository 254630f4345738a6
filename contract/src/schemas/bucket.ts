import { FIELDS } from "@tackwall/contract/fields";
import { z } from "zod";
import { Count, Id, Timestamp, textInput } from "./common";
import { CardMedia } from "./shot";
import { Byline } from "./user";

export const Bucket = z
  .object({
    id: Id,
    ownerId: Id,
    owner: Byline,
    name: z.string(),
    description: z.string(),
    shotsCount: Count,
    covers: z.array(CardMedia).describe("The pictures of its latest shots, at most three."),
    hasShot: z
      .boolean()
      .optional()
      .describe("Whether it holds the shot that `shotId` asked about."),
    updatedAt: Timestamp,
  })
  .meta({ id: "Bucket" });
export type Bucket = z.output<typeof Bucket>;

export const BucketDetails = z.object({
  name: textInput(FIELDS.bucketName),
  description: textInput(FIELDS.bucketDescription).optional(),
});
export type BucketDetails = z.output<typeof BucketDetails>;

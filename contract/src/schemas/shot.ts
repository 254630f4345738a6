import { FIELDS } from "@tackwall/contract/fields";
import { BACKDROPS, MEDIA_KINDS } from "@tackwall/contract/vocabulary";
import { z } from "zod";
import { Category, Count, Id, listInput, pageOf, queryParam, Timestamp, textInput } from "./common";
import { Byline, Designer } from "./user";

export const CardMedia = z
  .object({
    kind: z.enum(MEDIA_KINDS),
    width: z.int(),
    height: z.int(),
    durationSec: z.number().nullable(),
    thumbUrl: z.url(),
    color: z.string().describe("The picture's main colour as #rrggbb, shown while it loads."),
    backdrop: z
      .enum(BACKDROPS)
      .nullable()
      .describe("What transparent work shows best on; null when it is opaque."),
  })
  .meta({ id: "CardMedia" });
export type CardMedia = z.output<typeof CardMedia>;

export const Media = z
  .object({
    ...CardMedia.shape,
    url: z.url().describe("The full-resolution file."),
    lightUrl: z
      .url()
      .nullable()
      .describe("A lighter copy of a heavy picture, shown until someone zooms."),
  })
  .meta({ id: "Media" });
export type Media = z.output<typeof Media>;

/** A shot in a list. */
export const ShotSummary = z
  .object({
    id: Id,
    title: z.string(),
    altText: z.string(),
    category: Category,
    publishedAt: Timestamp,
    likesCount: Count,
    likedByMe: z.boolean(),
    isFeatured: z.boolean().describe("Whether its owner features it on their profile."),
    owner: Byline,
    media: CardMedia,
  })
  .meta({ id: "ShotSummary" });
export type ShotSummary = z.output<typeof ShotSummary>;

export const ShotPage = pageOf(ShotSummary).meta({ id: "ShotPage" });

export const PublishedShot = z
  .object({
    ...ShotSummary.shape,
    status: z.literal("published"),
    ownerId: Id,
    mediaId: Id,
    description: z.string(),
    tags: z.array(z.string()),
    viewsCount: Count,
    bucketsCount: Count,
    popularityScore: z.number(),
    failureReason: z.string().nullable(),
    savedByMe: z.boolean(),
    owner: Designer,
    media: Media,
  })
  .meta({ id: "PublishedShot" });
export type PublishedShot = z.output<typeof PublishedShot>;

/** Only its owner can see one. */
export const UnpublishedShot = z
  .object({
    ...PublishedShot.shape,
    status: z.enum(["processing", "failed"]),
    publishedAt: z.null(),
    media: z.object({
      kind: z.enum(MEDIA_KINDS),
      width: z.null(),
      height: z.null(),
      durationSec: z.null(),
      thumbUrl: z.null(),
      url: z.null(),
    }),
  })
  .meta({ id: "UnpublishedShot" });
export type UnpublishedShot = z.output<typeof UnpublishedShot>;

export const Shot = z.union([PublishedShot, UnpublishedShot]).meta({ id: "Shot" });
export type Shot = z.output<typeof Shot>;

export const ShotDetails = z.object({
  title: textInput(FIELDS.title),
  category: Category,
  description: textInput(FIELDS.description).optional(),
  tags: listInput(FIELDS.tags).optional(),
  altText: textInput(FIELDS.altText).optional(),
});
export type ShotDetails = z.output<typeof ShotDetails>;

export const UploadTarget = z
  .object({ url: z.url(), method: z.literal("PUT"), headers: z.record(z.string(), z.string()) })
  .meta({
    id: "UploadTarget",
    description: "Takes the raw bytes, with these headers and no token.",
  });
export type UploadTarget = z.output<typeof UploadTarget>;

const Wait = queryParam(z.enum(["true", "false"]));

export const waitQuery = (seconds: number): z.ZodObject<{ wait: typeof Wait }> =>
  z.object({
    wait: Wait.describe(
      `While the shot is processing, wait up to ${seconds} seconds for it to settle.`,
    ),
  });

import { FIELDS } from "@tackwall/contract/fields";
import { WORK_TYPES } from "@tackwall/contract/vocabulary";
import { z } from "zod";
import { Category, Count, Id, listInput, pageOf, Timestamp, textInput } from "./common";

/** Enough of a person to show their name and link to them. */
export const Byline = z
  .object({ id: Id, username: z.string(), displayName: z.string(), avatarUrl: z.url().nullable() })
  .meta({ id: "Byline" });
export type Byline = z.output<typeof Byline>;

/** A person in a list, beside a Follow button. */
export const Designer = z
  .object({
    ...Byline.shape,
    headline: z.string(),
    availableForHire: z.boolean(),
    followedByMe: z.boolean(),
  })
  .meta({ id: "Designer" });
export type Designer = z.output<typeof Designer>;

export const DesignerPage = pageOf(Designer).meta({ id: "DesignerPage" });

const AvailabilityTerms = z.object({
  workTypes: z
    .array(z.enum(WORK_TYPES))
    .overwrite((chosen) => WORK_TYPES.filter((type) => chosen.includes(type))),
  remote: z.boolean(),
  from: z
    .string()
    .overwrite((date) => date.replace(/^(\d{4}-\d\d)-\d\d(?:T.*)?$/, "$1"))
    .regex(/^2\d{3}-(?:0[1-9]|1[0-2])$/, "Give the month as YYYY-MM")
    .nullable()
    .describe("The month from which they are free, or null for now."),
});

export const Availability = AvailabilityTerms.extend({ confirmedAt: Timestamp.nullable() }).meta({
  id: "Availability",
});
export type Availability = z.output<typeof Availability>;

export const User = z
  .object({
    ...Designer.shape,
    bio: z.string(),
    location: z.string(),
    about: z.string(),
    specialties: z.array(z.string()),
    links: z.array(z.string()),
    availability: Availability,
    acceptsEnquiries: z.boolean(),
    categories: z.array(Category).describe("The categories in which they have published shots."),
    followersCount: Count,
    followingCount: Count,
    shotsCount: Count,
    bucketsCount: Count,
    followsMe: z.boolean(),
    blockedByMe: z.boolean(),
    createdAt: Timestamp,
  })
  .meta({ id: "User" });
export type User = z.output<typeof User>;

/** The signed-in account, as only its holder sees it. */
export const Me = z
  .object({
    ...User.shape,
    username: z.string().nullable(),
    email: z.string(),
    hasDismissedNextSteps: z.boolean(),
  })
  .meta({ id: "Me" });
export type Me = z.output<typeof Me>;

export const ProfileChanges = z
  .object({
    displayName: textInput(FIELDS.displayName),
    headline: textInput(FIELDS.headline),
    bio: textInput(FIELDS.bio),
    location: textInput(FIELDS.location),
    about: textInput(FIELDS.about),
    specialties: listInput(FIELDS.specialties),
    links: listInput(FIELDS.links),
    availableForHire: z
      .boolean()
      .describe("Sending this or `availability` sets `availability.confirmedAt` to now."),
    availability: AvailabilityTerms.partial(),
    acceptsEnquiries: z.boolean(),
    hasDismissedNextSteps: z.boolean(),
  })
  .partial()
  .meta({ id: "ProfileChanges" });
export type ProfileChanges = z.output<typeof ProfileChanges>;

export const AvatarCrop = z.object({ left: Count, top: Count, size: z.int().positive() }).meta({
  id: "AvatarCrop",
  description: "A square, in pixels of the upright picture. Without one, the centre is used.",
});
export type AvatarCrop = z.output<typeof AvatarCrop>;

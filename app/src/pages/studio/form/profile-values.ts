import { FIELDS } from "@tackwall/contract/fields";
import type { Availability, Me, ProfileChanges } from "@/lib/api/generated/types.gen";
import { changedFields } from "@/lib/changed-fields";

export type ProfileValues = Pick<
  Me,
  | "displayName"
  | "headline"
  | "bio"
  | "location"
  | "about"
  | "specialties"
  | "links"
  | "availableForHire"
  | "acceptsEnquiries"
> & {
  availability: Omit<Availability, "confirmedAt">;
};

/** The editable part of a profile, as the server would store it. */
export const profileValues = (profile: ProfileValues): ProfileValues => {
  const { workTypes, remote, from } = profile.availability;
  return {
    displayName: FIELDS.displayName.tidy(profile.displayName),
    headline: FIELDS.headline.tidy(profile.headline),
    bio: FIELDS.bio.tidy(profile.bio),
    location: FIELDS.location.tidy(profile.location),
    about: FIELDS.about.tidy(profile.about),
    specialties: FIELDS.specialties.tidy(profile.specialties),
    links: FIELDS.links.tidy(profile.links),
    availableForHire: profile.availableForHire,
    acceptsEnquiries: profile.acceptsEnquiries,
    availability: { workTypes, remote, from },
  };
};

/** Only what was changed is sent, so editing a bio doesn't pass for confirming availability. */
export const changesTo = (saved: ProfileValues, typed: ProfileValues): ProfileChanges =>
  changedFields(profileValues(saved), profileValues(typed));

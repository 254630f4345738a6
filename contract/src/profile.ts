export const PROFILE_TABS = ["shots", "buckets", "about"] as const;
export type ProfileTab = (typeof PROFILE_TABS)[number];

/** Whether Get in touch is a profile's main button. Otherwise Follow is. */
export const invitesEnquiries = (user: {
  acceptsEnquiries: boolean;
  availableForHire: boolean;
}): boolean => user.acceptsEnquiries && user.availableForHire;

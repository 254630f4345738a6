import { WORDING } from "@tackwall/contract/wording";

export const profile = {
  ...WORDING.profile,
  remote: "Remote",
  fromMonth: "From {{month}}",
  fromNow: "From now",
  confirmed: "Confirmed {{ago}}",
  specialties: "Specialties",
  links: "Links",
  inShort: "In short",
  joined: "Joined {{month}}",
  unfollow: "Unfollow",
  followsYou: "Follows you",
  pinFirst: "Pin up your first shot",
  backToProfile: "Back to the profile",
  followers: "Followers",
  following: "Following",
  no_followers: "No followers yet",
  no_following: "Not following anyone yet",
} as const;

import type { WorkType } from "@tackwall/contract/vocabulary";
import type { ModelStatic, Sequelize } from "sequelize";
import {
  count,
  creationTime,
  flag,
  type Instance,
  id,
  table,
  text,
  textList,
  time,
} from "./columns";
import { makeSearchable } from "./searchable";

export type Standing = "active" | "suspended" | "deleted";

export type UserFields = {
  id: string;
  email: string;
  username: string | null;
  standing: Standing;
  displayName: string;
  headline: string;
  bio: string;
  location: string;
  about: string;
  specialties: string[];
  links: string[];
  avatarMediaId: string | null;
  avatarKey: string | null;
  availableForHire: boolean;
  workTypes: WorkType[];
  isRemote: boolean;
  availableFrom: string | null;
  availabilityConfirmedAt: Date | null;
  acceptsEnquiries: boolean;
  hasDismissedNextSteps: boolean;
  followersCount: number;
  followingCount: number;
  shotsCount: number;
  bucketsCount: number;
  searchVector: string;
  createdAt: Date;
};

export type UserRow = Instance<UserFields, "email">;

export const defineUser = (sequelize: Sequelize): ModelStatic<UserRow> => {
  const User = sequelize.define<UserRow>(
    "User",
    {
      id: id(),
      email: text(),
      username: text(),
      standing: text("active"),
      displayName: text(""),
      headline: text(""),
      bio: text(""),
      location: text(""),
      about: text(""),
      specialties: textList(),
      links: textList(),
      avatarMediaId: text(),
      avatarKey: text(),
      availableForHire: flag(),
      workTypes: textList(),
      isRemote: flag(),
      availableFrom: text(),
      availabilityConfirmedAt: time(),
      acceptsEnquiries: flag(true),
      hasDismissedNextSteps: flag(),
      followersCount: count(),
      followingCount: count(),
      shotsCount: count(),
      bucketsCount: count(),
      searchVector: text(""),
      createdAt: creationTime(),
    },
    table("users"),
  );
  makeSearchable(User, {
    names: ["displayName", "username"],
    details: ["headline", "specialties"],
  });
  return User;
};

import { countCharacters, firstCharacters } from "./text";

const scaled = (count: number, unit: number, suffix: string): string => {
  const step = count < 100 * unit ? unit / 10 : unit;
  return `${(count - (count % step)) / unit}${suffix}`;
};

/** 412, 2.4k, 130k, 1.2m. Rounds down, so a count never claims more than there is. */
export const formatCount = (count: number): string => {
  if (count < 1e3) return String(count);
  return count < 1e6 ? scaled(count, 1e3, "k") : scaled(count, 1e6, "m");
};

/** 0:12. Videos last under a minute. A half rounds down, so the longest shows as 0:30. */
export const formatDuration = (seconds: number): string =>
  `0:${String(Math.max(1, Math.ceil(seconds - 0.5))).padStart(2, "0")}`;

/** The one or two characters that stand in for a missing avatar. */
export const monogramOf = (name: string): string =>
  name
    .split(/[\s_]+/)
    .map((word) => word.replace(/^\p{P}+/u, ""))
    .filter(Boolean)
    .slice(0, 2)
    .map((word) => firstCharacters(word.toUpperCase(), 1))
    .join("") || firstCharacters(name, 1);

/** A long name is set smaller on its profile. */
export const isLongName = (name: string): boolean => countCharacters(name) > 16;

/** marea.example/work */
export const formatLink = (url: string): string => url.replace(/^https?:\/\/(?:www\.)?|\/$/g, "");

export const profileTitle = (user: { displayName: string; username: string }): string =>
  `${user.displayName} (@${user.username})`;

export const pageTitle = (subject?: string): string =>
  subject ? `${subject} · Tackwall` : "Tackwall · Design work, pinned up";

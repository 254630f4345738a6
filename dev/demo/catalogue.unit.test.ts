import { FIELDS, problemWith } from "@tackwall/contract/fields";
import { RESERVED_USERNAMES } from "@tackwall/contract/links";
import { BucketDetails } from "@tackwall/contract/schemas/bucket";
import { NewEnquiry } from "@tackwall/contract/schemas/enquiry";
import { ShotDetails } from "@tackwall/contract/schemas/shot";
import { ProfileChanges } from "@tackwall/contract/schemas/user";
import { CATEGORIES } from "@tackwall/contract/vocabulary";
import { expect, test } from "vitest";
import { POSTINGS, STUDIOS } from "./catalogue";
import { markup } from "./kit/shapes";
import { ENQUIRIES, MEMBERS } from "./members";

const pieces = POSTINGS.map(({ piece }) => piece);

test("twelve studios show a hundred shots, with GIFs, videos and logos among them", () => {
  expect(STUDIOS).toHaveLength(12);
  expect(pieces).toHaveLength(100);
  expect(new Set(pieces.map(({ title }) => title)).size).toBe(100);
  expect(pieces.filter(({ motion }) => motion?.format === "gif")).toHaveLength(6);
  expect(pieces.filter(({ motion }) => motion?.format === "mp4")).toHaveLength(4);
  expect(pieces.filter(({ tags }) => tags.includes("logo")).length).toBeGreaterThan(5);
});

test.each(CATEGORIES)("each wider time window adds %s shots", (category) => {
  const ages = POSTINGS.filter(({ piece }) => piece.category === category).map(
    ({ hoursAgo }) => hoursAgo / 24,
  );
  const windows = ages.map((age) => [1, 7, 30, Infinity].findIndex((days) => age < days));
  expect(new Set(windows)).toEqual(new Set([0, 1, 2, 3]));
});

test("every text passes the contract's rules unchanged", () => {
  for (const piece of pieces) expect(piece).toMatchObject(ShotDetails.parse(piece));
  for (const enquiry of ENQUIRIES) expect(enquiry).toMatchObject(NewEnquiry.parse(enquiry));
  for (const { profile, buckets } of STUDIOS) {
    const links = profile.links.map((link) => `https://${link}`);
    expect(ProfileChanges.parse(profile)).toEqual({ ...profile, links });
    for (const link of links) expect(new URL(link).hostname).toMatch(/\.example$/);
    for (const bucket of buckets) expect(bucket).toMatchObject(BucketDetails.parse(bucket));
  }
});

test("usernames are valid, free and distinct", () => {
  const names = [...STUDIOS, ...MEMBERS].map(({ username }) => username);
  expect(
    names.filter((name) => problemWith(FIELDS.username, name) || RESERVED_USERNAMES.has(name)),
  ).toEqual([]);
  expect(new Set(names).size).toBe(names.length);
});

test("every piece draws, with no missing number, glyph or icon", () => {
  const broken = pieces.filter(({ draw }) => /NaN|undefined/.test(markup(draw(0))));
  expect(broken.map(({ title }) => title)).toEqual([]);
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { profilePath, shotIdIn, shotPath } from "./links";

test.each([
  ["Onboarding", "onboarding"],
  ["  Café — Ines’s “Crème” 2.0! ", "cafe-iness-creme-2-0"],
  ["../a?b#c", "a-b-c"],
  ["ロゴ 🎨", "shot"],
])("the title %j gives the slug %j", (title, slug) => {
  expect(shotPath({ id: "a1", title })).toBe(`/shots/a1-${slug}`);
});

test("any title gives a link that needs no escaping and leads back to its shot", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (title) => {
      const segment = shotPath({ id: "a1", title }).slice("/shots/".length);
      expect([encodeURIComponent(segment), shotIdIn(segment)]).toEqual([segment, "a1"]);
    }),
  );
  expect(shotIdIn("a1")).toBe("a1");
});

test("a profile link carries its category", () => {
  expect([profilePath("ines"), profilePath("ines", "print")]).toEqual([
    "/ines",
    "/ines?category=print",
  ]);
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { formatCount, formatDuration, monogramOf } from "./format";

test.each([
  [0, "0"],
  [999, "999"],
  [1000, "1k"],
  [2499, "2.4k"],
  [99_999, "99.9k"],
  [999_999, "999k"],
  [1_250_000, "1.2m"],
])("%i shows as %s", (count, shown) => expect(formatCount(count)).toBe(shown));

test("a count never needs more than five characters", () => {
  fc.assert(fc.property(fc.nat(), (count) => formatCount(count).length <= 5));
});

test.each([
  [0.2, "0:01"],
  [9.6, "0:10"],
  [30.4, "0:30"],
  [30.5, "0:30"],
])("%d seconds show as %s", (seconds, shown) => {
  expect(formatDuration(seconds)).toBe(shown);
});

test.each([
  ["Marea", "M"],
  ["ines de la marea", "ID"],
  ["_ada_varga", "AV"],
  ["Kern & Co", "KC"],
  ["(öl) studio", "ÖS"],
  ["👩‍🎨 山田", "👩‍🎨山"],
  ["___", "_"],
])("the monogram of %j is %j", (name, monogram) => expect(monogramOf(name)).toBe(monogram));

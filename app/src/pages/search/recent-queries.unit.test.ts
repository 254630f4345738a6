import fc from "fast-check";
import { forAll } from "@/testing/property";
import { withQuery } from "./recent-queries";

test("the newest comes first, among at most ten that differ by more than case", () =>
  forAll(
    fc.array(fc.stringMatching(/^[a-dA-D]{2,3}$/), { minLength: 1, size: "medium" }),
    (typed) => {
      const recent = typed.reduce(withQuery, []);
      expect(recent[0]).toBe(typed.at(-1));
      expect(recent.length).toBeLessThanOrEqual(10);
      expect(new Set(recent.map((query) => query.toLowerCase())).size).toBe(recent.length);
    },
  ));

test("a pause in typing leaves nothing behind, but an older search stays", () => {
  expect(["logo", "po", "poster", "logotype"].reduce(withQuery, [])).toEqual([
    "logotype",
    "poster",
    "logo",
  ]);
});

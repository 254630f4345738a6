import fc from "fast-check";
import { expect, test } from "vitest";
import { countCharacters, firstCharacters, tidyKey, tidyLine, tidyParagraphs } from "./text";

test.each([
  "a",
  "é",
  "e\u0301",
  "👍🏽",
  "👩‍👩‍👧‍👦",
  "🇯🇵",
  "🏴󠁧󠁢󠁳󠁣󠁴󠁿",
  "1️⃣",
  "한",
  "\u1112\u1161\u11ab",
  "कि",
  "𠮷",
])("%s is one character, and is never cut", (character) => {
  expect(countCharacters(character.repeat(3))).toBe(3);
  expect(firstCharacters(character.repeat(3), 2)).toBe(character.repeat(2));
});

test.each([
  ["one\r\ntwo\rthree\u2028four\vfive", "one\ntwo\nthree\nfour\nfive"],
  ["\ufeff  kept\n\napart \n", "kept\n\napart"],
  ["zero\u200bwidth\0 \u001b", "zerowidth"],
  ["Jose\u0301", "José"],
  ["cut \ud83d", "cut"],
  ["می\u200cخواهم", "می\u200cخواهم"],
  ["\u200e \u3164\u200d\u2800", ""],
])("pasted %j becomes %j", (typed, tidy) => expect(tidyParagraphs(typed)).toBe(tidy));

test("a line has single spaces and no breaks", () => {
  expect(tidyLine(" Marea\u00a0\u00a0Studio\t\n東京\u3000支社 ")).toBe("Marea Studio 東京 支社");
});

test("a key ignores width, direction marks and case", () => {
  expect(tidyKey("\u202aＩｎｅｓ＠Marea.example\u202c")).toBe("ines@marea.example");
});

test("tidy text can be stored, and tidying it again changes nothing", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "binary" }),
      fc.constantFrom(tidyLine, tidyParagraphs),
      (typed, tidy) => {
        const once = tidy(`\0${typed}\udc00`);
        expect([once.isWellFormed(), once.includes("\0"), tidy(once)]).toEqual([true, false, once]);
      },
    ),
  );
});

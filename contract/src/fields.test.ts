import { describe, expect, test } from "vitest";
import { FIELDS, problemWith } from "./fields";

test.each([
  ["email", " Ines+Work@Marea.Example ", "ines+work@marea.example"],
  ["email", "o’neil@münchen.example", "o'neil@münchen.example"],
  ["code", " 042 917\n", "042917"],
  ["code", "042-917", "042917"],
  ["code", "０４２９１７", "042917"],
  ["code", "٠٤٢٩١٧", "042917"],
  ["code", "۰۴۲۹۱۷", "042917"],
  ["username", " @Ines_01 ", "ines_01"],
  ["username", "＠ｉｎｅｓ", "ines"],
  ["link", "marea.example", "https://marea.example"],
  ["link", "marea.example:8080/Work?a=1#b", "https://marea.example:8080/Work?a=1#b"],
  ["link", " Https://marea.example/@ines\n", "https://marea.example/@ines"],
  ["link", "http://デザイン.example/作品", "http://デザイン.example/作品"],
  ["link", "//marea.example", "https://marea.example"],
  ["link", "\u202ahttps://marea.example\u202c", "https://marea.example"],
  ["links", ["marea.example", "", "https://marea.example"], ["https://marea.example"]],
  ["tags", [" #Logo, logo ,Brand Identity,,"], ["logo", "brand identity"]],
  ["tags", ["#logo #type", "#ink#paper"], ["logo", "type", "ink", "paper"]],
  ["tags", ["ロゴ、＃文字，شعار،خط"], ["ロゴ", "文字", "شعار", "خط"]],
  ["tags", ["café", "cafe\u0301"], ["café"]],
  ["specialties", ["UI Design, Lettering", "ui design"], ["UI Design", "Lettering"]],
])("%s: %j is accepted as %j", (name, typed, stored) => {
  expect(FIELDS[name].tidy(typed)).toEqual(stored);
  expect(problemWith(FIELDS[name], typed)).toBeUndefined();
});

describe.each([
  [
    "email",
    /e-mail address/,
    [
      "",
      "ines",
      "ines@marea",
      "ines@marea..example",
      ".ines@marea.example",
      "a@b.example, c@d.example",
      "Ines <a@b.example>",
    ],
  ],
  ["code", /six digits|6 characters/, ["", "12345", "1234567", "12345a"]],
  ["username", /username/, ["", "ab", "a".repeat(21), "ines marea", "inés", "@@ines"]],
  [
    "link",
    /http or https/,
    [
      "javascript:alert(1)",
      "java\nscript:alert(1)",
      "data:text/html,x",
      "mailto:a@b.example",
      "ftp://a.example",
      "a@b.example",
      "https://a.example@b.example",
      "https://a.example\\@b.example",
      "my site",
      "https://",
    ],
  ],
  ["title", /title/, ["", " \n", "\u200b", "\u200f\u3164"]],
  ["tags", /at most 12|24 characters/, [[..."abcdefghijklm"], ["x".repeat(25)]]],
])("%s", (name, reason, refused) => {
  test.each(refused.map((typed) => [typed]))("refuses %j", (typed) => {
    expect(problemWith(FIELDS[name], typed)).toMatch(reason);
  });
});

test.each(
  Object.entries({
    displayName: 50,
    headline: 60,
    bio: 160,
    location: 60,
    about: 1000,
    title: 64,
    description: 1000,
    altText: 300,
    tag: 24,
    bucketName: 40,
    bucketDescription: 200,
    message: 2000,
  }),
)("%s holds %i characters, however many bytes they take", (name, max) => {
  expect(problemWith(FIELDS[name], ` ${"👩🏽‍❤️‍💋‍👨🏻".repeat(max)} `)).toBeUndefined();
  expect(problemWith(FIELDS[name], "a".repeat(max + 1))).toContain(`${max} characters or fewer`);
});

test("one endless character doesn't get past a length", () => {
  expect(problemWith(FIELDS.title, `e${"\u0301".repeat(5000)}`)).toContain("64 characters");
});

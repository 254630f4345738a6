import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { toSearchQuery, toSearchQueryWithout } from "#server/db/search-terms";
import { about, addShot, changeStanding, idsOf, listIds } from "#test/support/community";
import type { TestMember } from "#test/support/people";
import { useTestSite } from "#test/support/site";

const site = useTestSite();

const shotsFor = (q, limit) => listIds(site.visitor, "search", { query: { q, limit } });
const designersFor = async (q) =>
  idsOf((await site.visitor.call("search", { query: { q } })).designers);

let ana: TestMember;
beforeAll(async () => {
  ana = await site.member({ username: "zeta" });
});

test.each([
  [
    "Café Crème logo",
    ["cafe", "CRÈME", "cre\u0300me", "logo café", "lo ca", "#logo", "ＬＯＧＯ"],
    ["ogo", "cafe tea"],
  ],
  ["UI/UX for next.js e-commerce", ["ux", "ui/ux", "js", "commerce", "E-Commerce!"], []],
  [
    "Straße, Łódź, Søren, İstanbul",
    ["strasse", "STRAẞE", "lodz", "soren", "istanbul", "ıstanbul"],
    [],
  ],
  ["L’atelier d'été", ["l'atelier", "atelier", "ete"], []],
  ["Логотип Ёлка", ["логотип", "ЛОГО", "елка"], []],
  ["Joe’s Diner", ["joe's", "joes", "JOES diner", "joe"], ["joesdiner"]],
  ["Пʼять", ["п'ять", "п’ять", "пять"], []],
  ["طراحی کتاب", ["طراحی", "طراحي كتاب"], []],
  ["ΚΑΦΈΣ", ["καφες", "καφέ"], []],
  ["東京の喫茶店ロゴ2027", ["東京", "喫茶", "ロゴ", "ﾛｺﾞ", "ロゴ 東京", "2027"], ["京東", "ロコ"]],
  ["品牌App设计", ["设计", "app", "品牌app"], []],
  ["브랜드디자인", ["디자인", "브랜"], []],
  ["ออกแบบโลโก้ร้านกาแฟ", ["โลโก้", "กาแฟ"], []],
  ["تَصْمِيم أزرق", ["تصميم", "ازرق"], []],
  ["हिन्दी पोस्टर", ["पोस्टर", "हिन्"], []],
])("finds “%s” as people type it", async (title, hits, misses) => {
  const shot = await addShot(site, ana, { title });
  for (const q of hits) expect(await shotsFor(q), q).toEqual([shot.id]);
  for (const q of misses) expect(await shotsFor(q), q).toEqual([]);
});

test("titles and tags come before descriptions, each newest first, at any page size", async () => {
  const titled = await addShot(site, ana, { title: "Walrus" });
  const described = await addShot(site, ana, { description: "A walrus on ice" });
  const tagged = await addShot(site, ana, { tags: ["walrus"], description: "Walruses" });
  const latest = await addShot(site, ana, { description: "Two walruses" });
  await addShot(site, ana, { title: "Walrus", status: "processing" });

  for (const limit of [1, 2, 3, 4]) {
    expect(await shotsFor("walrus", limit)).toEqual(idsOf([tagged, titled, latest, described]));
  }
  expect(await shotsFor("untitled ice")).toEqual([described.id]);
});

test("follows edits and deletions", async () => {
  const shot = await addShot(site, ana, { title: "Heron", description: "Marsh" });
  await ana.call("updateShot", about(shot, { body: { title: "Egret" } }));
  expect(await shotsFor("heron")).toEqual([]);
  expect(await shotsFor("marsh egret")).toEqual([shot.id]);
  await ana.call("deleteShot", about(shot));
  expect(await shotsFor("egret")).toEqual([]);
});

test("finds designers by username, then name, then headline or specialty, unless they are hidden", async () => {
  const byHeadline = await site.member({ headline: "Quokka drawings" });
  const bySpecialty = await site.member({ specialties: ["Quokkas"] });
  const byName = await site.member({ displayName: "Studio Quökka" });
  const byUsername = await site.member({ username: "quokka", displayName: "Q" });
  await ana.call("followUser", about(bySpecialty));
  await ana.call("followUser", about(byName));

  expect(await designersFor("@Quokka")).toEqual(
    idsOf([byUsername, byName, bySpecialty, byHeadline]),
  );
  await changeStanding(site, byName, "suspended");
  expect(await designersFor("studio quo")).toEqual([]);
});

test("text without a word finds nothing, and one character is refused", async () => {
  for (const q of ["zzqx", "!!", "':* & \\", "🎨🎨", "%_"]) {
    expect(await site.visitor.call("search", { query: { q } })).toEqual({
      designers: [],
      items: [],
      nextCursor: null,
    });
  }
  const { error } = await site.visitor.request("search", { query: { q: " a " } });
  expect(error.message).toBe("Type at least 2 characters to search");
});

test("any title finds its own shot", async () => {
  const shot = await addShot(site, ana);
  const anyText = fc.oneof(
    ...["grapheme", "binary", "grapheme-ascii"].map((unit) => fc.string({ unit, maxLength: 20 })),
  );
  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      const title = `Kiwi ${text}`;
      await ana.call("updateShot", about(shot, { body: { title } }));
      expect(await shotsFor(title)).toEqual([shot.id]);
    }),
    { numRuns: 40 },
  );
});

test("a word that is too common to look up in the index must still match", async () => {
  for (let count = 0; count < 5; count++) await addShot(site, ana, { title: "Ubiquitous" });
  const named = await addShot(site, ana, { title: "Ubiquitous axolotl" });
  const described = await addShot(site, ana, { title: "Axolotl", description: "Ubiquitous" });
  await site.context.db.query("ANALYZE shots");
  // The statistics haven't seen this word, so it is a rare one.
  for (const shot of [named, described]) await shot.update({ tags: ["quokka"] });
  await addShot(site, ana, { title: "Quokka" });
  await site.context.db.signal("hidden", ana.id);

  for (const q of ["ubiq quokka", "ubiquitous axolotl"])
    expect(await shotsFor(q, 1), q).toEqual([named.id, described.id]);
});

test("only words that begin no common lexeme go to the index", () => {
  const common = ["^logo", "poster", "喫"];
  expect(toSearchQueryWithout("Log posters post 喫茶", common)).toEqual(
    toSearchQuery("posters 喫茶"),
  );
  expect(toSearchQueryWithout("logo poster", common)).toBeUndefined();
});

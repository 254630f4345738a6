import { expect, test } from "vitest";
import { about, addShot, changeStanding, idsOf, listIds } from "#test/support/community";
import { useTestSite } from "#test/support/site";

const site = useTestSite();

const shotsOf = (designer, query) =>
  listIds(site.visitor, "listUserShots", about(designer, { query }));
const feature = (designer, shots) =>
  designer.request("setFeatured", { body: { shotIds: idsOf(shots) } });

test("a profile opens by its username as people type it, with its counts and categories", async () => {
  const ana = await site.member({
    username: "marea",
    headline: "Brands by the sea",
    specialties: ["Logos"],
  });
  const ben = await site.member();
  await addShot(site, ana, { category: "web_design" });
  await addShot(site, ana, { category: "animation" });
  await addShot(site, ana, { category: "print", status: "processing" });
  await ana.call("followUser", about(ben));

  const profile = await ben.call("getUserByUsername", { params: { username: " @Marea" } });
  expect(profile).toMatchObject({
    id: ana.id,
    headline: "Brands by the sea",
    specialties: ["Logos"],
    categories: ["animation", "web_design"],
    shotsCount: 2,
    followingCount: 1,
    followsMe: true,
    followedByMe: false,
  });
  expect(await site.visitor.call("getUser", about(ana))).toEqual({ ...profile, followsMe: false });
});

test("a suspended, deleted or nameless account has no profile and no lists", async () => {
  const [suspended, deleted] = [await site.member(), await site.member()];
  await addShot(site, suspended);
  await suspended.call("createBucket", { body: { name: "Hidden" } });
  await changeStanding(site, suspended, "suspended");
  await changeStanding(site, deleted, "deleted");

  for (const person of [suspended, deleted, await site.account(), { id: "nobody" }]) {
    for (const name of [
      "getUser",
      "listUserShots",
      "listUserBuckets",
      "listFollowers",
      "listFollowing",
    ]) {
      expect((await site.visitor.request(name, about(person))).status).toBe(404);
    }
  }
});

test("0, 1, 24, 25 and 100 shots page whole, featured or not, filtered or not", async () => {
  const ana = await site.member();
  const shots = [];
  for (const total of [0, 1, 24, 25, 100]) {
    while (shots.length < total) {
      shots.unshift(
        await addShot(site, ana, { category: shots.length % 3 ? "branding" : "print" }),
      );
    }
    const { items, nextCursor } = await site.visitor.call("listUserShots", about(ana));
    expect([items.length, nextCursor !== null]).toEqual([Math.min(total, 24), total > 24]);

    for (const places of [[23, 0, 99, 24, 7, 50], []]) {
      const featured = places.flatMap((place) => shots[place] ?? []);
      await feature(ana, featured);
      const arranged = [...new Set([...featured, ...shots])];
      for (const query of [{}, { category: "print", limit: 2 }, { category: "branding" }]) {
        const wanted = arranged.filter((shot) =>
          [undefined, shot.category].includes(query.category),
        );
        expect(await shotsOf(ana, query)).toEqual(idsOf(wanted));
      }
    }
  }
});

test("deleting a featured shot leaves the order whole", async () => {
  const ana = await site.member();
  const [a, b, c, d] = [
    await addShot(site, ana),
    await addShot(site, ana),
    await addShot(site, ana),
    await addShot(site, ana),
  ];
  await feature(ana, [b, a, c]);
  await ana.call("deleteShot", about(a));

  const { items } = await site.visitor.call("listUserShots", about(ana));
  expect(items.map(({ id, isFeatured }) => [id, isFeatured])).toEqual([
    [b.id, true],
    [c.id, true],
    [d.id, false],
  ]);
});

test("only one's own published shots can be featured, and a refusal changes nothing", async () => {
  const [ana, ben] = [await site.member(), await site.member()];
  const [old, latest] = [await addShot(site, ana), await addShot(site, ana)];
  await feature(ana, [old]);

  for (const wrong of [
    await addShot(site, ben),
    await addShot(site, ana, { status: "failed" }),
    latest,
  ]) {
    expect((await feature(ana, [latest, wrong])).status).toBe(422);
  }
  expect(await shotsOf(ana)).toEqual(idsOf([old, latest]));
});

test("arrangements that race end as one of them", async () => {
  const ana = await site.member();
  const shots = await Promise.all([1, 2, 3, 4, 5, 6].map(() => addShot(site, ana)));
  await Promise.all(shots.map((shot) => feature(ana, [shot])));
  const { items } = await ana.call("listUserShots", about(ana));
  expect(items.filter((shot) => shot.isFeatured)).toHaveLength(1);
});

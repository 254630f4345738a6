import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { useClock } from "#test/support/clock";
import { about, addShot, changeStanding, idsOf, listIds } from "#test/support/community";
import { isOnPostgres, useTestSite } from "#test/support/site";

const site = useTestSite();
const clock = useClock();

const feed = (client, query, betweenPages) => listIds(client, "listFeed", { query }, betweenPages);
const firstCard = async (client, query) => (await client.call("listFeed", { query })).items[0];

const emptyFeeds = async () => {
  await site.context.db.query("DELETE FROM shots");
  clock.advance(10);
};

beforeEach(emptyFeeds);

describe("Recent and Following", () => {
  test("page by time and id, with nothing repeated or skipped while shots come and go", async () => {
    const [reader, followed, stranger] = [
      await site.member(),
      await site.member(),
      await site.member(),
    ];
    await reader.call("followUser", about(followed));
    const aShot = fc.record({
      isFollowed: fc.boolean(),
      category: fc.constantFrom("print", "mobile"),
      daysOld: fc.integer({ min: 1, max: 4 }),
    });
    const aQuery = fc.record({
      feed: fc.constantFrom("recent", "following"),
      category: fc.constantFrom("", "print"),
      limit: fc.integer({ min: 1, max: 6 }),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(aShot, { maxLength: 20, size: "max" }),
        aQuery,
        async (plans, query) => {
          await emptyFeeds();
          const wanted = [];
          for (const { isFollowed, category, daysOld } of plans) {
            const publishedAt = new Date(Date.UTC(2026, 0, 10 - daysOld));
            const shot = await addShot(site, isFollowed ? followed : stranger, {
              category,
              publishedAt,
            });
            const isListed =
              (isFollowed || query.feed === "recent") && ["", category].includes(query.category);
            if (isListed) wanted.push(shot);
          }
          wanted.sort((a, b) => b.publishedAt - a.publishedAt || (a.id < b.id ? 1 : -1));

          let read = 0;
          const replaceLastRead = async () => {
            read += query.limit;
            await wanted[read - 1].update({ status: "deleted" });
            await addShot(site, followed, { category: "print" });
          };
          expect(await feed(reader, query, replaceLastRead)).toEqual(idsOf(wanted));
        },
      ),
      { numRuns: isOnPostgres ? 10 : 3 },
    );
  });

  test("Following finds a quiet designer's work behind everyone else's", async () => {
    const [reader, quiet, busy] = [await site.member(), await site.member(), await site.member()];
    const old = [await addShot(site, quiet), await addShot(site, quiet)];
    for (let count = 0; count < 45; count++) await addShot(site, busy);
    const latest = await addShot(site, quiet);

    expect(await feed(reader, { feed: "following" })).toEqual([]);
    await reader.call("followUser", about(quiet));
    expect(await feed(reader, { feed: "following" })).toEqual(idsOf([latest, old[1], old[0]]));
  });

  test("Following needs a sign-in", async () => {
    const { status } = await site.visitor.request("listFeed", { query: { feed: "following" } });
    expect(status).toBe(401);
  });
});

describe.each(["popular", "recent"])("%s", (name) => {
  const query = { feed: name };

  test("leaves out unpublished shots, and hidden accounts at once", async () => {
    const [ana, ben, cleo] = [await site.member(), await site.member(), await site.member()];
    for (const status of ["processing", "failed", "deleted"]) await addShot(site, ana, { status });
    const shots = [await addShot(site, ana), await addShot(site, ben), await addShot(site, cleo)];
    expect(await feed(site.visitor, query)).toEqual(idsOf(shots).reverse());

    await changeStanding(site, ben, "suspended");
    await changeStanding(site, cleo, "deleted");
    expect(await feed(site.visitor, query)).toEqual([shots[0].id]);
  });

  test("shows a like to its giver at once, to others within two seconds, and as theirs to nobody else", async () => {
    const [ana, ben] = [await site.member(), await site.member()];
    const shot = await addShot(site, ana);
    expect(await firstCard(ben, query)).toMatchObject({ likesCount: 0, likedByMe: false });

    await ben.call("likeShot", about(shot));
    expect(await firstCard(ben, query)).toMatchObject({ likesCount: 1, likedByMe: true });
    expect(await firstCard(ana, query)).toMatchObject({ likedByMe: false });
    expect(await firstCard(site.visitor, query)).toMatchObject({ likedByMe: false });

    await ben.call("unlikeShot", about(shot));
    clock.advance(2);
    expect(await firstCard(site.visitor, query)).toMatchObject({ likesCount: 0 });
  });

  test("marks just the liked shots, whatever their titles say", async () => {
    const [ana, ben] = [await site.member(), await site.member()];
    const shots = [];
    for (const title of [
      '"likedByMe":false',
      "Café 東京 🌊",
      'x\\","likedByMe":false',
      '"likedByMe',
    ]) {
      shots.push(await addShot(site, ana, { title }), await addShot(site, ana, { title }));
    }
    const liked = shots.filter((_, index) => index % 3 === 0);
    for (const shot of liked) await ben.call("likeShot", about(shot));

    const page = await ben.call("listFeed", { query });
    const { items } = await site.visitor.call("listFeed", { query });
    expect(items).toHaveLength(shots.length);
    expect(page.items).toEqual(
      items.map((item) => ({ ...item, likedByMe: idsOf(liked).includes(item.id) })),
    );
  });

  test("shows a member their new name and title at once", async () => {
    const ana = await site.member();
    const shot = await addShot(site, ana);
    await firstCard(ana, query);
    await ana.call("updateMe", { body: { displayName: "Ana Marea" } });
    expect((await firstCard(ana, query)).owner.displayName).toBe("Ana Marea");
    await ana.call("updateShot", about(shot, { body: { title: "Tide" } }));
    expect((await firstCard(ana, query)).title).toBe("Tide");
  });

  test("gives a blocker full pages without the blocked member's work, and changes nobody else's", async () => {
    const [ana, ben, cleo] = [await site.member(), await site.member(), await site.member()];
    const shots = [];
    for (const owner of [ana, ana, ben, ana, ben, ben]) shots.unshift(await addShot(site, owner));
    await cleo.call("blockUser", about(ben));

    const byAna = idsOf(shots.filter((shot) => shot.ownerId === ana.id));
    const { items } = await cleo.call("listFeed", { query: { ...query, limit: 2 } });
    expect(idsOf(items)).toEqual(byAna.slice(0, 2));
    expect(await feed(cleo, { ...query, limit: 2 })).toEqual(byAna);
    expect(await feed(site.visitor, { ...query, limit: 2 })).toEqual(idsOf(shots));
  });

  test("names the cause of a bad cursor or filter", async () => {
    for (const [field, value] of Object.entries({
      cursor: "x",
      category: "food",
      window: "year",
      limit: 51,
    })) {
      const { status, error } = await site.visitor.request("listFeed", {
        query: { ...query, [field]: value },
      });
      expect([status, Object.keys(error.fields)]).toEqual([422, [field]]);
    }
  });
});

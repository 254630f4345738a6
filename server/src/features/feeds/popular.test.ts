import { TIME_WINDOWS } from "@tackwall/contract/vocabulary";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { useClock } from "#test/support/clock";
import {
  about,
  addManyShots,
  addShot,
  changeStanding,
  idsOf,
  listIds,
} from "#test/support/community";
import type { TestMember } from "#test/support/people";
import { isOnPostgres, useTestSite } from "#test/support/site";
import { selectTopShots } from "./ranking-sql";

const site = useTestSite();
const clock = useClock();

const HOURS = { now: 24, week: 168, month: 720, all: 1e6 };

const query = (text, values) => site.context.db.query(text, values);

/** The spec's formula, applied to every shot. */
const reference = async ({ category, window = "all" }, now = new Date()) =>
  idsOf(
    await query(
      `SELECT shots.id FROM shots JOIN users ON users.id = owner_id,
         LATERAL (SELECT date_part('epoch', $1::timestamptz - published_at) / 3600 AS hours) AS age
       WHERE status = 'published' AND standing = 'active' AND hours <= $2 AND category = coalesce($3, category)
       ORDER BY (likes_count + 3 * savers_count + 0.05 * views_count) / (hours + 2) ^ 1.5 DESC,
         published_at DESC, shots.id DESC
       LIMIT 1000`,
      [now, HOURS[window], category],
    ),
  );

/** Gives every shot a new age and new counts. */
const scramble = ({ seed, hours, likes, unseenShare }) =>
  site.context.db.transaction(async () => {
    await query("SELECT setseed($1)", [seed / 1000]);
    await query(
      `UPDATE shots SET published_at = $1::timestamptz - floor(random() ^ 2 * $2) * interval '1 hour',
         likes_count = random() ^ 6 * $3, savers_count = random() ^ 9 * $3 / 3, views_count = random() ^ 4 * $3 * 20`,
      [new Date(), hours, likes],
    );
    await query(
      "UPDATE shots SET likes_count = 0, savers_count = 0, views_count = 0 WHERE random() < $1",
      [unseenShare],
    );
  });

const TYPICAL = { seed: 1, hours: 2000, likes: 300, unseenShare: 0.1 };

let ana: TestMember;

beforeAll(async () => {
  ana = await site.member();
  const suspended = await site.member();
  await changeStanding(site, suspended, "suspended");
  await addManyShots(site, ana, 1200, "mobile");
  await addManyShots(site, ana, 300, "print");
  await addManyShots(site, suspended, 200, "mobile");
});

test("the ranking is exactly the formula's top 1,000, for any counts, ages and filter", async () => {
  const aWorld = fc.record({
    seed: fc.nat(1000),
    hours: fc.constantFrom(3, 30, 800, 50_000),
    likes: fc.constantFrom(1, 40, 5000, 1_000_000),
    unseenShare: fc.constantFrom(0, 0.2, 0.9),
  });
  await fc.assert(
    fc.asyncProperty(
      aWorld,
      fc.constantFrom(undefined, "mobile", "print"),
      async (world, category) => {
        await scramble(world);
        for (const window of TIME_WINDOWS) {
          const [filter, now] = [{ category, window }, new Date()];
          expect(idsOf(await query(selectTopShots(filter, now)))).toEqual(
            await reference(filter, now),
          );
        }
      },
    ),
    { numRuns: isOnPostgres ? 10 : 3 },
  );
});

test("a cursor keeps its order while scores move and shots are published and deleted", async () => {
  await scramble(TYPICAL);
  clock.advance(10);
  const { rankedAt } = await site.context.feeds.rankings.current({});
  const ranked = await reference({}, rankedAt);
  const deleted = [];
  const stir = async () => {
    const next = ranked[(deleted.length + 1) * 51 - 1];
    deleted.push(next);
    await query("UPDATE shots SET status = 'deleted' WHERE id = $1", [next]);
    await query("UPDATE shots SET likes_count = 99999 WHERE id = $1", [ranked.at(-deleted.length)]);
    await addShot(site, ana, { likesCount: 500 });
    clock.advance(1200);
  };

  const read = await listIds(site.visitor, "listFeed", { query: { limit: 50 } }, stir);
  expect(read).toEqual(ranked.filter((id) => !deleted.includes(id)));
  expect(deleted).toHaveLength(19);
});

test("a new first page was ranked at most 10 seconds ago", async () => {
  await site.visitor.call("listFeed");
  const star = await addShot(site, ana, { likesCount: 50_000_000 });
  clock.advance(10);
  expect((await site.visitor.call("listFeed")).items[0].id).toBe(star.id);
});

test("a cursor whose ranking has expired carries on after the same shot", async () => {
  const filter = { category: "typography", limit: 2 };
  const shots = [];
  for (const likesCount of [400, 300, 200, 100])
    shots.push(await addShot(site, ana, { category: "typography", likesCount }));
  const { nextCursor } = await site.visitor.call("listFeed", { query: filter });

  clock.advance(3700);
  await addShot(site, ana, { category: "typography", likesCount: 900 });
  await site.visitor.call("listFeed", { query: filter });
  expect(await query("SELECT FROM rankings WHERE filter = 'typography all'")).toHaveLength(1);

  const rest = await listIds(site.visitor, "listFeed", {
    query: { ...filter, cursor: nextCursor },
  });
  expect(rest).toEqual(idsOf(shots.slice(2)));
});

test("a member's saves lift a shot once, however many buckets they use", async () => {
  const ben = await site.member();
  const shot = await addShot(site, ana, { publishedAt: new Date(Date.now() - 98 * 3_600_000) });
  for (const name of ["One", "Two", "Three"]) {
    const bucket = await ben.call("createBucket", { body: { name } });
    await ben.call("addToBucket", { params: { id: bucket.id, shotId: shot.id } });
  }
  await ben.call("likeShot", about(shot));
  await ben.call("viewShot", about(shot));

  const { bucketsCount, popularityScore } = await ben.call("getShot", about(shot));
  expect(bucketsCount).toBe(3);
  expect(popularityScore).toBeCloseTo((1 + 3 + 0.05) / 1000, 5);
});

test("a shot that moves to another category leaves the old one's list at once", async () => {
  const owner = await site.member();
  const shot = await addShot(site, owner, { category: "print", likesCount: 1 });
  const inPrint = () => listIds(owner, "listFeed", { query: { category: "print" } });
  clock.advance(10);
  expect(await inPrint()).toContain(shot.id);
  await owner.call("updateShot", about(shot, { body: { category: "mobile" } }));
  expect(await inPrint()).not.toContain(shot.id);
});

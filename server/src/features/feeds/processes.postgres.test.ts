import { afterAll, beforeAll, expect, test } from "vitest";
import { createClient } from "#test/support/client";
import { useClock } from "#test/support/clock";
import { about, addShot, idsOf, listIds } from "#test/support/community";
import type { TestSite } from "#test/support/site";
import { startTwin, useTestSite } from "#test/support/site";

const site = useTestSite();
const clock = useClock();

let twin: TestSite;
beforeAll(async () => {
  twin = await startTwin(site);
});
afterAll(() => twin.close());

test("a member sees their change on their very next request to another process", async () => {
  const ana = await site.member();
  const anaOnTwin = createClient(twin.url, ana.accessToken);
  const shot = await addShot(site, ana);

  for (let round = 1; round <= 40; round++) {
    const likedByMe = round % 2 === 1;
    await ana.call(likedByMe ? "likeShot" : "unlikeShot", about(shot));
    const { items } = await anaOnTwin.call("listFeed", { query: { feed: "recent" } });
    expect(items[0]).toMatchObject({ likedByMe, likesCount: Number(likedByMe) });
  }
});

test("another process carries on a Popular cursor in the same order", async () => {
  const ana = await site.member();
  const query = { category: "print", limit: 1 };
  const shots = [];
  for (const likesCount of [30, 20, 10])
    shots.push(await addShot(site, ana, { category: "print", likesCount }));
  const { nextCursor: cursor } = await site.visitor.call("listFeed", { query });

  await shots[2].update({ likesCount: 99 });
  clock.advance(10);
  expect(await listIds(twin.visitor, "listFeed", { query })).toEqual(
    idsOf([shots[2], shots[0], shots[1]]),
  );
  expect(await listIds(twin.visitor, "listFeed", { query: { ...query, cursor } })).toEqual(
    idsOf(shots.slice(1)),
  );
});

import { expect, test } from "vitest";
import { about, changeStanding, idsOf, listIds } from "#test/support/community";
import { useTestSite } from "#test/support/site";

const site = useTestSite();

test("following and unfollowing can be repeated, and nobody follows themself", async () => {
  const [ana, ben] = [await site.member(), await site.member()];
  for (const [name, count] of [
    ["followUser", 1],
    ["followUser", 1],
    ["unfollowUser", 0],
    ["unfollowUser", 0],
  ]) {
    await ben.call(name, about(ana));
    expect(await ben.call("getUser", about(ana))).toMatchObject({
      followersCount: count,
      followedByMe: count === 1,
    });
    expect((await ben.call("getMe")).followingCount).toBe(count);
  }
  expect(await ana.request("followUser", about(ana))).toMatchObject({
    status: 422,
    error: { message: "You can't follow yourself" },
  });
  expect((await ana.request("followUser", about(await site.account()))).status).toBe(404);
});

test("the lists page newest first, with the viewer's own follows and without hidden or blocked people", async () => {
  const star = await site.member();
  const fans = [await site.member(), await site.member(), await site.member(), await site.member()];
  for (const [age, fan] of fans.entries()) {
    const createdAt = new Date(Date.UTC(2026, 0, 10 - age));
    await site.context.models.Follow.bulkCreate([
      { followerId: fan.id, followeeId: star.id, createdAt },
      { followerId: star.id, followeeId: fan.id, createdAt },
    ]);
  }
  const [viewer, friend, blocked, suspended] = fans;
  await viewer.call("followUser", about(friend));
  await viewer.call("blockUser", about(blocked));
  await changeStanding(site, suspended, "suspended");

  for (const name of ["listFollowers", "listFollowing"]) {
    const all = await listIds(site.visitor, name, about(star, { query: { limit: 2 } }));
    expect(all).toEqual(idsOf([viewer, friend, blocked]));
    expect((await viewer.call(name, about(star))).items).toMatchObject([
      { id: viewer.id, followedByMe: false },
      { id: friend.id, followedByMe: true },
    ]);
  }
});

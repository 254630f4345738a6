import fc from "fast-check";
import { expect, test } from "vitest";
import { about, addShot, WRONG_COUNTS } from "#test/support/community";
import { isOnPostgres, useTestSite } from "#test/support/site";

const site = useTestSite();

const DEEDS = `
  SELECT user_id AS actor_id, owner_id AS recipient_id, 'like', shot_id FROM likes JOIN shots ON id = shot_id
  UNION SELECT follower_id, followee_id, 'follow', NULL FROM follows
  UNION SELECT buckets.owner_id, shots.owner_id, 'bucket_add', shot_id
    FROM bucket_items JOIN buckets ON buckets.id = bucket_id JOIN shots ON shots.id = shot_id`;
const EVENTS = "SELECT actor_id, recipient_id, type, shot_id FROM activity_events";

const FAULTS = {
  "a count that differs from its rows": WRONG_COUNTS,
  "an event without its deed": `${EVENTS} EXCEPT (${DEEDS})`,
  "a deed without its event": `SELECT * FROM (${DEEDS}) AS deeds WHERE actor_id <> recipient_id EXCEPT ${EVENTS}`,
  "a deleted shot in a bucket":
    "SELECT id FROM bucket_items JOIN shots ON id = shot_id WHERE status = 'deleted'",
  "a follow across a block": `SELECT * FROM follows JOIN blocks
    ON (follower_id, followee_id) IN ((blocker_id, blocked_id), (blocked_id, blocker_id))`,
};

const expectNoFaults = async () => {
  for (const [fault, query] of Object.entries(FAULTS)) {
    expect(await site.context.db.query(query), fault).toEqual([]);
  }
};

const meetMembers = () =>
  Promise.all(
    [0, 1, 2].map(async () => {
      const member = await site.member();
      const createBucket = () => member.call("createBucket", { body: { name: "Saved" } });
      const shots = [await addShot(site, member), await addShot(site, member)];
      return { ...member, shots, buckets: [await createBucket(), await createBucket()] };
    }),
  );

const onShot = ({ shot }) => about(shot);
const onPerson = ({ other }) => about(other);
const onItem = ({ bucket, shot }) => ({ params: { id: bucket.id, shotId: shot.id } });

/** How often each is tried, and its input. */
const ACTIONS = {
  likeShot: [12, onShot],
  unlikeShot: [8, onShot],
  viewShot: [4, onShot],
  followUser: [12, onPerson],
  unfollowUser: [8, onPerson],
  addToBucket: [20, onItem],
  removeFromBucket: [12, onItem],
  blockUser: [3, onPerson],
  unblockUser: [8, onPerson],
  deleteShot: [3, onShot],
  setFeatured: [2, ({ actor }) => ({ body: { shotIds: actor.shots.map(({ id }) => id) } })],
  deleteBucket: [2, ({ bucket }) => about(bucket)],
  deleteMe: [1, ({ actor }) => ({ body: { confirm: actor.username } })],
};

const anAction = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  actor: fc.nat(2),
  other: fc.nat(2),
  shot: fc.nat(1),
  bucket: fc.nat(1),
});

const untilGone = (member) =>
  expect.poll(() => site.context.models.User.findByPk(member.id)).toBeNull();

test("counts and events equal their rows, whatever is repeated, raced, blocked or deleted", async () => {
  const aBurst = fc.array(anAction, { minLength: 12, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(fc.array(aBurst, { minLength: 5, maxLength: 5 }), async (bursts) => {
      const members = await meetMembers();
      const perform = async ({ name, ...picks }) => {
        const [actor, other] = [members[picks.actor], members[picks.other]];
        const things = {
          actor,
          other,
          shot: other.shots[picks.shot],
          bucket: actor.buckets[picks.bucket],
        };
        const { status } = await actor.request(name, ACTIONS[name][1](things));
        expect([200, 204, 401, 403, 404, 422], name).toContain(status);
        if (name === "deleteMe") await untilGone(actor);
      };
      for (const burst of bursts) {
        await Promise.all([...burst, ...burst].map(perform));
        await expectNoFaults();
      }
    }),
    // Requests really overlap only on PostgreSQL.
    { numRuns: Number(process.env.RUNS ?? (isOnPostgres ? 8 : 2)), endOnFailure: true },
  );
});

test("a deleted account leaves nothing in anyone's counts", async () => {
  const [ana, leaver] = await meetMembers();
  for (const [actor, other] of [
    [ana, leaver],
    [leaver, ana],
  ]) {
    const things = { other, shot: other.shots[0], bucket: actor.buckets[0] };
    for (const name of ["likeShot", "followUser", "addToBucket"])
      await actor.call(name, ACTIONS[name][1](things));
  }

  await leaver.call("deleteMe", { body: { confirm: leaver.username } });
  await untilGone(leaver);

  expect(await ana.call("getMe")).toMatchObject({ followersCount: 0, followingCount: 0 });
  expect(await ana.call("getShot", about(ana.shots[0]))).toMatchObject({
    likesCount: 0,
    bucketsCount: 0,
    popularityScore: 0,
  });
  expect((await ana.call("getBucket", about(ana.buckets[0]))).shotsCount).toBe(0);
  await expectNoFaults();
});

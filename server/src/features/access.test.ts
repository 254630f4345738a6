import { API } from "@tackwall/contract/api";
import { afterEach, beforeAll, expect, test } from "vitest";
import { about, addShot, changeStanding } from "#test/support/community";
import { mediaCase } from "#test/support/media-case";
import { publishFile } from "#test/support/publishing";
import { sampleRequests } from "#test/support/sample-requests";
import { useTestSite } from "#test/support/site";
import { ROUTES } from "./routes";

// Every request is about the owner's things. The newcomer has no username; the owner has blocked "blocked".
const TABLE = `
  operation             visitor newcomer member blocked suspended deleted owner
  getHealth             200     200      200    200     200       200     200
  getSite               200     200      200    200     200       200     200
  startEmailSignIn      204     204      204    204     204       204     204
  verifyEmailCode       200     200      200    200     403       200     200
  signInWithProvider    422     422      422    422     422       422     422
  refreshTokens         401     200      200    200     401       401     200
  signOut               204     204      204    204     204       204     204
  claimUsername         401     409      409    409     401       401     200
  getMe                 401     200      200    200     401       401     200
  updateMe              401     403      200    200     401       401     200
  deleteMe              401     422      422    422     401       401     422
  setAvatar             401     403      404    404     401       401     200
  removeAvatar          401     403      200    200     401       401     200
  getUserByUsername     200     200      200    200     401       401     200
  getUser               200     200      200    200     401       401     200
  listUserShots         200     200      200    200     401       401     200
  setFeatured           401     403      422    422     401       401     204
  followUser            401     403      204    403     401       401     422
  unfollowUser          401     403      204    204     401       401     204
  listFollowers         200     200      200    200     401       401     200
  listFollowing         200     200      200    200     401       401     200
  listFeed              200     200      200    200     401       401     200
  getShot               200     200      200    200     401       401     200
  updateShot            401     403      403    403     401       401     200
  deleteShot            401     403      403    403     401       401     204
  viewShot              204     204      204    204     401       401     204
  likeShot              401     403      204    403     401       401     204
  unlikeShot            401     403      204    204     401       401     204
  createMedia           401     403      201    201     401       401     201
  discardMedia          401     403      404    404     401       401     204
  createShot            401     403      404    404     401       401     201
  retryShot             401     403      404    404     401       401     200
  listUnpublishedShots  401     403      200    200     401       401     200
  listMyBuckets         401     403      200    200     401       401     200
  listUserBuckets       200     200      200    200     401       401     200
  createBucket          401     403      201    201     401       401     201
  getBucket             200     200      200    200     401       401     200
  updateBucket          401     403      403    403     401       401     200
  deleteBucket          401     403      403    403     401       401     200
  listBucketShots       200     200      200    200     401       401     200
  addToBucket           401     403      403    403     401       401     204
  removeFromBucket      401     403      403    403     401       401     204
  search                200     200      200    200     401       401     200
  listActivity          401     403      200    200     401       401     200
  countUnread           401     403      200    200     401       401     200
  markActivityRead      401     403      200    200     401       401     200
  sendEnquiry           401     204      204    403     401       401     422
  listEnquiries         401     403      200    200     401       401     200
  deleteEnquiry         401     403      404    404     401       401     204
  blockUser             401     403      204    204     401       401     422
  unblockUser           401     403      204    204     401       401     204
  listBlocks            401     403      200    200     401       401     200
  reportUser            401     403      204    204     401       401     422
  reportShot            401     403      204    204     401       401     422`;

const [[, ...KINDS], ...ROWS] = TABLE.trim()
  .split("\n")
  .map((line) => line.trim().split(/ +/));

const site = useTestSite();
const callers = {};

beforeAll(async () => {
  callers.newcomer = await site.account();
  for (const kind of ["member", "blocked", "suspended", "deleted", "owner"])
    callers[kind] = await site.member();
  await callers.owner.call("blockUser", about(callers.blocked));
  // Their tokens have been used, and so are cached, before their accounts end.
  await Promise.all([callers.suspended.call("getMe"), callers.deleted.call("getMe")]);
  await changeStanding(site, callers.suspended, "suspended");
  await callers.deleted.call("deleteMe", { body: { confirm: callers.deleted.username } });
});

afterEach(() => site.context.models.Block.destroy({ where: { blockedId: callers.owner.id } }));

test("every endpoint is in the table, and is served exactly once", () => {
  const names = Object.keys(API).sort();
  const served = ROUTES.flatMap((routesOf) => routesOf(site.context)).filter(
    (each) => each.endpoint,
  );
  expect(ROWS.map(([name]) => name).sort()).toEqual(names);
  expect(served.map(({ endpoint }) => names.find((name) => API[name] === endpoint)).sort()).toEqual(
    names,
  );
});

test.each(ROWS)("%s", async (name, ...statuses) => {
  const sample = sampleRequests(site, callers.owner)[name];
  const answered = {};
  for (const kind of KINDS) {
    const { status, body } = await (callers[kind] ?? site.visitor).request(
      name,
      await sample(callers[kind]),
    );
    answered[kind] = status;
    if (kind !== "owner") expect(JSON.stringify(body ?? "")).not.toContain(callers.owner.email);
  }
  expect(answered).toEqual(
    Object.fromEntries(KINDS.map((kind, index) => [kind, Number(statuses[index])])),
  );
});

test("no reply shows one person's likes, follows or saves to another, or may be stored", async () => {
  const [fan, designer] = [await site.member(), await site.member()];
  const shot = await addShot(site, designer, { title: "Quayside", category: "print" });
  const bucket = await fan.call("createBucket", { body: { name: "Saved" } });
  await fan.call("addToBucket", { params: { id: bucket.id, shotId: shot.id } });
  await fan.call("likeShot", about(shot));
  await fan.call("followUser", about(designer));

  for (const [name, input] of [
    ["listFeed", { query: { feed: "popular", category: "print" } }],
    ["listFeed", { query: { feed: "recent", category: "print" } }],
    ["search", { query: { q: "quayside" } }],
    ["getShot", about(shot)],
    ["getUser", about(designer)],
    ["getUserByUsername", { params: { username: designer.username } }],
    ["listUserShots", about(designer)],
    ["listFollowing", about(fan)],
    ["listBucketShots", about(bucket)],
  ]) {
    for (const caller of [fan, site.visitor, callers.member, fan]) {
      const { body, headers } = await caller.request(name, input);
      expect(JSON.stringify(body), name).toContain(designer.id);
      expect(JSON.stringify(body).includes('ByMe":true'), name).toBe(caller === fan);
      expect(headers.get("cache-control")).toBe("no-store");
    }
  }
});

test.each(["processing", "failed"])("a %s shot exists only for its owner", async (status) => {
  const shot = await addShot(site, callers.owner, { status, publishedAt: null });
  expect((await callers.owner.request("getShot", about(shot))).status).toBe(200);
  expect((await site.visitor.request("getShot", about(shot))).status).toBe(404);
  for (const name of Object.keys(API).filter((each) => API[each].path.startsWith("/shots/:id"))) {
    const { body } = await sampleRequests(site, callers.owner)[name]();
    expect((await callers.member.request(name, about(shot, { body }))).status, name).toBe(404);
  }
});

test("an original is served to nobody", async () => {
  const { mediaId } = await publishFile(callers.owner, mediaCase("plain.png"));
  const { originalKey } = await site.context.models.MediaAsset.findByPk(mediaId);
  for (const path of [originalKey, `media/${originalKey}`, `media/..%2F${originalKey}`]) {
    expect((await fetch(`${site.url}/${path}`)).status, path).toBe(404);
  }
});

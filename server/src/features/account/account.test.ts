import { RESERVED_USERNAMES } from "@tackwall/contract/links";
import { describe, expect, test } from "vitest";
import { about, addShot, listIds, WRONG_COUNTS } from "#test/support/community";
import { mediaCase } from "#test/support/media-case";
import { filesOf, publishFile, uploadFile } from "#test/support/publishing";
import { useTestSite } from "#test/support/site";

const site = useTestSite();

const claim = (account, username) => account.request("claimUsername", { body: { username } });
const edit = (member, body) => member.call("updateMe", { body });

describe("usernames", () => {
  test("one is tidied, becomes the display name, and is for keeps", async () => {
    const account = await site.account();
    expect((await claim(account, " @Marea_Studio ")).body).toMatchObject({
      username: "marea_studio",
      displayName: "marea_studio",
    });
    expect((await claim(account, "marea_studio")).status).toBe(200);
    expect((await claim(account, "other_name")).status).toBe(409);
  });

  test("of those who race for a name, one gets it", async () => {
    const rivals = await Promise.all([site.account(), site.account(), site.account()]);
    const outcomes = await Promise.all(rivals.map((rival) => claim(rival, "wanted")));
    expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(outcomes.find(({ error }) => error).error.fields).toEqual({
      username: "This username is taken",
    });
  });

  test("the site's own paths are a 409, and a malformed name a 422", async () => {
    const account = await site.account();
    for (const name of RESERVED_USERNAMES) {
      expect((await claim(account, name)).status, name).toBe(name.length < 3 ? 422 : 409);
    }
    for (const name of ["ab", "a".repeat(21), "ana lima", "ana-lima", "añа"]) {
      expect((await claim(account, name)).status, name).toBe(422);
    }
  });

  test("a name that is also part of an API path still finds its profile", async () => {
    const { id } = await site.member({ username: "followers" });
    const params = { username: "followers" };
    expect(await site.visitor.call("getUserByUsername", { params })).toMatchObject({ id });
  });
});

describe("editing the profile", () => {
  test("every field is tidied, kept and shown to others", async () => {
    const member = await site.member();
    const typed = {
      displayName: "  Jose\u0301   <b>$&</b> ",
      headline: "Type\ndesigner",
      bio: "One\r\nTwo",
      location: "東京",
      about: "👩‍👩‍👧‍👦".repeat(1000),
      specialties: ["UI, Lettering", "ui"],
      links: ["marea.example/work"],
      acceptsEnquiries: false,
    };
    const stored = {
      ...typed,
      displayName: "José <b>$&</b>",
      headline: "Type designer",
      bio: "One\nTwo",
      specialties: ["UI", "Lettering"],
      links: ["https://marea.example/work"],
    };
    expect(await edit(member, typed)).toMatchObject(stored);
    expect(await edit(member, {})).toMatchObject(stored);
    expect(await site.visitor.call("getUser", about(member))).toMatchObject(stored);
  });

  test("availability changes part by part, and only then counts as confirmed", async () => {
    const member = await site.member();
    expect((await edit(member, { bio: "Hi" })).availability.confirmedAt).toBeNull();
    await edit(member, { availability: { workTypes: ["freelance"], from: "2027-03" } });
    expect((await edit(member, { availability: { remote: true } })).availability).toEqual({
      workTypes: ["freelance"],
      remote: true,
      from: "2027-03",
      confirmedAt: expect.any(String),
    });
    expect((await edit(member, { availability: { from: null } })).availability.from).toBeNull();
    const other = await edit(await site.member(), { availableForHire: true });
    expect(other.availability.confirmedAt).not.toBeNull();
  });

  test("a refusal names each field at fault, and changes nothing", async () => {
    const member = await site.member();
    const body = { headline: "Fine", bio: "x".repeat(161), links: ["javascript:alert(1)"] };
    const { error } = await member.request("updateMe", { body });
    expect(Object.keys(error.fields)).toEqual(["bio", "links"]);
    expect((await member.call("getMe")).headline).toBe("");
  });

  test("fields that aren't the member's to edit are ignored", async () => {
    const member = await site.member();
    const before = await member.call("getMe");
    const body = {
      id: "x",
      email: "a@b.example",
      username: "taken_over",
      followersCount: 9,
      standing: "deleted",
    };
    expect(await edit(member, body)).toEqual(before);
  });
});

describe("deleting the account", () => {
  const remove = (account, confirm) => account.request("deleteMe", { body: { confirm } });

  test("needs the username, or the address of an account without one", async () => {
    const [member, account] = [await site.member(), await site.account()];
    expect((await remove(member, member.email)).error.fields.confirm).toMatch(/username/);
    expect((await remove(member, null)).error.fields.confirm).toMatch(/username/);
    expect((await remove(await site.account(), null)).status).toBe(204);
    expect((await remove(account, "")).error.fields.confirm).toMatch(/e-mail/);
    expect((await remove(member, ` @${member.username.toUpperCase()}`)).status).toBe(204);
    expect((await remove(account, account.email)).status).toBe(204);
  });

  test("ends it at once, and frees its name and address", async () => {
    const member = await site.member();
    const { email, username, refreshToken } = member;
    const shot = await addShot(site, member);
    const recent = () => listIds(site.visitor, "listFeed", { query: { feed: "recent" } });
    expect(await recent()).toContain(shot.id);
    await remove(member, username);

    expect((await member.request("listFeed")).status).toBe(401);
    expect((await site.visitor.request("refreshTokens", { body: { refreshToken } })).status).toBe(
      401,
    );
    expect((await site.visitor.request("getUser", about(member))).status).toBe(404);
    expect((await site.visitor.request("getShot", about(shot))).status).toBe(404);
    expect(await recent()).not.toContain(shot.id);
    expect((await site.member({ email, username })).id).not.toBe(member.id);
  });

  test("removes every row and file, and corrects other people's counts", async () => {
    const { db } = site.context;
    const [leaver, stayer] = [await site.member(), await site.member()];
    const file = mediaCase("plain.png");
    const [leaverShot, stayerShot] = [await publishFile(leaver, file), await addShot(site, stayer)];
    const avatarId = await uploadFile(leaver, file, { purpose: "avatar" });
    await leaver.call("setAvatar", { body: { mediaId: avatarId } });
    const mediaIds = [leaverShot.mediaId, avatarId, await uploadFile(leaver, file)];
    const engage = async (fan, designer, shot) => {
      const bucket = await fan.call("createBucket", { body: { name: "Saved" } });
      await fan.call("addToBucket", { params: { id: bucket.id, shotId: shot.id } });
      await fan.call("likeShot", about(shot));
      await fan.call("followUser", about(designer));
      await fan.call(
        "sendEnquiry",
        about(designer, { body: { workType: "other", message: "Hi" } }),
      );
      await fan.call("reportUser", about(designer, { body: { reason: "spam" } }));
      return bucket;
    };
    await engage(leaver, stayer, stayerShot);
    const bucket = await engage(stayer, leaver, leaverShot);
    const files = async () => (await Promise.all(mediaIds.map((id) => filesOf(site, id)))).flat();
    expect((await files()).length).toBeGreaterThan(3);

    await remove(leaver, leaver.username);
    await expect.poll(files).toEqual([]);

    for (const { tablename } of await db.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    )) {
      const traces = `SELECT * FROM ${tablename} AS entry WHERE entry::text ~ $1`;
      expect(await db.query(traces, [`${leaver.id}|${leaver.email}`]), tablename).toEqual([]);
    }
    expect(await stayer.call("getMe")).toMatchObject({ followersCount: 0, followingCount: 0 });
    expect(await stayer.call("getShot", about(stayerShot))).toMatchObject({
      likesCount: 0,
      bucketsCount: 0,
    });
    expect(await stayer.call("getBucket", about(bucket))).toMatchObject({ shotsCount: 0 });
    expect(await db.query(WRONG_COUNTS)).toEqual([]);
  });
});

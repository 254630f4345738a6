import { describe, expect, test } from "vitest";
import { createLog } from "#server/log";
import { about, addShot, listIds } from "#test/support/community";
import { uniqueEmail } from "#test/support/people";
import { useTestSite } from "#test/support/site";

const lines = [];
const site = useTestSite({
  env: { SITE_URL: "https://tackwall.example", LIMIT_WRITES_PER_MINUTE: "4" },
  log: createLog("debug", { write: (line) => lines.push(JSON.parse(line)) }),
});

test.each(["/api/nothing", "/api/shots/%E0%A4%A", "/api/shots/Not-An-Id"])(
  "%s is a JSON 404",
  async (path) => {
    const response = await fetch(site.url + path);
    expect([response.status, (await response.json()).error.code]).toEqual([404, "not_found"]);
  },
);

test.each([
  ["limit=51", "The limit must be at most 50"],
  ["limit=0", "The limit must be at least 1"],
  ["feed=best", "“feed” must be one of: popular, recent, following"],
  ["cursor=a&cursor=b", "“cursor” must be text"],
])("the query %s is refused with its cause", async (query, message) => {
  const response = await fetch(`${site.url}/api/shots?${query}`);
  expect([response.status, (await response.json()).error.message]).toEqual([422, message]);
});

test("a body's refusal names every field at fault", async () => {
  const { error } = await site.visitor.request("verifyEmailCode", {
    body: { code: 123456, wantsCookie: "yes" },
  });
  expect(error.fields).toEqual({
    email: "“email” is required",
    code: "“code” must be text",
    wantsCookie: "“wantsCookie” must be true or false",
  });
});

test.each(["", "all"])("the filter “%s” means all", async (filter) => {
  const member = await site.member();
  const shot = await addShot(site, member);
  const query = { feed: "recent", category: filter, window: filter, cursor: "", limit: "" };
  expect(await listIds(member, "listFeed", { query })).toContain(shot.id);
  expect(await listIds(member, "listUserShots", about(member, { query }))).toEqual([shot.id]);
});

test("null stands for an optional field that is left out, but not for a required one", async () => {
  const member = await site.member();
  const bucket = await member.call("createBucket", { body: { name: "Logos", description: null } });
  expect(bucket.description).toBe("");
  const { error } = await member.request("setFeatured", { body: { shotIds: null } });
  expect(error.message).toBe("“shotIds” must be a list");
});

test("null in an edit empties the field, or is refused where it can't be empty", async () => {
  const member = await site.member();
  const shot = await addShot(site, member, { description: "Old", tags: ["old"], altText: "Kept" });
  const edit = (body) => member.request("updateShot", about(shot, { body }));
  const { body } = await edit({ description: null, tags: null });
  expect(body).toMatchObject({ description: "", tags: [], altText: "Kept" });
  expect((await edit({ title: null })).error.message).toBe("“title” must be text");
});

test("a member's writes are limited, and their reads and other people's writes are not", async () => {
  const [busy, calm] = [await site.member(), await site.member()];
  const write = (member) => member.request("updateMe", { body: {} });
  const outcomes = await Promise.all(Array.from({ length: 4 }, () => write(busy)));
  expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429]);

  const { error, headers } = await write(busy);
  expect(error.message).toBe("The limit is 4 changes a minute. Try again in 1 minute");
  expect(headers.get("retry-after")).toMatch(/^\d\d?$/);
  expect([(await busy.request("getMe")).status, (await write(calm)).status]).toEqual([200, 200]);
});

describe("on https", () => {
  test("pages get security headers that leave the sign-in popup its opener", async () => {
    const { headers } = await fetch(`${site.url}/auth/return`);
    expect(headers.get("content-security-policy")).toMatch(
      /default-src 'self'.*frame-ancestors 'none'/,
    );
    expect(headers.get("content-security-policy")).not.toMatch(/script-src[^;]*unsafe/);
    expect(headers.get("strict-transport-security")).toMatch(/max-age/);
    expect(headers.get("cross-origin-opener-policy")).toBeNull();
    expect(headers.get("x-powered-by")).toBeNull();
  });

  test("the refresh cookie is Secure", async () => {
    const { refreshToken } = await site.account();
    const input = { body: {}, headers: { cookie: `tackwall_refresh=${refreshToken}` } };
    expect(
      (await site.visitor.request("refreshTokens", input)).headers.get("set-cookie"),
    ).toContain("; Secure");
  });
});

describe("the log", () => {
  const lineOf = async ({ headers }) => {
    const find = () => lines.find(({ requestId }) => requestId === headers.get("x-request-id"));
    await expect.poll(find).toBeDefined();
    return find();
  };

  test("has a line for each request, under the id in its reply", async () => {
    const outcome = await site.visitor.request("getShot", { params: { id: "abc" } });
    expect(await lineOf(outcome)).toMatchObject({
      level: "info",
      method: "GET",
      route: "/api/shots/:id",
      status: 404,
    });
  });

  test("holds no token, code or address, even in errors", async () => {
    const { email, accessToken, refreshToken } = await site.member();
    await site.visitor.call("refreshTokens", { body: { refreshToken } });
    await site.visitor.request("startEmailSignIn", { rawBody: `{"email":${email}` });
    await site.visitor.call("search", { query: { q: email } });
    await fetch(`${site.url}/api/auth/relay/google/callback?state=a&code=provider-code`);
    await fetch(`${site.url}/${email}`);
    const logFailure = (err) =>
      site.context.log.error({ err: new Error("Wrapped", { cause: err }) }, "Failed");
    await site.context.models.User.create({ email }).catch(logFailure);
    await site.context.db.query("SELECT $1::integer", [email]).catch(logFailure);
    site.mailbox.refuseWith(451);
    const failed = await lineOf(
      await site.visitor.request("startEmailSignIn", { body: { email: uniqueEmail() } }),
    );
    site.mailbox.refuseWith();

    expect(failed).toMatchObject({
      level: "error",
      status: 503,
      err: { message: expect.stringContaining("451") },
    });
    const written = JSON.stringify(lines.map(({ time, ...line }) => line));
    expect(written).toContain("[address]");
    for (const secret of [
      "studio.example",
      site.mailbox.codeFor(email),
      accessToken,
      refreshToken,
      "provider-code",
    ]) {
      expect(written).not.toContain(secret);
    }
  });
});

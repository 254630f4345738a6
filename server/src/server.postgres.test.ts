import { describe, expect, onTestFinished, test } from "vitest";
import { startPostgres } from "#dev/postgres";
import { createClient } from "#test/support/client";
import { changeStanding } from "#test/support/community";
import { uniqueEmail } from "#test/support/people";
import { createPostgresDatabase, startTestSite, startTwin } from "#test/support/site";
import { MIGRATIONS } from "./db/migrations/list";
import { createLog } from "./log";

const closingLater = async (starting) => {
  const site = await starting;
  onTestFinished(site.close);
  return site;
};

const startPair = async (env) => {
  const first = await closingLater(startTestSite({ env }));
  return [first, await closingLater(startTwin(first, env))];
};

const askForCode = async (site, forwardedFor, email = uniqueEmail()) => {
  const headers = { "x-forwarded-for": forwardedFor };
  return (await site.visitor.request("startEmailSignIn", { body: { email }, headers })).status;
};

test("servers that start together migrate once", async () => {
  const databaseUrl = await createPostgresDatabase({ isEmpty: true });
  const migrated = [];
  const log = createLog("info", {
    write: (line) => migrated.push(...(JSON.parse(line).migrations ?? [])),
  });
  const sites = await Promise.all(
    [1, 2, 3].map(() => closingLater(startTestSite({ databaseUrl, log }))),
  );

  expect(migrated).toEqual(MIGRATIONS.map(({ name }) => name));
  for (const site of sites) expect(await site.member()).toHaveProperty("username");
});

test("a new username, a sign-out, a suspension and a deletion hold on another server's next request", async () => {
  const [here, there] = await startPair();
  const statusThere = async ({ accessToken }) =>
    (await createClient(there.url, accessToken).request("listBlocks")).status;

  const account = await here.account();
  expect(await statusThere(account)).toBe(403);
  await account.call("claimUsername", { body: { username: "ines" } });
  expect(await statusThere(account)).toBe(200);

  for (const end of [
    ({ refreshToken }) => here.visitor.call("signOut", { body: { refreshToken } }),
    (member) => changeStanding(here, member, "suspended"),
    (member) => member.call("deleteMe", { body: { confirm: member.username } }),
  ]) {
    const member = await here.member();
    expect(await statusThere(member)).toBe(200);
    await end(member);
    expect(await statusThere(member)).toBe(401);
  }
});

describe("limits hold across servers", () => {
  test("with no proxy trusted, whatever address a client claims", async () => {
    const [here, there] = await startPair({ LIMIT_CODES_PER_CLIENT_PER_HOUR: "2" });
    expect(await askForCode(here, "203.0.113.1")).toBe(204);
    expect(await askForCode(there, "203.0.113.2")).toBe(204);
    expect(await askForCode(here, "203.0.113.3")).toBe(429);
  });

  test.each(["1", "loopback"])("for each client behind TRUST_PROXY=%s", async (TRUST_PROXY) => {
    const [here, there] = await startPair({ TRUST_PROXY, LIMIT_CODES_PER_CLIENT_PER_HOUR: "1" });
    expect(await askForCode(here, "203.0.113.1")).toBe(204);
    expect(await askForCode(there, "198.51.100.9, 203.0.113.1")).toBe(429);
    expect(await askForCode(there, "::ffff:203.0.113.1")).toBe(429);
    expect(await askForCode(there, "203.0.113.1:50211")).toBe(429);
    expect(await askForCode(there, "203.0.113.2")).toBe(204);

    expect(await askForCode(here, "2001:db8:0:1::1")).toBe(204);
    expect(await askForCode(there, "2001:db8:0:1::2")).toBe(429);
    expect(await askForCode(there, "[2001:db8:0:1::3]:50211")).toBe(429);
    expect(await askForCode(there, "2001:db8:0:2::1")).toBe(204);
  });
});

test("a database outage is a 503 that signs nobody out, and the server recovers by itself", async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const site = await closingLater(
    startTestSite({ databaseUrl: postgres.url, env: { LOG_LEVEL: "silent" } }),
  );
  const member = await site.member();
  const { refreshToken, email } = member;
  const statuses = async () => {
    const outcomes = await Promise.all([
      member.request("getHealth"),
      member.request("getMe"),
      member.request("updateMe", { body: {} }),
      member.request("refreshTokens", { body: { refreshToken } }),
      member.request("startEmailSignIn", { body: { email } }),
    ]);
    return outcomes.map(({ status }) => status);
  };
  expect(await statuses()).toEqual([200, 200, 200, 200, 204]);

  await postgres.halt();
  expect(await statuses()).toEqual([503, 503, 503, 503, 503]);
  await postgres.resume();
  expect(await statuses()).toEqual([200, 200, 200, 200, 204]);
  const { hearingSince } = site.context.db;
  await expect.poll(() => performance.now() - hearingSince()).toBeGreaterThan(0);
});

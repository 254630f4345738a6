import { decodeJwt, UnsecuredJWT } from "jose";
import { afterEach, describe, expect, test, vi } from "vitest";
import { createClient } from "#test/support/client";
import { uniqueEmail } from "#test/support/people";
import { useTestSite } from "#test/support/site";
import { forgetExpiredJob } from "./jobs";

const site = useTestSite({ env: { LOG_LEVEL: "silent" } });

const start = (email) => site.visitor.request("startEmailSignIn", { body: { email } });
const verify = (body) => site.visitor.request("verifyEmailCode", { body });
const refresh = (refreshToken) => site.visitor.request("refreshTokens", { body: { refreshToken } });
const statusWith = async (token, name = "getMe") =>
  (await createClient(site.url, token).request(name)).status;
const anotherThan = (code) => (code === "000000" ? "000001" : "000000");
const skipMinutes = (minutes) => vi.setSystemTime(Date.now() + minutes * 60_000);

const mailedCode = async (email = uniqueEmail()) => {
  await start(email);
  return { email, code: site.mailbox.codeFor(email) };
};

afterEach(() => {
  vi.useRealTimers();
  site.mailbox.refuseWith();
});

describe("codes", () => {
  test("the mail holds six unbroken digits, which sign in once", async () => {
    const proof = await mailedCode();
    const [mail] = site.mailbox.list(proof.email);
    expect(mail.text.match(/\d{6}/g)).toEqual([proof.code]);
    expect(mail.html).toContain(proof.code);

    const outcomes = await Promise.all([verify(proof), verify(proof), verify(proof)]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
    expect(outcomes.find(({ error }) => !error).body.user).toMatchObject({
      email: proof.email,
      username: null,
      displayName: "",
      acceptsEnquiries: true,
    });
  });

  test("an address and a code work however they are typed", async () => {
    const { id } = await site.account("ana.o'neil+work@studio.example");
    await start("  Ana.O'Neil+Work@Studio.Example\n");
    const code = site.mailbox.codeFor("ana.o'neil+work@studio.example").replace(/^.../, " $& ");
    expect((await verify({ email: "ANA.O'NEIL+WORK＠studio.example", code })).body.user.id).toBe(
      id,
    );
  });

  test("an address full of SQL's own signs stays text", async () => {
    const proof = await mailedCode("$1'--$$?%_$a@studio.example");
    await verify({ ...proof, code: anotherThan(proof.code) });
    expect(await site.context.models.SignInCode.findByPk(proof.email)).toMatchObject({ tries: 1 });
    expect((await verify(proof)).body.user.email).toBe(proof.email);
    expect((await verify(proof)).status).toBe(422);
  });

  test("the database holds no code", async () => {
    const { email, code } = await mailedCode();
    expect((await site.context.models.SignInCode.findByPk(email)).codeHash).not.toContain(code);
  });

  test("a code is good only for its own address", async () => {
    const { code } = await mailedCode();
    expect((await verify({ email: uniqueEmail(), code })).status).toBe(422);
  });

  test("a code lasts ten minutes", async () => {
    const [early, late] = [await mailedCode(), await mailedCode()];
    skipMinutes(9);
    expect((await verify(early)).status).toBe(200);
    skipMinutes(1);
    expect((await verify(late)).error.fields.code).toMatch(/expired/);
  });

  test("the fifth try may still be right, and racing guesses get no more", async () => {
    const guess = ({ email, code }, times) =>
      Promise.all(Array.from({ length: times }, () => verify({ email, code: anotherThan(code) })));
    const [lucky, unlucky] = [await mailedCode(), await mailedCode()];
    await guess(lucky, 4);
    expect((await verify(lucky)).status).toBe(200);

    const refusals = await guess(unlucky, 12);
    expect(refusals.filter(({ error }) => /isn't right/.test(error.message))).toHaveLength(5);
    expect((await verify(unlucky)).error.message).toMatch(/limit is 5 tries/);
    expect((await verify(await mailedCode(unlucky.email))).status).toBe(200);
  });

  test("an address gets five codes an hour", async () => {
    const email = uniqueEmail();
    const outcomes = await Promise.all(Array.from({ length: 7 }, () => start(email)));
    const refused = outcomes.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(2);
    expect(site.mailbox.list(email)).toHaveLength(5);
    expect(refused[0].error.message).toMatch(/limit is 5 sign-in codes an hour/);
    expect(Number(refused[0].headers.get("retry-after"))).toBeGreaterThan(3000);
    skipMinutes(61);
    expect((await start(email)).status).toBe(204);
  });

  test("a code that is refused to an address costs its network nothing", async () => {
    const spent = () =>
      site.context.db.query("SELECT points FROM rate_limits WHERE key LIKE 'codesPerClient%'");
    const { email } = await mailedCode();
    const [{ points }] = await spent();
    await Promise.all(Array.from({ length: 6 }, () => start(email)));
    expect(await spent()).toEqual([{ points: points + 4 }]);
  });

  test("a mail outage is a 503 that uses up no codes", async () => {
    const email = uniqueEmail();
    site.mailbox.refuseWith(451);
    for (let tries = 0; tries < 6; tries++) expect((await start(email)).status).toBe(503);
    site.mailbox.refuseWith();
    expect((await verify(await mailedCode(email))).status).toBe(200);
  });

  test.each([451, 550])(
    "a resend that fails with %i leaves the last code good",
    async (refusal) => {
      const proof = await mailedCode();
      site.mailbox.refuseWith(refusal);
      expect((await start(proof.email)).error).toBeDefined();
      expect((await verify(proof)).status).toBe(200);
    },
  );

  test("an address that the mail server refuses is named as the cause", async () => {
    site.mailbox.refuseWith(550);
    expect((await start(uniqueEmail())).error.fields.email).toMatch(/can't be delivered/);
  });

  test.each(["a@x.example,b@x.example", "a@x.example\r\nBcc: b@x.example", "ana", ""])(
    "%j is not an address",
    async (email) => expect((await start(email)).error.fields).toHaveProperty("email"),
  );
});

describe("access tokens", () => {
  test("one lasts 15 minutes, also once it is cached", async () => {
    const { accessToken } = await site.account();
    skipMinutes(14);
    expect(await statusWith(accessToken)).toBe(200);
    skipMinutes(1);
    expect(await statusWith(accessToken)).toBe(401);
  });

  test("one that this site didn't sign is refused, except where tokens are ignored", async () => {
    const { accessToken, refreshToken } = await site.account();
    const unsigned = new UnsecuredJWT(decodeJwt(accessToken)).encode();
    for (const token of [unsigned, accessToken.slice(0, -4), refreshToken, "a b"]) {
      expect(await statusWith(token)).toBe(401);
      expect(await statusWith(token, "listFeed")).toBe(401);
      expect(await statusWith(token, "getSite")).toBe(200);
    }
  });
});

describe("refresh tokens", () => {
  test("a lost reply or a racing tab gets the same successor", async () => {
    const { refreshToken } = await site.account();
    const [first, second] = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
    expect(first.body.refreshToken).not.toBe(refreshToken);
    expect(second.body.refreshToken).toBe(first.body.refreshToken);
    expect(await statusWith(second.body.accessToken)).toBe(200);
  });

  test("an older one ends that session, and no other", async () => {
    const phone = await site.account();
    const laptop = await site.account(phone.email);
    const { body: child } = await refresh(phone.refreshToken);
    const { body: grandchild } = await refresh(child.refreshToken);

    expect((await refresh(phone.refreshToken)).status).toBe(401);
    expect((await refresh(grandchild.refreshToken)).status).toBe(401);
    expect(await statusWith(grandchild.accessToken)).toBe(401);
    expect((await refresh(laptop.refreshToken)).status).toBe(200);
  });

  test("an altered one is refused, and ends nothing", async () => {
    const { refreshToken } = await site.account();
    for (const token of [refreshToken.replace(".0.", ".1."), `${refreshToken}x`, "é.\0.", ""]) {
      expect((await refresh(token)).status).toBe(401);
    }
    expect((await refresh(refreshToken)).status).toBe(200);
  });

  test("one lasts 60 days from its last use, and is then forgotten", async () => {
    const { Session } = site.context.models;
    const [used, idle, gone] = [await site.account(), await site.account(), await site.account()];
    skipMinutes(24 * 60);
    await refresh(used.refreshToken);
    const { expiresAt } = await Session.findOne({ where: { userId: used.id } });
    expect(expiresAt.getTime() - Date.now()).toBe(60 * 86_400_000);

    await Session.update({ expiresAt: new Date(0) }, { where: { userId: [idle.id, gone.id] } });
    expect((await refresh(idle.refreshToken)).status).toBe(401);
    await forgetExpiredJob.run(site.context, {});
    const left = await Session.findAll({ where: { userId: [used.id, gone.id] } });
    expect(left.map(({ userId }) => userId)).toEqual([used.id]);
  });

  test("signing out ends both tokens, and can be repeated", async () => {
    const { accessToken, refreshToken } = await site.account();
    expect(await statusWith(accessToken)).toBe(200);
    await site.visitor.call("signOut", { body: { refreshToken } });
    await site.visitor.call("signOut", { body: { refreshToken } });
    expect((await refresh(refreshToken)).status).toBe(401);
    expect(await statusWith(accessToken)).toBe(401);
  });

  test("on the web it travels only as an HttpOnly cookie", async () => {
    const cookieOf = ({ headers }) => ({
      cookie: `a=b; ${headers.get("set-cookie").split(";")[0]}`,
    });
    const signedIn = await verify({ ...(await mailedCode()), wantsCookie: true });
    expect(signedIn.body).not.toHaveProperty("refreshToken");
    expect(signedIn.headers.get("set-cookie")).toMatch(
      /Max-Age=5184000; Path=\/api\/auth;.* HttpOnly; SameSite=Strict$/,
    );

    const refreshed = await site.visitor.request("refreshTokens", {
      body: {},
      headers: cookieOf(signedIn),
    });
    expect(Object.keys(refreshed.body)).toEqual(["accessToken"]);

    const withCookie = { body: {}, headers: cookieOf(refreshed) };
    const signedOut = await site.visitor.request("signOut", withCookie);
    expect(signedOut.headers.get("set-cookie")).toMatch(
      /^tackwall_refresh=; Path=\/api\/auth; Expires=Thu, 01 Jan 1970/,
    );
    expect((await site.visitor.request("refreshTokens", withCookie)).status).toBe(401);
  });
});

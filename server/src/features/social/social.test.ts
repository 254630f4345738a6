import { PROVIDERS } from "@tackwall/contract/vocabulary";
import { describe, expect, test } from "vitest";
import { createClient } from "#test/support/client";
import { changeStanding } from "#test/support/community";
import { uniqueEmail } from "#test/support/people";
import { useTestSite } from "#test/support/site";
import { providerFinder } from "./providers/clients";
import { signInWithProvider } from "./service";

// From RFC 7636.
const VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
const CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";
const RETURN = "tackwall://auth/return";
const APP_STATE = "a b&c=d+e";

const site = useTestSite();

const visit = (url, form) =>
  fetch(url, {
    redirect: "manual",
    ...(form && { method: "POST", body: new URLSearchParams(form) }),
  });
const locationOf = (response) => new URL(response.headers.get("location"));
const paramsOf = (response) => Object.fromEntries(locationOf(response).searchParams);

const openRelay = (provider, changes) => {
  const query = {
    state: APP_STATE,
    redirect_uri: RETURN,
    code_challenge: CHALLENGE,
    code_challenge_method: "S256",
    ...changes,
  };
  return visit(`${site.url}/api/auth/relay/${provider}?${new URLSearchParams(query)}`);
};

/** Fills in the provider's page, and gives what it sends to the callback. */
const consent = async (provider, person) => {
  const page = locationOf(await openRelay(provider));
  expect((await visit(page)).status).toBe(200);
  const answer = await visit(page, {
    email: uniqueEmail(),
    name: "Ines Marea",
    verified: "on",
    ...person,
  });
  if (provider !== "apple") return paramsOf(answer);
  const inputs = (await answer.text()).matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g);
  return Object.fromEntries(
    [...inputs].map(([, name, value]) => [name, value.replaceAll("&quot;", '"')]),
  );
};

const callBack = (provider, answer) => {
  const url = `${site.url}/api/auth/relay/${provider}/callback`;
  return provider === "apple" ? visit(url, answer) : visit(`${url}?${new URLSearchParams(answer)}`);
};

const proofFrom = async (provider, answer) => {
  const { code } = paramsOf(await callBack(provider, answer));
  return { provider, code, redirectUri: RETURN, codeVerifier: VERIFIER };
};

const finish = (body) => site.visitor.request("signInWithProvider", { body });
const signInAs = async (provider, person) =>
  finish(await proofFrom(provider, await consent(provider, person)));

const confirmByCode = async (email, linkTicket) => {
  await site.visitor.call("startEmailSignIn", { body: { email } });
  return site.visitor.request("verifyEmailCode", {
    body: { email, code: site.mailbox.codeFor(email), linkTicket },
  });
};

describe.each(PROVIDERS)("%s", (provider) => {
  test("makes an account with the provider's name, and finds it again", async () => {
    const email = uniqueEmail();
    const { user } = (await signInAs(provider, { email: email.toUpperCase() })).body;
    expect(user).toMatchObject({ email, displayName: "Ines Marea", username: null });
    expect((await signInAs(provider, { email, name: "Renamed" })).body.user).toEqual(user);
  });

  test("joins the account that has its proven address, unless that is suspended", async () => {
    const member = await site.member();
    const { email, id, username } = member;
    expect((await signInAs(provider, { email })).body.user).toMatchObject({
      id,
      displayName: username,
    });
    await changeStanding(site, member, "suspended");
    expect((await signInAs(provider, { email })).error.code).toBe("suspended");
  });

  test("a cancel returns to the app with its state", async () => {
    const response = await callBack(provider, await consent(provider, { cancel: "yes" }));
    expect(response.status).toBe(303);
    expect(locationOf(response).href.split("?")[0]).toBe(RETURN);
    expect(paramsOf(response)).toEqual({ error: "access_denied", state: APP_STATE });
  });

  test("a code works once, and only for the app that asked for it", async () => {
    const proof = await proofFrom(provider, await consent(provider));
    for (const change of [
      { codeVerifier: VERIFIER.toLowerCase() },
      { redirectUri: `${site.url}/auth/return` },
      { provider: PROVIDERS.find((other) => other !== provider) },
    ]) {
      expect((await finish({ ...proof, ...change })).status).toBe(422);
    }
    const outcomes = await Promise.all([finish(proof), finish(proof)]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test("a code bound to another sign-in's record is refused", async () => {
    const { code } = await consent(provider);
    const otherVerifier = "abc";
    const otherChallenge = "ungWv48Bz-pBQUDeXa4iI7ADYaOWF3qctBD_YfIAFa0";
    const { state } = paramsOf(await openRelay(provider, { code_challenge: otherChallenge }));
    const proof = await proofFrom(provider, { code, state });
    expect((await finish({ ...proof, codeVerifier: otherVerifier })).status).toBe(422);
    expect(await site.context.models.Relay.findByPk(state)).toBeNull();
  });

  test("wrong credentials are our failure, not the person's", async () => {
    const { settings } = site.context;
    const providers = {
      [provider]: { ...settings.providers[provider], clientSecret: "wrong", keyId: "wrong" },
    };
    const client = providerFinder({ ...settings, providers })(provider);
    const proof = await proofFrom(provider, await consent(provider));
    await expect(signInWithProvider(site.context, client, proof)).rejects.toMatchObject({
      status: 503,
      cause: { message: expect.stringMatching(/invalid_client|incorrect_client_credentials/) },
    });
  });
});

test.each(["google", "apple"])(
  "an address that %s doesn't vouch for needs a code, once",
  async (provider) => {
    const { id, email } = await site.member();
    const { error } = await signInAs(provider, { email, verified: "" });
    expect(error).toMatchObject({ code: "email_code_required", link: { email } });

    expect((await confirmByCode(email, error.link.ticket)).body.user.id).toBe(id);
    expect((await signInAs(provider, { email, verified: "" })).body.user.id).toBe(id);
    expect((await confirmByCode(uniqueEmail(), error.link.ticket)).error.fields).toHaveProperty(
      "linkTicket",
    );
  },
);

test("GitHub's refusal of an unverified address is explained", async () => {
  expect((await signInAs("github", { verified: "" })).error.message).toMatch(
    /Verify your e-mail address on GitHub/,
  );
});

test.each([
  ["ines@studio.example", ""],
  ["👩‍🎨".repeat(60), "👩‍🎨".repeat(50)],
])("the provider's name %s is made fit to show", async (name, displayName) => {
  expect((await signInAs("github", { name })).body.user).toMatchObject({ displayName });
});

test("the web gets its refresh token as a cookie", async () => {
  const proof = await proofFrom("github", await consent("github"));
  const { body, headers } = await finish({ ...proof, wantsCookie: true });
  expect(body).not.toHaveProperty("refreshToken");
  expect(headers.get("set-cookie")).toMatch(/HttpOnly/);
});

test("Apple's scope is sent with %20", async () => {
  expect(locationOf(await openRelay("apple")).search).toContain("scope=name%20email");
});

test("deleting an account revokes Apple's token, which is stored encrypted", async () => {
  const email = uniqueEmail();
  const { accessToken, user } = (await signInAs("apple", { email })).body;
  const { sealedToken } = await site.context.models.Identity.findOne({
    where: { userId: user.id },
  });
  expect(sealedToken.split(".")).toHaveLength(5);
  expect(await consent("apple", { email })).not.toHaveProperty("user");

  await createClient(site.url, accessToken).call("deleteMe", { body: { confirm: email } });
  // Apple treats the next consent after a revocation as a first one.
  await expect.poll(() => consent("apple", { email })).toHaveProperty("user");
  expect((await signInAs("apple", { email })).body.user.id).not.toBe(user.id);
});

describe("the relay", () => {
  test.each([
    { redirect_uri: "https://elsewhere.example/auth/return" },
    { redirect_uri: `${RETURN}/more` },
    { code_challenge_method: "plain" },
    { code_challenge: "" },
    { state: "\0" },
  ])("refuses %j with a page, and redirects nowhere", async (change) => {
    const response = await openRelay("google", change);
    expect([response.status, response.headers.get("location")]).toEqual([422, null]);
    expect(await response.text()).toContain("Couldn't sign you in");
  });

  test("takes one callback, from the provider that was asked", async () => {
    const answer = await consent("github");
    expect((await callBack("github", { ...answer, state: "unknown" })).status).toBe(422);
    expect((await callBack("google", answer)).status).toBe(422);
    expect(
      (await callBack("github", { ...answer, iss: "https://accounts.google.com" })).status,
    ).toBe(400);
    expect((await callBack("github", answer)).status).toBe(303);
    expect((await callBack("github", answer)).status).toBe(422);
  });

  test("lets an unfinished sign-in expire", async () => {
    const answer = await consent("github");
    await site.context.models.Relay.update(
      { expiresAt: new Date(0) },
      { where: { state: answer.state } },
    );
    expect((await finish(await proofFrom("github", answer))).error.message).toMatch(/expired/);
  });
});

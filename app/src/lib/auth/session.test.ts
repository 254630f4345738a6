import { screen, waitFor } from "@testing-library/react-native";
import { findControl, launchApp, press, type } from "@/testing/app";
import { exchange, SITE } from "@/testing/http";
import { phone, requestsTo } from "@/testing/phone";
import { killApp } from "@/testing/process";
import { callApi, codeFor, newMember, storeSession, uniqueName } from "@/testing/site";

const REFRESH = /^POST \/api\/auth\/refresh/;

const storedTokens = () => JSON.parse(phone.keychain.get("tackwall.tokens"));

const signInByCode = async (email) => {
  await type("E-mail", email);
  await press("E-mail me a code");
  await screen.findByLabelText("Code");
  await type("Code", await codeFor(email));
  await press("Sign in");
};

/** Goes through the relay and the local provider's form as a browser would. */
const consentWith = (form) => async (page) => {
  let url = page;
  while (url.startsWith(SITE)) {
    const headers = { "content-type": "application/x-www-form-urlencoded" };
    url =
      (await exchange(url)).headers.location ??
      (await exchange(url, { method: "POST", headers, body: form })).headers.location;
  }
  return url;
};

test("tokens live only in the secure store, last through a restart and go at sign-out", async () => {
  const username = uniqueName();
  await launchApp();
  await press("Profile");
  await signInByCode(`${username}@studio.example`);
  await type("Username", username);
  await press("Continue");
  await findControl("Edit profile");

  const { accessToken, refreshToken } = storedTokens();
  await launchApp();
  await press("Profile");
  await press("Settings");
  const stored = [...phone.storage.values()].join();
  expect([accessToken, refreshToken].filter((token) => stored.includes(token))).toEqual([]);

  await press("Sign out");
  await findControl("Popular");
  expect(phone.keychain.size).toBe(0);
  await waitFor(() => expect(requestsTo(/sign-out/)).toHaveLength(1));
  await expect(callApi("POST /auth/refresh", undefined, { refreshToken })).rejects.toThrow("401");
});

test("a provider's return link ends Sign-in where it began, and a cancel changes nothing", async () => {
  const ana = await newMember();
  await launchApp();
  await press("Activity");

  phone.browse.mockImplementation(consentWith("cancel=yes"));
  await press("Continue with Google");
  await waitFor(() => expect(phone.browse).toHaveBeenCalled());
  await findControl("Continue with Google");
  expect(screen.queryByRole("alert")).toBeNull();

  phone.browse.mockImplementation(consentWith(`email=${ana.email}&verified=on`));
  await press("Continue with GitHub");
  expect(await screen.findByText("Nothing yet — upload a shot to get noticed")).toBeVisible();
  expect(await phone.browse.mock.results[1].value).toMatch(/^tackwall:\/\/auth\/return\?/);
  expect(await callApi("GET /me", storedTokens())).toMatchObject({ id: ana.id });
});

test("an outage signs nobody out, and requests that meet a 401 together share one refresh", async () => {
  const ana = await newMember();
  storeSession({ ...ana, accessToken: "lapsed" });
  phone.mishap = (line) => REFRESH.test(line) && 503;
  await launchApp("tackwall://me");
  for (const outage of [429, "unreachable"]) {
    await findControl("Retry");
    Object.assign(phone, { requests: [], mishap: (line) => REFRESH.test(line) && outage });
    await press("Retry");
    await waitFor(() => expect(requestsTo(REFRESH)).not.toEqual([]));
  }
  await findControl("Retry");
  expect(storedTokens().refreshToken).toBe(ana.refreshToken);

  await killApp();
  Object.assign(phone, { requests: [], mishap: () => false });
  await launchApp("tackwall://me");
  await findControl("Edit profile");
  const refused = () =>
    phone.requests.filter(({ headers }) => headers.authorization === "Bearer lapsed");
  await waitFor(() => expect(refused().length).toBeGreaterThan(1));
  expect(requestsTo(REFRESH)).toHaveLength(1);
  expect(storedTokens().refreshToken).not.toBe(ana.refreshToken);
});

test("a session whose tokens can't be read returns to its screen after Sign-in", async () => {
  const ana = await newMember();
  storeSession(ana);
  phone.isKeystoreBroken = true;
  await launchApp("tackwall://me/enquiries");
  expect(await screen.findByText(/Your session has expired/)).toBeVisible();
  await signInByCode(ana.email);
  expect(await screen.findByText("No enquiries yet")).toBeVisible();
});

test("tokens that outlive a reinstall sign nobody in", async () => {
  storeSession(await newMember());
  phone.storage.clear();
  await launchApp();
  await waitFor(() => expect(requestsTo(/feed=popular/)).not.toEqual([]));
  await press("Profile");
  expect(await screen.findByText("Pin up your work")).toBeVisible();
  expect(phone.requests.filter(({ headers, body }) => headers.authorization || body)).toEqual([]);
});

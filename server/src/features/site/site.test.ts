import { expect, test } from "vitest";
import { useTestSite } from "#test/support/site";

const site = useTestSite({
  env: { GITHUB_CLIENT_ID: "", GITHUB_CLIENT_SECRET: "", LIMIT_VIDEO_SIDE: "1920" },
});

test("health answers 200", async () => {
  expect(await site.visitor.call("getHealth")).toEqual({ status: "ok" });
});

test("the site tells its limits, and only the providers that have settings", async () => {
  expect(await site.visitor.call("getSite")).toEqual({
    providers: ["google", "apple"],
    limits: { imagePixels: 100_000_000, gifPixels: 2_000_000_000, videoSide: 1920 },
  });
});

test("a provider without settings can't be used", async () => {
  const body = { provider: "github", code: "a", redirectUri: "b", codeVerifier: "c" };
  expect((await site.visitor.request("signInWithProvider", { body })).status).toBe(404);
  expect((await fetch(`${site.url}/api/auth/relay/github`)).status).toBe(404);
});

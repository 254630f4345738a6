import { relayPath } from "@tackwall/contract/links";
import { expect, test } from "vitest";
import { useTestSite } from "#test/support/site";
import { presentAndroidLinks, presentAppleLinks } from "./presenter";

const FINGERPRINT = Array(32).fill("AB").join(":");
const site = useTestSite({
  env: { APPLE_TEAM_ID: "TEAM123456", ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase() },
});

const read = async (name) => {
  const response = await fetch(`${site.url}/.well-known/${name}`, { redirect: "error" });
  expect(response.headers.get("content-type")).toContain("application/json");
  return response.json();
};

test("iOS opens shots and profiles in the app, and leaves sign-in, files and legal pages alone", async () => {
  const [{ appIDs, components }] = (await read("apple-app-site-association")).applinks.details;
  const opensApp = (path) =>
    !components.find((component) =>
      path.match(`^${component["/"].replaceAll(".", "\\.").replaceAll("*", ".*")}$`),
    ).exclude;
  const forApp = ["/marea", "/shots/abc-low-tide"];
  const forBrowser = [relayPath("apple"), "/auth/return", "/legal/terms", "/media/a/b.png"];
  expect(appIDs).toEqual(["TEAM123456.app.tackwall"]);
  expect([...forApp, ...forBrowser].filter(opensApp)).toEqual(forApp);
});

test("Android's file names the app and its certificate", async () => {
  expect(await read("assetlinks.json")).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "app.tackwall",
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test("without their settings the files name no app", () => {
  expect(presentAppleLinks({ androidFingerprints: [] })).toEqual({ applinks: { details: [] } });
  expect(presentAndroidLinks({ androidFingerprints: [] })).toEqual([]);
});

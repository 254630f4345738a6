import { APP_ID, APP_SCHEME, legalPath, relayPath } from "@tackwall/contract/links";
import { PALETTES } from "@tackwall/contract/palette";
import { version } from "./package.json";

const configWith = (settings) => {
  const env = jest.replaceProperty(process, "env", settings);
  jest.resetModules();
  const config = require("./app.config").default;
  env.restore();
  return config;
};

test("the app's identity and colours agree with the contract", () => {
  const config = configWith({});
  expect(config).toMatchObject({
    version,
    scheme: APP_SCHEME,
    ios: { bundleIdentifier: APP_ID },
    android: { package: APP_ID },
  });
  expect(config.plugins.find(([name]) => name === "expo-splash-screen")[1]).toMatchObject({
    backgroundColor: PALETTES.light.page,
    dark: { backgroundColor: PALETTES.dark.page },
  });
});

test("build settings reach both stores' builds", () => {
  expect(configWith({ BUILD_NUMBER: "42", BUGSNAG_API_KEY: "key" })).toMatchObject({
    ios: { buildNumber: "42" },
    android: { versionCode: 42 },
    extra: { bugsnag: { apiKey: "key" } },
  });
});

test("the app claims the site's shots and profiles, and on Android nothing deeper", () => {
  const { ios, android } = configWith({ EXPO_PUBLIC_SITE_URL: "https://wall.example/" });
  expect(ios.associatedDomains).toEqual(["applinks:wall.example"]);

  const [{ autoVerify, data }] = android.intentFilters;
  const site = { scheme: "https", host: "wall.example" };
  expect({ autoVerify, data }).toMatchObject({ autoVerify: true, data: [site, site] });

  const isClaimed = (path) =>
    data.some(({ pathPrefix, pathAdvancedPattern }) =>
      pathPrefix ? path.startsWith(pathPrefix) : RegExp(`^${pathAdvancedPattern}$`).test(path),
    );
  const ours = ["/shots/1a-harbour", "/oda", `/${"a_1".padEnd(20, "z")}`];
  const browsers = [relayPath("apple"), legalPath("terms"), "/media/1a/thumb.webp", "/auth/return"];
  expect([...ours, ...browsers].filter(isClaimed)).toEqual(ours);
});

test("a site without https is claimed by neither platform", () => {
  expect(configWith({ EXPO_PUBLIC_SITE_URL: "http://localhost:4000" })).toMatchObject({
    ios: { associatedDomains: [] },
    android: { intentFilters: [] },
  });
});

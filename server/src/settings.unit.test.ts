import { generateKeyPairSync } from "node:crypto";
import { readFileSync } from "node:fs";
import { DEFAULT_LIMITS } from "@tackwall/contract/limits";
import { expect, test } from "vitest";
import { readSettings } from "./settings";

const REQUIRED = {
  SITE_URL: "https://tackwall.example",
  DATABASE_URL: "postgres://tackwall:hunter2@db/tackwall",
  SMTP_URL: "smtp://mail.example:587",
  MAIL_FROM: "hello@tackwall.example",
  AUTH_SECRET: "s".repeat(32),
  MEDIA_DIR: "/srv/media",
};

const APPLE = {
  APPLE_CLIENT_ID: "app.tackwall.web",
  APPLE_TEAM_ID: "ABCDE12345",
  APPLE_KEY_ID: "KEY",
  APPLE_PRIVATE_KEY: generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey.export({
    type: "pkcs8",
    format: "pem",
  }),
};

const read = (changes) => readSettings({ ...REQUIRED, ...changes });

test("every missing setting is named at once", () => {
  expect(() => readSettings({ AUTH_SECRET: " " })).toThrow(`Check these settings:
  SITE_URL is missing
  MAIL_FROM is missing
  DATABASE_URL is missing
  SMTP_URL is missing
  AUTH_SECRET is missing
  MEDIA_DIR or S3_BUCKET is missing`);
});

test("the defaults are safe", () => {
  expect(read()).toMatchObject({
    host: "127.0.0.1",
    trustProxy: 0,
    providers: { google: undefined, apple: undefined, github: undefined },
    extraRedirectUris: [],
    operator: { email: "hello@tackwall.example" },
    limits: DEFAULT_LIMITS,
  });
});

test.each([
  [{ SITE_URL: "HTTPS://Tackwall.example:443/\r" }, { siteUrl: "https://tackwall.example" }],
  [
    { MAIL_FROM: '"Wall, Inc." <a@b.example>' },
    { mailFrom: { name: "Wall, Inc.", address: "a@b.example" } },
  ],
  [{ MAIL_FROM: "tackwall@localhost" }, { mailFrom: { address: "tackwall@localhost" } }],
  [
    { DATABASE_URL: "postgresql://me@/wall?host=/run/postgresql" },
    { databaseUrl: "postgresql://me@/wall?host=/run/postgresql" },
  ],
  [{ TRUST_PROXY: "2" }, { trustProxy: 2 }],
  [{ TRUST_PROXY: "loopback, 192.0.2.0/24" }, { trustProxy: ["loopback", "192.0.2.0/24"] }],
  [{ LIMIT_MAX_PAGE_SIZE: "80" }, { limits: { maxPageSize: 80 } }],
  [
    { MEDIA_DIR: "", S3_BUCKET: "b", S3_ENDPOINT: "https://s3.example" },
    { storage: { kind: "s3", isPathStyle: true } },
  ],
  [
    { ...APPLE, APPLE_PRIVATE_KEY: APPLE.APPLE_PRIVATE_KEY.replaceAll("\n", "\\n") },
    { providers: { apple: { privateKey: APPLE.APPLE_PRIVATE_KEY } } },
  ],
])("settings are read as people write them (%#)", (changes, expected) => {
  expect(read(changes)).toMatchObject(expected);
});

test.each([
  [{ SITE_URL: "tackwall.example" }, "SITE_URL must be a URL"],
  [{ SITE_URL: "https://example.com/tackwall" }, "SITE_URL must have nothing after"],
  [{ DATABASE_URL: "mysql://root:hunter2@db" }, "DATABASE_URL must be a URL"],
  [{ MAIL_FROM: "Tackwall" }, "MAIL_FROM must be an e-mail address"],
  [{ AUTH_SECRET: "hunter2" }, "AUTH_SECRET must be at least 32 characters"],
  [{ PORT: "http" }, "PORT must be a whole number"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY must be the number of proxies"],
  [{ LIMIT_PAGE_SIZE: "0" }, "LIMIT_PAGE_SIZE must be a whole number"],
  [{ S3_BUCKET: "b" }, "MEDIA_DIR can't be set together with S3_BUCKET"],
  [{ S3_BUCKET: "b", S3_ACCESS_KEY_ID: "a" }, "S3_SECRET_ACCESS_KEY is missing"],
  [{ GOOGLE_CLIENT_ID: "a" }, "GOOGLE_CLIENT_SECRET is missing"],
  [{ ...APPLE, APPLE_PRIVATE_KEY: "hunter2" }, "APPLE_PRIVATE_KEY must be the text"],
  [{ ANDROID_CERT_FINGERPRINTS: "AA:BB" }, "ANDROID_CERT_FINGERPRINTS must list"],
])("a wrong setting is named, and its value isn't shown (%#)", (changes, message) => {
  expect(() => read(changes)).toThrow(message);
  expect(() => read(changes)).not.toThrow("hunter2");
});

test("docs/settings.md names every setting", () => {
  const names = new Set();
  const everything = { ...REQUIRED, ...APPLE, MEDIA_DIR: "", S3_BUCKET: "b" };
  const get = (_, name) =>
    names.add(name) && (everything[name] ?? (/_CLIENT_(ID|SECRET)/.test(name) ? "x" : undefined));
  readSettings(new Proxy({}, { get }));
  const page = readFileSync("docs/settings.md", "utf8");
  expect([...names].filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});

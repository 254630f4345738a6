import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { afterAll, expect, test } from "vitest";
import { useTestSite } from "#test/support/site";

const SCRIPT = "/_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js";
const SOURCE = "start();";

// Builds live below .cache, and static file servers tend to refuse paths with a dot-folder.
const webDir = mkdtempSync(join(tmpdir(), ".tackwall-web-"));
for (const [path, content] of Object.entries({
  "/index.html": `<html><head><title>Tackwall</title></head><body><div id="root"></div><script src="${SCRIPT}"></script></body></html>`,
  "/favicon.ico": "icon",
  "/fonts/archivo.woff2": "font",
  [SCRIPT]: SOURCE,
  [`${SCRIPT}.br`]: brotliCompressSync(SOURCE),
  [`${SCRIPT}.gz`]: gzipSync(SOURCE),
})) {
  mkdirSync(dirname(join(webDir, path)), { recursive: true });
  writeFileSync(join(webDir, path), content);
}
afterAll(() => rmSync(webDir, { recursive: true }));

const site = useTestSite({ webDir });

test.each([
  ["gzip, deflate, br", "br"],
  ["gzip", "gzip"],
  ["gzip, br;q=0", "gzip"],
  ["identity", null],
])("a client that accepts %s gets the script as %s", async (accepted, encoding) => {
  const response = await fetch(site.url + SCRIPT, { headers: { "accept-encoding": accepted } });
  expect(response.headers.get("content-encoding")).toBe(encoding);
  expect(response.headers.get("content-type")).toContain("javascript");
  expect(response.headers.get("vary")).toBe("Accept-Encoding");
  expect(await response.text()).toBe(SOURCE);
});

test.each([
  [SCRIPT, "public, max-age=31536000, immutable"],
  ["/fonts/archivo.woff2", "public, max-age=2592000"],
  ["/favicon.ico", "no-cache"],
  ["/settings", "no-cache"],
])("%s is cached as %s", async (path, caching) => {
  expect((await fetch(site.url + path)).headers.get("cache-control")).toBe(caching);
});

test.each(["/", "/search?q=a.b", "/settings/blocked", "/auth/return"])(
  "%s opens the app",
  async (path) => {
    const response = await fetch(site.url + path);
    expect(response.status).toBe(200);
    expect(await response.text()).toContain(SCRIPT);
  },
);

test.each(["/_expo/static/js/web/entry-old.js", "/fonts/gone.woff2", "/api/nothing", "/gone.png"])(
  "%s is missing, not the app",
  async (path) => {
    expect((await fetch(site.url + path)).status).toBe(404);
  },
);

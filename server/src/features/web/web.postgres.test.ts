import pg from "pg";
import { glob } from "tinyglobby";
import { expect, onTestFinished, test } from "vitest";
import { inRepository } from "#scripts/paths";
import { addShot } from "#test/support/community";
import { useTestSite } from "#test/support/site";
import { readPage, SCRIPT, SOURCE, useSmallWebBuild } from "#test/support/web-pages";

const site = useTestSite({ webDir: useSmallWebBuild(), env: { LOG_LEVEL: "silent" } });

test.each([
  ["gzip, deflate, br", "br"],
  ["gzip", "gzip"],
  ["gzip, br;q=0", "gzip"],
  ["identity", null],
])("a client that accepts %s gets the script and the page as %s", async (accepted, encoding) => {
  const headers = { "accept-encoding": accepted };
  const script = await fetch(site.url + SCRIPT, { headers });
  const page = await fetch(site.url, { headers });
  for (const response of [script, page]) {
    expect(response.headers.get("content-encoding")).toBe(encoding);
    expect(response.headers.get("vary")).toBe("Accept-Encoding");
  }
  expect(script.headers.get("content-type")).toContain("javascript");
  expect(await script.text()).toBe(SOURCE);
  expect(await page.text()).toContain(SCRIPT);
});

test.each([
  [SCRIPT, "public, max-age=31536000, immutable"],
  ["/fonts/archivo.woff2", "public, max-age=2592000"],
  ["/favicon.ico", "no-cache"],
  ["/settings", "no-cache"],
  ["/", "no-cache"],
])("%s is cached as %s", async (path, caching) => {
  expect((await fetch(site.url + path)).headers.get("cache-control")).toBe(caching);
});

test("every route of the app opens it", async () => {
  const ana = await site.member();
  const names = {
    username: ana.username,
    shot: (await addShot(site, ana)).id,
    id: (await ana.call("createBucket", { body: { name: "Marks" } })).id,
  };
  const files = await glob("**/[!_+]*.tsx", { cwd: inRepository("app/src/app") });
  expect(files.length).toBeGreaterThan(10);
  for (const file of files) {
    const path = `/${file}`
      .replace(/\/\([^)]*\)|(?:index)?\.tsx$/g, "")
      .replace(/\[(\w+)]/g, (_gap, name) => names[name]);
    const { status, $ } = await readPage(site.url + path);
    expect([path, status, $("script[src]").attr("src")]).toEqual([path, 200, SCRIPT]);
  }
});

test.each(["/_expo/static/js/web/entry-old.js", "/fonts/gone.woff2", "/api/nothing", "/gone.png"])(
  "%s is missing",
  async (path) => {
    expect((await fetch(site.url + path)).status).toBe(404);
  },
);

test("a legal page doesn't start the app", async () => {
  expect((await readPage(`${site.url}/legal/terms`)).$("script[src]")).toHaveLength(0);
});

test("without its database a page is a 503 that still starts the app", async () => {
  const { pathname, href } = new URL(site.context.settings.databaseUrl);
  const name = pathname.slice(1);
  const admin = new pg.Client(new URL("/postgres", href).href);
  await admin.connect();
  onTestFinished(async () => {
    await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await admin.end();
  });
  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await admin.query(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1",
    [name],
  );

  for (const path of ["/?feed=recent", "/marea", "/shots/abc-harbour"]) {
    const { status, headers, $, data } = await readPage(site.url + path);
    expect([status, headers.get("retry-after"), data]).toEqual([503, "2", null]);
    expect($("main").text()).toContain("Tackwall is unavailable right now");
    expect($("script[src]").attr("src")).toBe(SCRIPT);
  }
  for (const path of ["/settings", "/legal/contact"]) {
    expect((await fetch(site.url + path)).status).toBe(200);
  }
});

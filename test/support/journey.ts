import { test as base, type Locator, type Page } from "@playwright/test";
import { FIRST_PAINT_ID } from "@tackwall/contract/first-paint";
import { type LocalServerOptions, startLocalServer } from "#dev/local-server";
import { startPostgres } from "#dev/postgres";
import { createClient } from "./client";
import { signInPage } from "./page-session";
import { signIn, signUp } from "./people";
import type { TestSite } from "./site";

type Fixtures = {
  /** Set with `test.use({ siteOptions: { env } })`. */
  siteOptions: LocalServerOptions;
  /** The real server with the web app, new and empty for each test. */
  site: TestSite;
  /** Signs a page in by e-mail code, without going through the screens. */
  signInAs: (member: { email: string }, otherPage?: Page) => Promise<void>;
};

export const firstPaintOf = (page: Page): Locator => page.locator(`#${FIRST_PAINT_ID}`);

export const test = base.extend<Fixtures, { postgres: Awaited<ReturnType<typeof startPostgres>> }>({
  postgres: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const postgres = await startPostgres();
      await use(postgres);
      await postgres.stop();
    },
    { scope: "worker" },
  ],

  siteOptions: [{}, { option: true }],

  site: async ({ postgres, siteOptions }, use) => {
    const webDir = process.env.WEB_DIR;
    if (!webDir) throw new Error("Run `npm test -- journeys`, which builds the web app first.");
    const env = { LOG_LEVEL: "error", ...siteOptions.env };
    const databaseUrl = await postgres.createDatabase();
    const server = await startLocalServer({ databaseUrl, webDir, ...siteOptions, env });
    await use({
      ...server,
      visitor: createClient(server.url),
      account: (email) => signIn(server, email),
      member: (details) => signUp(server, details),
    });
    await server.close();
  },

  baseURL: ({ site }, use) => use(site.url),

  // An uncaught error or a breach of the content security policy fails whichever journey meets it.
  context: async ({ context }, use) => {
    const problems: string[] = [];
    context.on("weberror", (event) => problems.push(String(event.error().stack)));
    context.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) problems.push(message.text());
    });
    await use(context);
    base.expect(problems).toEqual([]);
  },

  // Playwright then holds every step until the app has taken the server's first paint over.
  page: async ({ page }, use) => {
    await page.addLocatorHandler(firstPaintOf(page), async () => {});
    await use(page);
  },

  signInAs: ({ page: firstPage, site }, use) =>
    use((member, page = firstPage) => signInPage(page, site, member)),
});

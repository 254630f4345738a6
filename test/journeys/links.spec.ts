import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";
import { HAS_BLOCKS_KEY } from "@tackwall/contract/first-paint";
import { LEGAL_PAGES, legalPath, shotPath } from "@tackwall/contract/links";
import { about, addShot } from "#test/support/community";
import { firstPaintOf, test } from "#test/support/journey";
import { mediaCase } from "#test/support/media-case";
import { publishFile } from "#test/support/publishing";
import {
  button,
  cardTitles,
  expectCards,
  field,
  heading,
  holdRequests,
  likeButton,
  link,
  scrollOffset,
  visit,
} from "#test/support/screens";
import type { TestSite } from "#test/support/site";

const SCRIPTS = /\.js$/;
const DATA = /\/api\/(?!health)/;
const GROUNDS = { dark: "rgb(15, 15, 16)", light: "rgb(249, 247, 242)" };

const addStudio = async (site: TestSite) => {
  const marea = await site.member({
    username: "marea",
    displayName: "Studio Marea",
    headline: "Identity and packaging for people who make food and drink",
    location: "Lisbon",
    bio: "Marks, type and packs.\nFor makers who want to be picked off the shelf.\nSince 2017.",
    availableForHire: true,
  });
  const publish = (title, category) =>
    publishFile(marea, mediaCase("plain.png"), { title, category, description: "Two inks." });
  return {
    marea,
    logo: await publish("Low Tide", "branding"),
    poster: await publish("Festa", "print"),
  };
};

/** Opens a path with the app held back. Gives the function that lets it take over. */
const openFirstPaint = async (page: Page, path: string) => {
  const release = await holdRequests(page, SCRIPTS);
  await page.goto(path, { waitUntil: "commit" });
  await page.waitForFunction(() => document.readyState !== "loading");
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  return async () => {
    release();
    await expect(page.locator("#root").getByRole("main")).toBeVisible();
    await expect(firstPaintOf(page)).toHaveCount(0);
  };
};

/** Where each visible text and uncovered picture starts. */
const marksIn = (layer: Locator) =>
  layer.evaluate((root) =>
    [...root.querySelectorAll(":not(img:has(+ img))")]
      .filter((part) => part.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
      .flatMap((part) =>
        part instanceof HTMLImageElement
          ? [part]
          : [...part.childNodes].filter((node) => node instanceof Text),
      )
      .map((node) => {
        const range = document.createRange();
        range.selectNode(node);
        const { x, y } = range.getBoundingClientRect();
        return { name: node instanceof Text ? node.data.trim() : node.src, x, y };
      })
      .filter(({ name }) => name),
  );

test.beforeEach(({ page }) => page.removeLocatorHandler(firstPaintOf(page)));

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("a client follows links from Home to a shot and its designer's print work", async ({
    page,
    site,
  }) => {
    await addStudio(site);
    await page.goto("/");
    await link(page, "Low Tide, by Studio Marea").tap();
    await expect(page.getByRole("img", { name: "Low Tide" })).not.toHaveJSProperty(
      "naturalWidth",
      0,
    );
    await page.getByRole("link", { name: "Studio Marea" }).tap();
    await expect(heading(page, "Studio Marea")).toBeVisible();
    await link(page, "Print").tap();
    await expect(page.getByRole("article")).toHaveText([/Festa/]);
  });
});

for (const width of [360, 768, 1440]) {
  test(`at ${width} px the app takes over with no request for data, and nothing moves`, async ({
    page,
    site,
  }) => {
    const { logo } = await addStudio(site);
    await page.setViewportSize({ width, height: 800 });
    await holdRequests(page, DATA);

    for (const path of [
      "/?category=print&window=week",
      "/@Marea",
      shotPath(logo),
      "/no/such/page",
    ]) {
      const startApp = await openFirstPaint(page, path);
      const before = await marksIn(firstPaintOf(page));
      await startApp();
      const after = await marksIn(page.locator("#root"));
      const hasStayed = ({ name, x, y }) =>
        after.some((mark) => mark.name === name && Math.hypot(mark.x - x, mark.y - y) <= 1.5);
      expect(before.length).toBeGreaterThan(3);
      expect(
        before.filter((mark) => !hasStayed(mark)),
        path,
      ).toEqual([]);
    }
  });
}

test("a scroll and a press that come before the app aren't lost", async ({ page, site }) => {
  const marea = await site.member({ username: "marea" });
  for (let count = 0; count < 12; count++) await addShot(site, marea);

  const startApp = await openFirstPaint(page, "/marea");
  await button(page, "Get in touch").tap();
  await page.locator("[data-scrolls]").evaluate((list) => list.scrollTo(0, 400));
  await startApp();
  await expect(field(page, "Message")).toBeVisible();
  expect(await scrollOffset(page)).toBe(400);
});

test("a returning visitor starts from today's feed, and a member gets their own likes and follows", async ({
  page,
  site,
  signInAs,
}) => {
  const [marea, ana] = [await site.member({ displayName: "Marea" }), await site.member()];
  const older = await addShot(site, marea, { title: "Older" });
  await visit(page, "/?feed=recent");
  await page.waitForFunction(() => localStorage.getItem("tackwall.cache")?.includes("Older"));

  await addShot(site, marea, { title: "Newer" });
  await expect.poll(async () => (await page.request.get(page.url())).text()).toContain("Newer");
  const release = await holdRequests(page, DATA);
  await visit(page);
  expect(await cardTitles(page)).toEqual(["Newer", "Older"]);
  release();

  await ana.call("likeShot", about(older));
  await ana.call("followUser", about(marea));
  await signInAs(ana);
  for (const path of ["/?feed=recent", shotPath(older), `/${marea.username}`]) {
    await visit(page, path);
    await expect(likeButton(page, "Older")).toHaveAttribute("aria-pressed", "true");
  }
  await expect(button(page, "Unfollow Marea")).toBeVisible();
});

test("a member never sees the work of someone they have blocked, even before the app", async ({
  page,
  site,
  signInAs,
}) => {
  const [marea, kiln, ana] = [await site.member(), await site.member(), await site.member()];
  await addShot(site, marea, { title: "Welcome" });
  await addShot(site, kiln, { title: "Unwelcome" });
  await ana.call("blockUser", about(kiln));
  const isNoted = () => page.evaluate((key) => key in localStorage, HAS_BLOCKS_KEY);
  await signInAs(ana);
  await visit(page, "/search");
  await expect.poll(isNoted).toBe(true);

  const releaseData = await holdRequests(page, DATA);
  const startApp = await openFirstPaint(page, "/");
  await expect(firstPaintOf(page)).toContainText("Unwelcome");
  await expect(firstPaintOf(page)).toBeHidden();
  await startApp();
  expect(await cardTitles(page)).toEqual([]);
  releaseData();
  await expectCards(page, ["Welcome"]);

  await ana.call("unblockUser", about(kiln));
  await visit(page);
  await expect.poll(isNoted).toBe(false);
});

test("the chosen theme is there before the app", async ({ page }) => {
  const root = page.locator("html");
  for (const [choice, system, shown] of [
    ["Dark", "light", "dark"],
    ["Light", "dark", "light"],
    ["System", "dark", "dark"],
  ] as const) {
    await page.emulateMedia({ colorScheme: system });
    await visit(page, "/settings");
    await button(page, choice).tap();
    await expect(root).toHaveCSS("color-scheme", shown);

    await page.route(SCRIPTS, (route) => route.abort());
    for (const path of ["/", "/search", legalPath("terms")]) {
      await page.goto(path);
      await expect(root).toHaveCSS("background-color", GROUNDS[shown]);
      await expect(root).toHaveCSS("color-scheme", shown);
    }
    await page.unroute(SCRIPTS);
  }
});

test("axe finds nothing on the pages that the server draws", async ({ page, site }) => {
  const { logo } = await addStudio(site);
  await page.route(SCRIPTS, (route) => route.abort());
  for (const path of [
    ...LEGAL_PAGES.map(legalPath),
    "/shots/gone",
    "/",
    "/marea",
    shotPath(logo),
  ]) {
    await page.goto(path);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}`),
      );
      expect(found, `${path} in ${colorScheme}`).toEqual([]);
    }
  }
});

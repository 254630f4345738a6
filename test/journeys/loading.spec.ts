import { expect } from "@playwright/test";
import { shotPath } from "@tackwall/contract/links";
import { about } from "#test/support/community";
import { test } from "#test/support/journey";
import { mediaCase } from "#test/support/media-case";
import { publishFile } from "#test/support/publishing";
import {
  button,
  expectCards,
  field,
  heading,
  holdRequests,
  likeButton,
  navLink,
  sheet,
  visit,
} from "#test/support/screens";
import type { TestSite } from "#test/support/site";

const LATER_SCRIPTS = /\/(chunk|http)-\w+\.js$/;
// Each 20 kB holds a slow phone up for a tenth of a second.
const FIRST_SCRIPT_BYTES = 360_000;

const addWork = async (site: TestSite) => {
  const marea = await site.member({ username: "marea", displayName: "Studio Marea" });
  return publishFile(marea, mediaCase("plain.png"), { title: "Low Tide" });
};

test("Home, a profile and a shot run from one small script, and a like waits for the rest", async ({
  page,
  site,
  signInAs,
}) => {
  const shot = await addWork(site);
  await signInAs(await site.member());
  const release = await holdRequests(page, LATER_SCRIPTS);
  const open = async (path: string, title: string) => {
    await page.goto(path, { waitUntil: "commit" });
    await expect(heading(page.locator("#root"), title)).toBeVisible();
  };

  await open("/", "Tackwall");
  const scriptSizes = await page.evaluate(() =>
    performance
      .getEntriesByType("resource")
      .filter(({ name }) => name.endsWith(".js"))
      .map(({ encodedBodySize }) => encodedBodySize),
  );
  expect(scriptSizes).toHaveLength(1);
  expect(scriptSizes[0]).toBeLessThan(FIRST_SCRIPT_BYTES);
  await open("/marea", "Studio Marea");
  await open(shotPath(shot), "Low Tide");

  await likeButton(page, "Low Tide").tap();
  await expect(likeButton(page, "Low Tide")).toHaveAttribute("aria-pressed", "true");
  await button(page, "Save").tap();
  release();
  await expect(heading(sheet(page), "Save to bucket")).toBeVisible();
  await expect
    .poll(async () => (await site.visitor.call("getShot", about(shot))).likesCount)
    .toBe(1);
});

test("a sheet or a screen whose script didn't arrive offers Retry", async ({ page, site }) => {
  await addWork(site);
  await page.route(LATER_SCRIPTS, (route) => route.abort());
  await visit(page, "/marea");

  await button(page, "Get in touch").tap();
  await expect(button(sheet(page), "Retry")).toBeVisible();
  await button(sheet(page), "Close").tap();
  await navLink(page, "Search").tap();
  await expect(button(page, "Retry")).toBeVisible();

  await page.unroute(LATER_SCRIPTS);
  await button(page, "Retry").tap();
  await page.getByRole("searchbox").fill("tide");
  await expectCards(page, ["Low Tide"]);
  await navLink(page, "Home").tap();
  await button(page, "Get in touch").tap();
  await expect(field(page, "Message")).toBeVisible();
});

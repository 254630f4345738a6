import { expect } from "@playwright/test";
import sharp from "sharp";
import { about } from "#test/support/community";
import { drag } from "#test/support/fingers";
import { test } from "#test/support/journey";
import { mediaCase } from "#test/support/media-case";
import { publishFile } from "#test/support/publishing";
import {
  button,
  card,
  expectCards,
  field,
  heading,
  link,
  scrollTo,
  sheet,
  text,
  visit,
} from "#test/support/screens";

test("a video plays muted, unmutes on a tap, and stops when its screen is left", async ({
  page,
  site,
}) => {
  const shot = await publishFile(await site.member(), mediaCase("audio-gps-moov-last.mp4"), {
    tags: ["motion"],
  });
  await visit(page, `/shots/${shot.id}`);
  const video = page.locator("video");
  await expect(video).toHaveJSProperty("paused", false);
  await expect(video).toHaveJSProperty("muted", true);
  await button(page, /^Unmute/).tap();
  await expect(video).toHaveJSProperty("muted", false);

  await link(page, "#motion").tap();
  await expect(page.getByRole("searchbox")).toHaveValue("motion");
  await expectCards(page, [shot.title]);
  await expect(video).toHaveJSProperty("paused", true);
  await page.goBack();
  await expect(heading(page, shot.title)).toBeVisible();
});

test("a tall picture is read at full width, and zooms by pinch", async ({ page, site }) => {
  const tall = await sharp({
    create: { width: 400, height: 4000, channels: 3, background: "teal" },
  })
    .png()
    .toBuffer();
  const shot = await publishFile(await site.member(), tall, { altText: "A long page" });
  await visit(page, "/");
  await card(page, shot.title).tap();
  await button(page, "Show the whole picture").tap();
  expect(await button(page, "Zoom: A long page").boundingBox()).toMatchObject({
    width: 390,
    height: 3900,
  });
  await scrollTo(page, 3000);

  await page.route("**/chunk-*.js", (route) => route.abort(), { times: 1 });
  await button(page, "Zoom: A long page").tap();
  await button(page, "Retry").tap();
  const width = async () => (await sheet(page).locator("img").last().boundingBox())?.width ?? 0;
  await expect(button(page, "Zoom in")).toBeVisible();
  const before = await width();
  await drag(
    page,
    [
      { x: 170, y: 400 },
      { x: 40, y: 400 },
    ],
    [
      { x: 220, y: 400 },
      { x: 350, y: 400 },
    ],
  );
  await expect.poll(width).toBeGreaterThan(before * 1.5);

  await page.evaluate(() => history.back());
  await expect(sheet(page)).toBeHidden();
  await expect(page).toHaveURL(/\/shots\//);
});

test("a black logo gets a light ground in the dark theme", async ({ page, site }) => {
  const logo = await sharp(
    Buffer.from('<svg width="800" height="600"><circle cx="400" cy="300" r="150"/></svg>'),
  )
    .png()
    .toBuffer();
  const shot = await publishFile(await site.member(), logo);
  await page.emulateMedia({ colorScheme: "dark" });
  await visit(page, "/");
  const { dominant } = await sharp(
    await card(page, shot.title).locator("img").screenshot(),
  ).stats();
  expect(dominant.r).toBeGreaterThan(220);
});

test("the owner edits a shot's details, then deletes it", async ({ page, site, signInAs }) => {
  const designer = await site.member();
  const shot = await publishFile(designer, mediaCase("uneven-delays.gif"));
  await signInAs(designer);
  await visit(page, "/");
  await expect(card(page, shot.title)).toContainText("GIF");
  await card(page, shot.title).tap();
  await link(page, "Edit shot").tap();
  await field(page, "Title").fill("Orbit");
  await field(page, "Describe the picture").fill("A dot crosses four colours");
  await button(page, "Save").tap();
  await expect(heading(page, "Orbit")).toBeVisible();
  await expect(
    button(page, "Zoom: A dot crosses four colours").locator("img").last(),
  ).toHaveAttribute("src", shot.media.url);

  await button(page, "Delete shot").tap();
  await button(sheet(page), "Delete").tap();
  await expect(text(page, "The wall is still bare")).toBeVisible();
  expect((await designer.request("getShot", about(shot))).status).toBe(404);
});

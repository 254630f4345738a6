import { expect } from "@playwright/test";
import { DAY, secondsFromNow } from "#server/time";
import { about, addShot } from "#test/support/community";
import { doubleTap } from "#test/support/fingers";
import { test } from "#test/support/journey";
import { mediaCase } from "#test/support/media-case";
import {
  button,
  card,
  cards,
  chooseFile,
  describeShot,
  expectCards,
  field,
  heading,
  holdRequests,
  likeButton,
  link,
  navLink,
  sheet,
  signInOnScreen,
  text,
  toast,
  visit,
} from "#test/support/screens";

test("Acceptance 1: a visitor sees Popular, and Following prompts sign-in", async ({
  page,
  site,
}) => {
  await addShot(site, await site.member(), { title: "Harbour" });
  await visit(page, "/");
  await expect(button(page, "Popular")).toHaveAttribute("aria-pressed", "true");
  await expectCards(page, ["Harbour"]);

  await button(page, "Following").tap();
  await expect(heading(page, "Sign in")).toBeVisible();
});

test("Acceptance 2: following nobody shows the empty state with a button to Popular", async ({
  page,
  site,
}) => {
  await addShot(site, await site.member(), { title: "Harbour" });
  await visit(page, "/");
  await button(page, "Following").tap();
  await signInOnScreen(page, site, (await site.member()).email);
  await expect(text(page, "Follow designers to fill this feed")).toBeVisible();

  await button(page, "Browse Popular").tap();
  await expectCards(page, ["Harbour"]);
});

test("Acceptance 3: Typography and This week leave only that week's typography", async ({
  page,
  site,
}) => {
  const designer = await site.member();
  const daysAgo = (days: number) => secondsFromNow(-days * DAY);
  await addShot(site, designer, {
    title: "Fresh type",
    category: "typography",
    publishedAt: daysAgo(6.9),
  });
  await addShot(site, designer, {
    title: "Old type",
    category: "typography",
    publishedAt: daysAgo(7.1),
  });
  await addShot(site, designer, { title: "Fresh poster", category: "print" });
  await visit(page, "/");

  await button(page, "Typography").tap();
  await button(page, "This week").tap();
  await expectCards(page, ["Fresh type"]);

  await button(page, "Now").tap();
  await button(page, "Clear filters").tap();
  await expect(cards(page)).toHaveCount(3);
});

test("Acceptance 4: a double tap likes with a heart, and the like survives a restart", async ({
  page,
  site,
  signInAs,
}) => {
  const shot = await addShot(site, await site.member(), { title: "Harbour" });
  await signInAs(await site.member());
  await visit(page, "/");

  const burst = page.waitForFunction(() => document.querySelector("[data-testid=heart-burst]"));
  await doubleTap(card(page, "Harbour"));
  await burst;
  await expect(likeButton(page, "Harbour")).toHaveText("1");
  await doubleTap(card(page, "Harbour"));
  await expect(page.getByTestId("heart-burst")).toHaveCount(0);
  await expect(page).toHaveURL("/");
  await expect.poll(async () => (await shot.reload()).likesCount).toBe(1);

  await visit(page);
  await expect(likeButton(page, "Harbour")).toHaveAttribute("aria-pressed", "true");
  await expect(likeButton(page, "Harbour")).toHaveText("1");
});

test("Acceptance 5: offline, a double tap stores no like and says why", async ({
  page,
  context,
  site,
  signInAs,
}) => {
  const shot = await addShot(site, await site.member(), { title: "Harbour" });
  await signInAs(await site.member());
  await visit(page, "/");
  await expectCards(page, ["Harbour"]);

  await context.setOffline(true);
  await expect(text(page, "You're offline")).toBeVisible();
  await doubleTap(card(page, "Harbour"));
  await expect(toast(page, "You're offline")).toBeVisible();
  await expect(likeButton(page, "Harbour")).toHaveText("0");

  await context.setOffline(false);
  await expect(text(page, "You're offline")).toBeHidden();
  expect((await shot.reload()).likesCount).toBe(0);
});

test("Acceptance 6: a new bucket holds the shot until it is unticked", async ({
  page,
  site,
  signInAs,
}) => {
  const shot = await addShot(site, await site.member());
  const member = await site.member();
  const stored = async () => (await member.call("listMyBuckets")).items;
  await signInAs(member);
  await visit(page, `/shots/${shot.id}`);

  await button(page, "Save").tap();
  await button(page, "New bucket").tap();
  await expect(sheet(page)).toContainText("Buckets are public");
  await field(page, "Name").fill("Logos");
  await button(page, "Create bucket").tap();
  await expect(page.getByRole("checkbox", { name: "Logos 1 shot" })).toBeChecked();
  expect(await stored()).toMatchObject([{ name: "Logos", shotsCount: 1 }]);

  await page.getByRole("checkbox").tap();
  await expect(page.getByRole("checkbox", { name: "Logos 0 shots" })).not.toBeChecked();
  await expect.poll(stored).toMatchObject([{ shotsCount: 0 }]);
});

test("Acceptance 7: a 45 second video is rejected before it is uploaded", async ({
  page,
  site,
  signInAs,
}) => {
  await signInAs(await site.member());
  await visit(page, "/upload");
  await chooseFile(page, mediaCase("45-seconds.mp4"));
  await expect(text(page, "Videos must be 30 seconds or shorter")).toBeVisible();
  expect(await site.context.models.MediaAsset.count()).toBe(0);
});

test("Acceptance 8: a PNG shows progress, opens its details and tops Recent", async ({
  page,
  site,
  signInAs,
}) => {
  await addShot(site, await site.member(), { title: "Harbour" });
  await signInAs(await site.member());
  await visit(page, "/?feed=recent");
  await describeShot(page, mediaCase("plain.png"), "Onboarding");
  await field(page, "Tags").fill("#Finance, iOS");

  const release = await holdRequests(page, "**/api/shots?wait=true");
  await button(page, "Publish").tap();
  await expect(page.getByRole("progressbar", { name: "Upload progress" })).toHaveAttribute(
    "aria-valuenow",
    "100",
  );
  release();
  await expect(heading(page, "Onboarding")).toBeVisible();
  await expect(page).toHaveURL(/\/shots\/\w+-onboarding$/);
  await expect(link(page, /^#/)).toHaveText(["#finance", "#ios"]);

  await page.goBack();
  await expectCards(page, ["Onboarding", "Harbour"]);
});

test("Acceptance 9: a shot's link opens it from a closed app, and a bad id says so", async ({
  page,
  site,
}) => {
  const shot = await addShot(site, await site.member(), { title: "Harbour" });
  await visit(page, `/shots/${shot.id}-an-older-title`);
  await expect(heading(page, "Harbour")).toBeVisible();
  await expect(page).toHaveTitle(/^Harbour by/);
  await expect.poll(async () => (await shot.reload()).viewsCount).toBe(1);
  await button(page, "Back").tap();
  await expect(button(page, "Popular")).toBeVisible();
  await expect(page).toHaveURL("/");

  await visit(page, "/shots/nosuchshot-at-all");
  await expect(text(page, "This shot is unavailable")).toBeVisible();
  await link(page, "Browse Popular").tap();
  await expectCards(page, ["Harbour"]);
});

test("Acceptance 10: a follow shows in Activity with a badge, which opening it clears", async ({
  page,
  site,
  signInAs,
}) => {
  const followed = await site.member();
  const follower = await site.member({ displayName: "Kiln" });
  await signInAs(followed);
  await page.clock.install();
  await visit(page, "/activity");
  await expect(text(page, "Nothing yet — upload a shot to get noticed")).toBeVisible();
  await navLink(page, "Home").tap();

  await follower.call("followUser", about(followed));
  await page.clock.fastForward("00:31");
  await expect(navLink(page, "Activity").getByRole("img")).toHaveText("1");
  await navLink(page, "Activity").tap();
  await expect(heading(page, "Today")).toBeVisible();
  await expect(navLink(page, "Activity").getByRole("img")).toBeHidden();
  expect(await followed.call("countUnread")).toEqual({ unreadCount: 0 });

  await expect(link(page, /^Kiln followed you New/)).toBeVisible();

  await (await site.member({ displayName: "Fern" })).call("followUser", about(followed));
  await page.clock.fastForward("00:31");
  await expect(link(page, /^Fern followed you New/)).toBeVisible();
  await link(page, /^Kiln followed you/).tap();
  await expect(heading(page, "Kiln")).toBeVisible();
});

test("Acceptance 11: Dark applies to every screen and lasts", async ({ page, site, signInAs }) => {
  const expectPage = (color: string) =>
    expect(page.getByRole("main")).toHaveCSS("background-color", color);
  await signInAs(await site.member());
  await visit(page, "/me");
  await link(page, "Settings").tap();
  await expectPage("rgb(249, 247, 242)");

  await button(page, "Dark").tap();
  await expectPage("rgb(15, 15, 16)");
  await button(page, "Back").tap();
  await expectPage("rgb(15, 15, 16)");
  await visit(page, "/");
  await expectPage("rgb(15, 15, 16)");
});

test("Acceptance 12: searching finds logos, and says when nothing matches", async ({
  page,
  site,
}) => {
  const designer = await site.member({ displayName: "Kiln", specialties: ["Logo design"] });
  await addShot(site, designer, { title: "Bakery mark", tags: ["logo"] });
  await addShot(site, designer, { title: "Harbour" });
  await visit(page, "/search");

  await page.getByRole("searchbox").pressSequentially("logo");
  await expectCards(page, ["Bakery mark"]);
  await expect(link(page, /^Kiln/)).toBeVisible();
  await expect(page).toHaveURL("/search?q=logo");
  await page.getByRole("searchbox").fill("zzqx");
  await expect(text(page, "No shots match 'zzqx'")).toBeVisible();

  await visit(page, "/search");
  await expect(button(page, /^(zzqx|logo)$/)).toHaveText(["zzqx", "logo"]);
  await button(page, "logo").tap();
  await expectCards(page, ["Bakery mark"]);
});

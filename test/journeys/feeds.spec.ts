import { expect } from "@playwright/test";
import { addShot } from "#test/support/community";
import { drag } from "#test/support/fingers";
import { test } from "#test/support/journey";
import {
  button,
  card,
  cards,
  expectCards,
  expectOffset,
  heading,
  holdRequests,
  likeButton,
  navLink,
  scrollTo,
  text,
  toast,
  visit,
} from "#test/support/screens";
import type { TestSite } from "#test/support/site";

const fillWall = async (site: TestSite, count: number) => {
  const designer = await site.member();
  for (let number = count; number > 0; number--)
    await addShot(site, designer, { title: `Shot ${number}` });
  return designer;
};

test("a feed keeps its place behind a shot, a segment and a tab, until Home is tapped again", async ({
  page,
  site,
}) => {
  await fillWall(site, 60);
  await visit(page, "/?feed=recent");
  await scrollTo(page, 2400);
  const expectSamePlace = async () => {
    await expect(card(page, "Shot 31")).toBeInViewport();
    await expectOffset(page, 2400);
  };

  for (const goBack of [() => page.goBack(), () => button(page, "Back").tap()]) {
    await card(page, "Shot 31").tap();
    await expect(heading(page, "Shot 31")).toBeVisible();
    await goBack();
    await expectSamePlace();
  }
  await button(page, "Popular").tap();
  await expectOffset(page, 0);
  await button(page, "Recent").tap();
  await expectSamePlace();
  await navLink(page, "Search").tap();
  await navLink(page, "Home").tap();
  await expectSamePlace();
  expect(await cards(page).count()).toBeLessThan(30);

  await card(page, "Shot 31").focus();
  for (let number = 32; number < 56; number++) {
    await page.keyboard.press("Tab");
    await page.keyboard.press("Tab");
    await expect(card(page, `Shot ${number}`)).toBeFocused();
    await expect(card(page, `Shot ${number + 1}`)).toBeAttached();
  }

  await navLink(page, "Home").tap();
  await expectOffset(page, 0);
});

test("a failed next page offers Retry, and pulling down refreshes without liking", async ({
  page,
  site,
}) => {
  const designer = await fillWall(site, 26);
  await page.route(/cursor=/, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await visit(page, "/?feed=recent");
  await scrollTo(page, 1400);
  await expect(text(page, "Couldn't load more")).toBeVisible();
  await expect(card(page, "Shot 24")).toBeVisible();
  await button(page, "Retry").tap();
  await expect(card(page, "Shot 26")).toBeVisible();

  await addShot(site, designer, { title: "Newest" });
  const newest = async () =>
    (await site.visitor.call("listFeed", { query: { feed: "recent" } })).items[0]?.title;
  await expect.poll(newest).toBe("Newest");
  await scrollTo(page, 0);
  await drag(page, [
    { x: 100, y: 220 },
    { x: 100, y: 460 },
  ]);
  await expect(card(page, "Newest")).toBeInViewport();
  await drag(
    page,
    [
      { x: 90, y: 220 },
      { x: 60, y: 220 },
    ],
    [
      { x: 110, y: 220 },
      { x: 140, y: 220 },
    ],
  );
  // A like would have sent this visitor to Sign-in.
  await expect(page).toHaveURL("/?feed=recent");
});

test("a slow reply for an old filter never replaces the new one", async ({ page, site }) => {
  const designer = await site.member();
  await addShot(site, designer, { title: "Loader", category: "animation" });
  await addShot(site, designer, { title: "Mark", category: "branding" });
  await visit(page, "/");
  const release = await holdRequests(page, /api.*category=animation/);

  await button(page, "Animation").tap();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await button(page, "Branding").tap();
  await expectCards(page, ["Mark"]);
  release();
  await page.unrouteAll({ behavior: "wait" });
  await expectCards(page, ["Mark"]);
});

test("a like shows everywhere without refetching, ends on the last wish, and rolls back", async ({
  page,
  site,
  signInAs,
}) => {
  const shot = await addShot(site, await site.member(), { title: "Harbour" });
  await signInAs(await site.member());
  await visit(page, "/");
  await button(page, "Recent").tap();
  const releaseShot = await holdRequests(page, `**/api/shots/${shot.id}`);
  await card(page, "Harbour").tap();
  await expect(heading(page, "Harbour")).toBeVisible();
  releaseShot();

  const requests: string[] = [];
  page.on(
    "request",
    (request) => /feed=|\/like$/.test(request.url()) && requests.push(request.method()),
  );
  const releaseLike = await holdRequests(page, "**/like");
  for (const count of ["1", "0", "1", "0", "1"]) {
    await likeButton(page, "Harbour").tap();
    await expect(likeButton(page, "Harbour")).toHaveText(count);
  }
  releaseLike();
  await expect.poll(async () => (await shot.reload()).likesCount).toBe(1);
  await button(page, "Back").tap();
  await expect(likeButton(page, "Harbour")).toHaveText("1");
  await button(page, "Popular").tap();
  await expect(likeButton(page, "Harbour")).toHaveText("1");
  expect(requests).toEqual(["PUT"]);

  await page.route("**/like", (route) => route.fulfill({ status: 503 }));
  await likeButton(page, "Harbour").tap();
  await expect(toast(page, "Couldn't save — try again")).toBeVisible();
  await expect(likeButton(page, "Harbour")).toHaveText("1");
});

test("an unreachable server leaves stored feeds and a retry state, and signs nobody out", async ({
  page,
  site,
  signInAs,
}) => {
  await fillWall(site, 1);
  await signInAs(await site.member({ displayName: "Kiln" }));
  await visit(page, "/?feed=recent");
  await page.waitForFunction(() => localStorage.getItem("tackwall.cache")?.includes("Shot 1"));

  await page.route("**/api/**", (route) => route.abort());
  await visit(page, "/me");
  await expect(text(page, "Couldn't load this")).toBeVisible();
  await navLink(page, "Home").tap();
  await button(page, "Recent").tap();
  await expectCards(page, ["Shot 1"]);
  await expect(text(page, "You're offline")).toBeVisible();

  await page.unrouteAll();
  await navLink(page, "Profile").tap();
  await expect(heading(page, "Kiln")).toBeVisible();
});

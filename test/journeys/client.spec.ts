import { expect } from "@playwright/test";
import { about, addShot } from "#test/support/community";
import { drag } from "#test/support/fingers";
import { test } from "#test/support/journey";
import {
  button,
  card,
  enterCode,
  expectCards,
  expectOffset,
  field,
  heading,
  holdRequests,
  link,
  navLink,
  profileTab,
  scrollTo,
  sheet,
  signInOnScreen,
  text,
  toast,
  visit,
} from "#test/support/screens";
import type { TestSite } from "#test/support/site";

const MARKUP = `<b>"Bold" & $& {{name}}</b>`;

const openStudio = async (site: TestSite, extraShots = 0) => {
  const studio = await site.member({
    username: "kiln",
    displayName: "Kiln",
    headline: "Marks and packs",
    availableForHire: true,
    availability: { workTypes: ["freelance"], remote: true },
    links: ["kiln.example"],
    specialties: ["Packaging"],
  });
  const best = await addShot(site, studio, { title: "Best mark" });
  for (let number = 0; number < extraShots; number++)
    await addShot(site, studio, { title: `Study ${number}` });
  await addShot(site, studio, { title: "Poster", category: "print" });
  await addShot(site, studio, { title: "New mark" });
  await studio.call("setFeatured", { body: { shotIds: [best.id] } });
  return studio;
};

test("a client opens a link with no account, leafs through the work and gets in touch", async ({
  page,
  context,
  site,
}) => {
  const studio = await openStudio(site);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await visit(page, "/@Kiln");
  await expectCards(page, ["Best mark", "New mark", "Poster"]);
  await button(page, "Branding").tap();
  await expect(page).toHaveURL(/\?category=branding$/);
  await button(page, "Share profile").tap();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${site.url}/kiln?category=branding`);

  await card(page, "Best mark").tap();
  await expect(text(page, "1 / 2")).toBeVisible();
  await drag(page, [
    { x: 330, y: 200 },
    { x: 80, y: 205 },
  ]);
  await expect(heading(page, "New mark")).toBeVisible();
  await expect(button(page, "Next shot")).toBeDisabled();
  await page.keyboard.press("ArrowLeft");
  await expect(heading(page, "Best mark")).toBeVisible();
  await button(page, "Next shot").tap();
  await expect(heading(page, "More by Kiln")).toBeVisible();
  await expectCards(page, ["Best mark"]);
  await page.goBack();
  await expectCards(page, ["Best mark", "New mark"]);

  await profileTab(page, "About").tap();
  await expect(text(page, "Freelance · Remote · From now")).toBeVisible();
  await expect(link(page, "kiln.example")).toHaveAttribute("href", "https://kiln.example");
  await expect(link(page, "Packaging")).toHaveAttribute("href", "/search?q=Packaging");

  await button(page, "Get in touch").tap();
  await button(page, "Full-time").tap();
  await field(page, "Message").fill(`We open in May.\n${MARKUP}`);

  await button(page, "Continue").tap();
  await field(page, "Your name").fill("The Bakery");
  await enterCode(page, site, "owner@bakery.example");

  // The phone drops the page while its owner is in the mail app.
  await visit(page);
  await button(page, "Get in touch").tap();
  await button(page, "Continue").tap();
  await field(page, "Code").fill(site.mailbox.codeFor("owner@bakery.example"));
  await page.route("**/enquiries", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, "Send").tap();
  await expect(page.getByRole("alert")).toContainText("Couldn't reach Tackwall");
  await button(page, "Send").tap();
  await expect(text(page, "Message sent")).toBeVisible();

  const mail = await site.mailbox.waitFor(studio.email, /The Bakery/);
  expect(mail.replyTo).toContain("owner@bakery.example");
  expect(mail.text).toContain(`We open in May.\n${MARKUP}`);
  expect((await studio.call("listEnquiries")).items).toMatchObject([{ workType: "full_time" }]);
  expect(await page.content()).not.toContain(studio.email);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("We open in May");
});

test("the name moves into the top bar, the tabs stick, and each tab keeps its place", async ({
  page,
  site,
}) => {
  await openStudio(site, 40);
  await visit(page, "/kiln");
  await expect(text(page, "@kiln")).toBeVisible();
  await scrollTo(page, 2200);
  await expect(text(page, "@kiln")).toBeHidden();
  await expect(text(page, "Kiln").first()).toBeInViewport();
  await expect(profileTab(page, "About")).toBeInViewport();

  await profileTab(page, "About").tap();
  await expect(heading(page, "Specialties")).toBeInViewport();
  await profileTab(page, "Shots").tap();
  await expectOffset(page, 2200);
  await expect(card(page, "Study 18")).toBeInViewport();
});

test("a follow carries on after sign-in, shows everywhere at once, and rolls back", async ({
  page,
  site,
}) => {
  const studio = await openStudio(site);
  const member = await site.member({ displayName: "Fern", email: "fern@privaterelay.appleid.com" });
  await studio.call("followUser", about(member));
  await visit(page, "/kiln");
  await button(page, "Follow Kiln").tap();
  await signInOnScreen(page, site, member.email);
  await expect(text(page, "Follows you")).toBeVisible();
  await link(page, "1 follower").tap();
  await expect(link(page, /^Fern/)).toBeVisible();
  await button(page, "Back").tap();

  await card(page, "Poster").tap();
  await expect(heading(page, "Poster")).toBeVisible();
  await page.route("**/follow", (route) => route.abort(), { times: 1 });
  await button(page, "Unfollow Kiln").tap();
  await expect(toast(page, "Couldn't save — try again")).toBeVisible();
  await holdRequests(page, "**/follow");
  await button(page, "Unfollow Kiln").tap();
  await button(page, "Back").tap();
  await expect(link(page, "0 followers")).toBeVisible();
  await expect(button(page, "Follow Kiln")).toBeVisible();

  await button(page, "Get in touch").tap();
  await expect(sheet(page)).toContainText("Say in your message how to reach you");
});

test("a member reports a shot, blocks its designer, and undoes the block in Settings", async ({
  page,
  site,
  signInAs,
}) => {
  await openStudio(site);
  await signInAs(await site.member());
  await visit(page, "/");
  await card(page, "Poster").tap();
  await button(page, "Report shot").tap();
  await button(page, "Stolen work").tap();
  await button(page, "Send report").tap();
  await expect(toast(page, "We'll look into it")).toBeVisible();
  expect(await site.context.models.Report.findAll({ raw: true })).toMatchObject([
    { reason: "stolen_work" },
  ]);

  await link(page, /^Kiln/).tap();
  await button(page, "More").tap();
  await button(page, "Block").tap();
  await expect(heading(page, "Block @kiln?")).toBeVisible();
  await button(page, "Block").tap();
  await expect(text(page, "You blocked this member")).toBeVisible();
  await navLink(page, "Home").tap();
  await expect(text(page, "The wall is still bare")).toBeVisible();

  await navLink(page, "Profile").tap();
  await link(page, "Settings").tap();
  await link(page, "Blocked members").tap();
  await button(page, "Unblock Kiln").tap();
  await expect(text(page, "You haven't blocked anyone")).toBeVisible();
});

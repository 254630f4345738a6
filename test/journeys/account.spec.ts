import { expect, type Page } from "@playwright/test";
import { about, addManyShots, addShot } from "#test/support/community";
import { test } from "#test/support/journey";
import { mediaCase } from "#test/support/media-case";
import {
  button,
  describeShot,
  field,
  heading,
  link,
  navLink,
  signInOnScreen,
  text,
  toast,
  toggle,
  visit,
} from "#test/support/screens";

const throughProvider = async (
  page: Page,
  provider: string,
  answer: (popup: Page) => Promise<unknown>,
) => {
  const opened = page.waitForEvent("popup");
  await button(page, `Continue with ${provider}`).tap();
  const popup = await opened;
  await Promise.all([popup.waitForEvent("close"), answer(popup)]);
};

const consent = async (popup: Page, email: string) => {
  await field(popup, "E-mail").fill(email);
  await button(popup, "Continue").click({ noWaitAfter: true });
};

test("Google, Apple and GitHub each sign in to the account of their address", async ({
  page,
  site,
}) => {
  const { email } = await site.member({ displayName: "Kiln" });
  await visit(page, "/search?q=rivals");
  for (const provider of ["Google", "Apple", "GitHub"]) {
    await navLink(page, "Profile").tap();
    await throughProvider(page, provider, (popup) => consent(popup, email));
    await expect(heading(page, "Kiln")).toBeVisible();
    await link(page, "Settings").tap();
    await button(page, "Sign out").tap();
    await expect(button(page, "Popular")).toBeVisible();
  }
  await page.waitForFunction(() => !/@studio\.example|rivals/.test(JSON.stringify(localStorage)));
  expect((await page.request.post("/api/auth/refresh", { data: {} })).status()).toBe(401);
});

test("a cancel at the provider is quiet, and an address that it can't vouch for takes a code", async ({
  page,
  site,
}) => {
  const email = "hello@kiln.example";
  await visit(page, "/sign-in");
  await throughProvider(page, "Apple", (popup) =>
    button(popup, "Cancel").click({ noWaitAfter: true }),
  );
  await expect(button(page, "Continue with Google")).toBeEnabled();
  await expect(page.getByRole("alert")).toBeHidden();

  await throughProvider(page, "Google", async (popup) => {
    await popup.getByRole("checkbox").uncheck();
    await consent(popup, email);
  });
  await expect(field(page, "Code")).toBeVisible();
  await field(page, "Code").fill(site.mailbox.codeFor(email));
  await button(page, "Sign in").tap();
  await expect(heading(page, "Pick a username")).toBeVisible();
});

test("an expired sign-in returns to its screen, and what was under way carries on", async ({
  page,
  site,
  signInAs,
}) => {
  const member = await site.member();
  await signInAs(member);
  await visit(page, "/");
  await describeShot(page, mediaCase("plain.jpg"), "Dunes");
  await page.request.post("/api/auth/sign-out", { data: {} });

  await button(page, "Publish").tap();
  await expect(text(page, /^Your session has expired/)).toBeVisible();
  await signInOnScreen(page, site, member.email);
  await expect(heading(page, "Dunes")).toBeVisible();

  await link(page, "Edit shot").tap();
  await field(page, "Title").fill("Dunes at six");
  await page.request.post("/api/auth/sign-out", { data: {} });
  await button(page, "Save").tap();
  await expect(text(page, "Welcome back")).toBeVisible();
  await button(page, "Close").tap();
  await button(page, "Keep editing").tap();
  await signInOnScreen(page, site, member.email);
  await expect(heading(page, "Dunes at six")).toBeVisible();
});

test("Settings switches notifications through the gateway, and deletes the account once it is typed", async ({
  page,
  site,
  signInAs,
}) => {
  const member = await site.member({ username: "kiln" });
  await addShot(site, member);
  await signInAs(member);
  await visit(page, "/settings");
  await expect(link(page, "Privacy")).toHaveAttribute("href", `${site.url}/legal/privacy`);
  await toggle(page, "Push notifications").tap();
  await expect(toast(page, "Test notification")).toBeVisible();
  await toggle(page, "Likes").press("Space");
  await expect(toggle(page, "Likes")).not.toBeChecked();
  await visit(page);
  await expect(toggle(page, "New followers")).toBeChecked();
  await expect(toggle(page, "Likes")).not.toBeChecked();

  await button(page, "Delete account").tap();
  await expect(button(page, "Delete my account")).toBeDisabled();
  await field(page, "Type kiln to confirm").fill("Kiln");
  await button(page, "Delete my account").tap();
  await expect(text(page, "The wall is still bare")).toBeVisible();
  expect((await member.request("getMe")).status).toBe(401);
});

test("the badge stops at 99+, and opening Activity reads only the events that it shows", async ({
  page,
  site,
  signInAs,
}) => {
  const [designer, fan] = [await site.member(), await site.member()];
  for (const id of await addManyShots(site, designer, 100))
    await fan.call("likeShot", about({ id }));
  await signInAs(designer);
  await visit(page, "/search");
  const badge = navLink(page, "Activity").getByRole("img");
  await expect(badge).toHaveText("99+");

  await navLink(page, "Activity").tap();
  // One page, or two where the next is fetched ahead.
  await expect(badge).toHaveText(/^(76|52)$/);
});

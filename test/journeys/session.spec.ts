import { expect } from "@playwright/test";
import { test } from "#test/support/journey";
import { mediaCase } from "#test/support/media-case";
import { publishFile } from "#test/support/publishing";

test("a member stays signed in across a reload, with no token where scripts can read it", async ({
  page,
  site,
  signInAs,
}) => {
  const ana = await site.member();
  await publishFile(ana, mediaCase("plain.png"), { title: "Harbour identity" });
  await signInAs(ana);

  await page.goto(`/${ana.username}`);
  await expect(page.getByText("Edit profile")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Edit profile")).toBeVisible();
  await expect(page.getByRole("link", { name: "Harbour identity" })).toBeVisible();

  const [cookie] = await page.context().cookies();
  const readable = await page.evaluate(() => JSON.stringify([document.cookie, localStorage]));
  expect(readable).not.toContain(cookie.value);
});

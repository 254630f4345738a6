import { expect } from "@playwright/test";
import sharp from "sharp";
import { about, addShot } from "#test/support/community";
import { centreOf, drag } from "#test/support/fingers";
import { test } from "#test/support/journey";
import { mediaCase } from "#test/support/media-case";
import { download } from "#test/support/publishing";
import {
  button,
  card,
  chooseFile,
  describeShot,
  expectCards,
  field,
  heading,
  link,
  navLink,
  profileTab,
  sheet,
  signInOnScreen,
  text,
  toast,
  toggle,
  visit,
} from "#test/support/screens";

test("a designer signs up, sets up a portfolio and receives an enquiry", async ({ page, site }) => {
  const email = "hello@kiln.example";
  await site.member({ username: "taken" });
  await visit(page, "/");
  await navLink(page, "Profile").tap();
  await signInOnScreen(page, site, email);
  await field(page, "Username").fill("taken");
  await button(page, "Continue").tap();
  await expect(page.getByRole("alert")).toContainText("taken");
  await field(page, "Username").fill(" @Kiln ");
  await button(page, "Continue").tap();

  await link(page, "Add a photo").tap();
  await field(page, "Name").fill("Studio Kiln");
  await chooseFile(page, mediaCase("plain.png"), "Add photo");
  const frame = await centreOf(sheet(page).getByRole("img", { name: "Drag and pinch" }));
  const corner = { x: frame.x - 100, y: frame.y - 100 };
  await drag(
    page,
    [
      { ...corner, x: corner.x - 10 },
      { ...corner, x: corner.x - 10 },
    ],
    [
      { ...corner, x: corner.x + 10 },
      { x: frame.x + 130, y: frame.y + 130 },
    ],
  );
  await drag(page, [corner, { x: frame.x + 130, y: frame.y + 130 }]);
  await button(page, "Use photo").tap();
  await expect(button(page, "Remove photo")).toBeVisible();
  await field(page, "Headline").fill("Marks and packs");
  await toggle(page, "Available for work").tap();
  await button(page, "Freelance").tap();
  await field(page, "Specialties").fill("Logo design, Packaging");
  await field(page, "Links").fill("javascript:alert(1)");
  await button(page, "Save").tap();
  await expect(page.getByRole("alert")).toContainText("http or https");
  await field(page, "Links").fill("kiln.example");
  await button(page, "Preview").tap();
  await expect(heading(sheet(page), "Studio Kiln")).toBeVisible();
  await button(sheet(page), "Close").tap();
  await button(page, "Save").tap();
  await expect(heading(page, "Next steps · 3 of 4 done")).toBeVisible();

  await describeShot(page, mediaCase("plain.jpg"), "First mark");
  await button(page, "Publish").tap();
  await expect(link(page, "Studio Kiln Available for work")).toBeVisible();
  await button(page, "Back").tap();
  await expectCards(page, ["First mark"]);
  await expect(heading(page, /^Next steps/)).toBeHidden();

  const profile = await site.visitor.call("getUserByUsername", { params: { username: "kiln" } });
  expect(profile).toMatchObject({
    headline: "Marks and packs",
    specialties: ["Logo design", "Packaging"],
    links: ["https://kiln.example"],
    availability: { workTypes: ["freelance"] },
  });
  const { channels } = await sharp(await download(profile.avatarUrl ?? "")).stats();
  expect(channels[0]?.mean, "the crop holds the red quarter").toBeGreaterThan(190);

  const client = await site.account("owner@bakery.example");
  await client.call(
    "sendEnquiry",
    about(profile, {
      body: { workType: "freelance", name: "The Bakery", message: "<i>A sign</i>, please" },
    }),
  );
  expect((await site.mailbox.waitFor(email, /The Bakery/)).text).toContain("<i>A sign</i>, please");
  await link(page, "Enquiries").tap();
  await expect(text(page, "<i>A sign</i>, please")).toBeVisible();
  await expect(link(page, "Reply by e-mail")).toHaveAttribute(
    "href",
    /^mailto:owner@bakery\.example\?/,
  );
  await button(page, "Delete").tap();
  await button(sheet(page), "Delete").tap();
  await expect(text(page, "No enquiries yet")).toBeVisible();
});

test("Edit profile keeps what was typed through a failed save, and asks before dropping it", async ({
  page,
  site,
  signInAs,
}) => {
  await signInAs(await site.member({ displayName: "Kiln" }));
  await visit(page, "/me");
  await link(page, "Edit profile").tap();
  await field(page, "Headline").fill("👩‍🎨".repeat(61));
  await expect(text(page, "61/60")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText("The headline must be 60 characters or fewer");
  await field(page, "Headline").fill("Marks");
  await page.route("**/api/me", (route) => route.abort(), { times: 1 });
  await button(page, "Save").tap();
  await expect(page.getByRole("alert")).toContainText("Couldn't reach Tackwall");

  await page.evaluate(() => history.back());
  await button(page, "Keep editing").tap();
  await expect(field(page, "Headline")).toHaveValue("Marks");
  await expect(page).toHaveURL("/me/edit");
  await button(page, "Close").tap();
  await button(page, "Discard").tap();
  await expect(heading(page, "Kiln")).toBeVisible();
  await expect(page).toHaveURL("/me");
});

test("Arrange features, reorders and unfeatures shots, by button and by dragging", async ({
  page,
  site,
  signInAs,
}) => {
  const designer = await site.member();
  for (const title of ["A", "B", "C", "D", "E"]) await addShot(site, designer, { title });
  await signInAs(designer);
  await visit(page, "/me");
  await link(page, "Arrange").tap();
  for (const label of [
    "Feature A",
    "Feature B",
    "Feature C",
    "Feature D",
    "Move B up",
    "Unfeature D",
  ])
    await button(page, label).tap();
  const handles = page.getByTestId("drag-handle");
  await expect(handles).toHaveCount(3);
  await drag(page, [await centreOf(handles.last()), await centreOf(handles.first())]);
  await expect(button(page, "Move C up")).toBeDisabled();

  await button(page, "Save").tap();
  await expectCards(page, ["C", "B", "A", "E", "D"]);
});

test("old availability is confirmed with one tap, and next steps can be dismissed", async ({
  page,
  site,
  signInAs,
}) => {
  const designer = await site.member({ availableForHire: true });
  await site.context.db.query(
    "UPDATE users SET availability_confirmed_at = now() - interval '61 days'",
  );
  await signInAs(designer);
  await visit(page, "/me");
  await expect(text(page, "Still available?")).toBeVisible();
  await button(page, "Yes").tap();
  await expect(text(page, "Still available?")).toBeHidden();
  await button(page, "Dismiss next steps").tap();
  await expect(link(page, "Add a photo")).toBeHidden();
  expect(await designer.call("getMe")).toMatchObject({
    availableForHire: true,
    hasDismissedNextSteps: true,
  });
});

test("the owner renames a bucket, long-presses a shot out of it, and deletes it", async ({
  page,
  site,
  signInAs,
}) => {
  const member = await site.member();
  const bucket = await member.call("createBucket", { body: { name: "Logos" } });
  for (const title of ["Kept", "Dropped"]) {
    await member.call("addToBucket", {
      params: { id: bucket.id, shotId: (await addShot(site, member, { title })).id },
    });
  }
  await signInAs(member);
  await visit(page, "/me?tab=buckets");
  await link(page, "Logos 2 shots").tap();

  await button(page, "Rename bucket").tap();
  await field(page, "Name").fill("Marks");
  await page.route(`**/api/buckets/${bucket.id}`, (route) => route.abort(), { times: 1 });
  await button(page, "Save").tap();
  await expect(toast(page, "Couldn't save — try again")).toBeVisible();
  await expect(heading(page, "Logos")).toBeVisible();
  await button(page, "Save").tap();
  await expect(heading(page, "Marks")).toBeVisible();

  await card(page, "Dropped").hover();
  await page.mouse.down();
  await expect(heading(page, "Remove from bucket?")).toBeVisible();
  await page.mouse.up();
  await button(sheet(page), "Remove").tap();
  await expectCards(page, ["Kept"]);
  await expect
    .poll(() => member.call("getBucket", about(bucket)))
    .toMatchObject({ name: "Marks", shotsCount: 1 });

  await button(page, "Delete bucket").tap();
  await button(sheet(page), "Delete").tap();
  await expect(text(page, "No buckets yet")).toBeVisible();
  await expect(profileTab(page, "Buckets 0")).toBeVisible();
});

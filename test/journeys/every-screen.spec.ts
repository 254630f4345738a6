import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { about } from "#test/support/community";
import { test } from "#test/support/journey";
import { mediaCase } from "#test/support/media-case";
import { publishFile } from "#test/support/publishing";
import {
  button,
  card,
  chooseFile,
  field,
  heading,
  holdRequests,
  link,
  navLink,
  profileTab,
  sheet,
  signInOnScreen,
  text,
  visit,
} from "#test/support/screens";
import type { TestSite } from "#test/support/site";

const OVERFULL = {
  username: "w".repeat(20),
  displayName: "W".repeat(50),
  headline: "هوية بصرية وتغليف ".repeat(4).slice(0, 60),
  location: "東京都渋谷区".repeat(10),
  bio: `<b>"Marks"</b> & $& 👩‍🎨\n${"packs and type ".repeat(9)}`,
  about: "Nine years of identity work. ".repeat(34),
  specialties: ["Logo design", "Packaging", "M".repeat(30), "レタリング", "خط"],
  links: [`kiln.example/${"long".repeat(40)}`, "b.example", "c.example", "d.example"],
  availableForHire: true,
};

/** Checks the screen in both themes. With SCREENSHOTS set to a folder, it also keeps a picture of each. */
const inspect = async (page: Page, name: string) => {
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await page.mouse.move(0, 0);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(
      (scheme) => document.documentElement.style.colorScheme === scheme,
      colorScheme,
    );
    const folder = process.env.SCREENSHOTS;
    if (folder)
      await page.screenshot({
        path: `${folder}/${page.viewportSize()?.width}-${name}-${colorScheme}.png`,
      });
    // Only colours differ between the themes.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await (colorScheme === "dark"
      ? axe
      : axe.withRules(["color-contrast", "link-in-text-block"])
    ).analyze();
    expect
      .soft(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
        ),
        `${name}, ${colorScheme}`,
      )
      .toEqual([]);
  }
};

const inspectSheet = async (page: Page, opener: string) => {
  await button(page, opener).click();
  await expect(sheet(page)).toBeVisible();
  await inspect(page, opener);
  await page.keyboard.press("Escape");
  await expect(sheet(page)).toBeHidden();
};

const furnish = async (site: TestSite) => {
  const designer = await site.member(OVERFULL);
  const fan = await site.member({ displayName: "Fern", username: "fern" });
  const shot = await publishFile(designer, mediaCase("plain.jpg"), {
    title: "M".repeat(64),
    description: OVERFULL.bio,
    tags: ["logo", "m".repeat(24)],
  });
  await publishFile(designer, mediaCase("uneven-delays.gif"), { category: "animation" });
  const bucket = await designer.call("createBucket", {
    body: { name: "B".repeat(40), description: OVERFULL.bio },
  });
  await designer.call("addToBucket", { params: { id: bucket.id, shotId: shot.id } });
  await fan.call("followUser", about(designer));
  await fan.call("likeShot", about(shot));
  await fan.call(
    "sendEnquiry",
    about(designer, { body: { workType: "other", message: OVERFULL.bio } }),
  );
  await designer.call("blockUser", about(await site.member()));
  return { designer, shot, bucket };
};

test.describe.configure({ timeout: 180_000 });

test("axe finds nothing on a visitor's screens, and a full header leaves room for work", async ({
  page,
  site,
}) => {
  const { designer, shot } = await furnish(site);
  await page.setViewportSize({ width: 360, height: 640 });
  await visit(page, `/${designer.username}`);
  await expect(card(page, shot.title).locator("img")).toBeInViewport({ ratio: 1 });
  await expect(text(page, shot.title)).toBeInViewport({ ratio: 1 });
  await inspect(page, "profile");
  await inspectSheet(page, "Get in touch");
  await inspectSheet(page, "More");

  const steps = [
    ["about", profileTab(page, "About")],
    ["followers", link(page, "1 follower")],
    ["empty-profile", link(page, /^Fern/)],
    ["home", navLink(page, "Home")],
    ["shot", card(page, shot.title)],
    ["search", link(page, "#logo")],
    ["recent-searches", button(page, "Clear search")],
    ["sign-in", navLink(page, "Profile")],
  ] as const;
  for (const [name, way] of steps) {
    const before = page.url();
    await way.click();
    await expect(page).not.toHaveURL(before);
    await inspect(page, name);
  }

  await signInOnScreen(page, site, "new@studio.example");
  await field(page, "Username").fill("newcomer");
  await inspect(page, "username");
  await button(page, "Continue").click();
  await expect(link(page, "Add a photo")).toBeVisible();
  await inspect(page, "new-profile");
  await navLink(page, "Home").click();
  await inspectSheet(page, "Report shot");
});

test("axe finds nothing on a member's screens", async ({ page, site, signInAs }) => {
  const { designer, shot } = await furnish(site);
  await designer.call("setFeatured", { body: { shotIds: [shot.id] } });
  await signInAs(designer);
  await visit(page, "/me");
  const enter = async (name: string, way = link(page, name), title: string = name) => {
    await way.click();
    await expect(heading(page, title)).toBeVisible();
    await inspect(page, name);
  };
  await inspect(page, "my-profile");

  await enter("Edit profile");
  await inspectSheet(page, "Preview");
  await chooseFile(page, mediaCase("plain.jpg"), "Add photo");
  await expect(button(page, "Zoom in")).toBeVisible();
  await inspect(page, "crop");
  await button(sheet(page), "Close").click();
  await expect(sheet(page)).toBeHidden();
  await page.goBack();
  for (const name of ["Arrange", "Enquiries"]) {
    await enter(name);
    await page.goBack();
  }
  await enter("own-shot", card(page, shot.title), shot.title);
  await inspectSheet(page, "Saved");
  await inspectSheet(page, "Delete shot");
  await enter("Edit shot");

  await visit(page, "/me?tab=buckets");
  await inspect(page, "buckets");
  await enter("bucket", link(page, /^B{40}/), "B".repeat(40));
  await inspectSheet(page, "Rename bucket");
  await enter("Activity", navLink(page, "Activity"));
  await enter("New shot", navLink(page, "Upload"));
  await chooseFile(page, mediaCase("plain.jpg"));
  await expect(button(page, "Next")).toBeVisible();
  await inspect(page, "upload-preview");
  await enter("upload-details", button(page, "Next"), "New shot");
  await field(page, "Title").fill("Dunes");
  await button(page, "Print").tap();
  await holdRequests(page, "**/api/shots?wait=true");
  await enter("upload-progress", button(page, "Publish"), "New shot");

  await visit(page, "/me");
  await inspect(page, "uploading");
  await enter("Settings");
  await inspectSheet(page, "Delete account");
  await enter("Blocked members");
});

test.describe("on a desktop", () => {
  test.use({ viewport: { width: 1280, height: 820 }, isMobile: false, hasTouch: false });

  test("axe finds nothing, About stands beside the work, and the keyboard opens a shot", async ({
    page,
    site,
  }) => {
    const { designer, shot } = await furnish(site);
    await visit(page, "/");
    await inspect(page, "home");
    await card(page, shot.title).press("Enter");
    await expect(heading(page, shot.title)).toBeVisible();
    await inspect(page, "shot");
    await inspectSheet(page, `Zoom: ${shot.title}`);

    await visit(page, `/${designer.username}`);
    await expect(page.getByRole("tab")).toHaveCount(2);
    await expect(heading(page, "About")).toBeVisible();
    await inspect(page, "profile");

    await navLink(page, "Search").click();
    await navLink(page, "Tackwall").click();
    await expect(button(page, "Popular")).toBeVisible();
    await expect(page).toHaveURL("/");
  });
});

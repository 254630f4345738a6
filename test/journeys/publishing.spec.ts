import { expect, type Route } from "@playwright/test";
import { doubleTap } from "#test/support/fingers";
import { test } from "#test/support/journey";
import { mediaCase } from "#test/support/media-case";
import {
  button,
  chooseFile,
  describeShot,
  expectCards,
  field,
  heading,
  holdRequests,
  navLink,
  text,
  visit,
} from "#test/support/screens";
import type { TestSite } from "#test/support/site";

const storedTitles = async (site: TestSite) =>
  (await site.context.models.Shot.findAll()).map(({ title, status }) => `${title}: ${status}`);

test.beforeEach(async ({ page, site, signInAs }) => {
  await signInAs(await site.member());
  await visit(page, "/me");
});

test("files are judged by their bytes before upload, and can be dropped or pasted", async ({
  page,
}) => {
  await navLink(page, "Upload").tap();
  const reasons = {
    "399x300.png": /at least 400×300/,
    "empty.png": /empty/,
    "vector.svg": /isn't supported/,
    "photo.heic": /HEIC/,
  };
  for (const [file, reason] of Object.entries(reasons)) {
    await chooseFile(page, mediaCase(file));
    await expect(page.getByRole("alert")).toHaveText(reason);
  }

  const handOver = async (how: "drop" | "paste", file: string) =>
    page.evaluate(
      ({ type, bytes }) => {
        const data = new DataTransfer();
        data.items.add(new File([new Uint8Array(bytes)], "work.jpg", { type: "image/jpeg" }));
        window.dispatchEvent(
          type === "drop"
            ? new DragEvent(type, { dataTransfer: data })
            : new ClipboardEvent(type, { clipboardData: data }),
        );
      },
      { type: how, bytes: [...mediaCase(file)] },
    );
  await handOver("drop", "really-a-png.JPG");
  await expect(text(page, /^PNG\s800 × 600/)).toBeVisible();
  await button(page, "Back").tap();
  await expect(button(page, "Keep the current file")).toBeVisible();
  await handOver("paste", "orientation-6-gps.jpg");
  await expect(text(page, /^JPG\s400 × 300/)).toBeVisible();
});

test("a draft and its file survive leaving and a reload, and go once published", async ({
  page,
  site,
}) => {
  await describeShot(page, mediaCase("plain.jpg"), "Dunes");
  await button(page, "Close").tap();
  await expect(page.getByRole("group", { name: "Dunes" })).toContainText("Draft");

  await visit(page, "/upload");
  await button(page, "Continue").tap();
  await expect(field(page, "Title")).toHaveValue("Dunes");
  await doubleTap(button(page, "Publish"));
  await expect(heading(page, "Dunes")).toBeVisible();
  expect(await storedTitles(site)).toEqual(["Dunes: published"]);

  await navLink(page, "Profile").tap();
  await expectCards(page, ["Dunes"]);
  await expect(page.getByRole("group", { name: "Dunes" })).toBeHidden();
});

test("cutting each step and losing each reply still gives exactly one shot", async ({
  page,
  site,
}) => {
  await describeShot(page, mediaCase("plain.jpg"), "Dunes");
  const cut = (route: Route) => route.abort();
  const loseReply = (route: Route) => route.fetch().then(() => route.abort());
  const faults = [
    ["**/api/media", cut],
    ["**/api/media", loseReply],
    ["**/api/uploads/**", cut],
    [
      "**/api/uploads/**",
      async (route: Route) =>
        route.fetch({ postData: mediaCase("plain.jpg") }).then(() => route.abort()),
    ],
    ["**/api/shots?wait=true", cut],
    ["**/api/shots?wait=true", loseReply],
    ["**/api/shots?wait=true", loseReply],
    ["**/api/shots/*", loseReply],
  ] as const;

  for (const [url, fault] of faults) {
    await page.route(url, fault, { times: 1 });
    const failed = page.waitForEvent(
      "requestfailed",
      (request) => request.failure()?.errorText === "net::ERR_FAILED",
    );
    await button(page, /^(Publish|Retry)$/).tap();
    await failed;
  }
  await button(page, "Retry").tap();
  await expect(heading(page, "Dunes")).toBeVisible();
  expect(await storedTitles(site)).toEqual(["Dunes: published"]);
});

test("an upload carries on behind the profile, where it stalls, is retried, cancelled and resumed", async ({
  page,
  site,
}) => {
  const row = page.getByRole("group", { name: "Dunes" });
  const startUpload = (label: string) =>
    Promise.all([page.waitForRequest("**/api/uploads/**"), button(page, label).tap()]);
  await page.clock.install();
  await describeShot(page, mediaCase("plain.jpg"), "Dunes");
  await page.route("**/api/uploads/**", () => {}, { times: 3 });
  await startUpload("Publish");
  await button(page, "Keep browsing").tap();
  await expect(row.getByRole("progressbar")).toBeVisible();

  await page.clock.fastForward("00:31");
  await expect(row).toContainText("The upload stalled");
  await startUpload("Retry");
  await button(row, "Cancel upload").tap();
  await button(row, "Continue").tap();
  expect(await storedTitles(site)).toEqual([]);

  await startUpload("Publish");
  await visit(page, "/me");
  await expectCards(page, ["Dunes"]);
  expect(await storedTitles(site)).toEqual(["Dunes: published"]);
});

test("a file that the server rejects names the reason, and another takes its place", async ({
  page,
  site,
}) => {
  await describeShot(page, mediaCase("truncated.jpg"), "Dunes");
  await button(page, "Publish").tap();
  await expect(page.getByRole("alert")).toContainText("damaged or incomplete");

  await button(page, "Change file").tap();
  await chooseFile(page, mediaCase("plain.jpg"));
  await button(page, "Next").tap();
  await button(page, "Publish").tap();
  await expect(heading(page, "Dunes")).toBeVisible();
  expect(await site.context.models.Shot.count({ where: { status: ["published", "failed"] } })).toBe(
    1,
  );
});

test("a second tab leaves a running upload alone", async ({ page, context, site }) => {
  await describeShot(page, mediaCase("plain.jpg"), "Dunes");
  const release = await holdRequests(page, "**/api/uploads/**");
  await Promise.all([page.waitForRequest("**/api/uploads/**"), button(page, "Publish").tap()]);

  const other = await context.newPage();
  await visit(other, "/me");
  await expect(other.getByRole("progressbar", { name: "Dunes" })).toBeVisible();
  release();
  await expect(heading(page, "Dunes")).toBeVisible();
  await expect(other.getByRole("progressbar", { name: "Dunes" })).toBeHidden();
  expect(await storedTitles(site)).toEqual(["Dunes: published"]);
});

import { describe, expect, test } from "vitest";
import { listReports } from "#server/features/reports/service";
import { about, addShot, listIds } from "#test/support/community";
import { mediaCase } from "#test/support/media-case";
import { filesOf, publishFile } from "#test/support/publishing";
import { useTestSite } from "#test/support/site";
import { dismissReport, restoreMember, suspendMember, takeDownShot } from "./service";

const OPERATOR = "safety@tackwall.example";
const site = useTestSite({ env: { OPERATOR_EMAIL: OPERATOR, LIMIT_REPORTS_PER_DAY: "3" } });

const SPAM = { body: { reason: "spam" } };
const reportsOn = async ({ username }, options) =>
  (await listReports(site.context, options)).filter((report) => report.username === username);
const recent = () => listIds(site.visitor, "listFeed", { query: { feed: "recent" } });

describe("reports", () => {
  test("one is mailed to the operator with its link, note and commands", async () => {
    const [reporter, designer] = [await site.member(), await site.member()];
    const shot = await addShot(site, designer);
    await reporter.call(
      "reportShot",
      about(shot, { body: { reason: "stolen_work", note: "<i>Mine</i>" } }),
    );

    const mail = await site.mailbox.waitFor(OPERATOR, new RegExp(designer.username));
    expect(mail.subject).toBe(`A shot by @${designer.username} was reported: stolen work`);
    for (const part of [
      `${site.url}/shots/${shot.id}`,
      "<i>Mine</i>",
      `tackwall take-down ${shot.id}`,
    ]) {
      expect(mail.text).toContain(part);
    }
    expect(mail.html).not.toContain("<i>");
  });

  test("a repeat adds nothing while the first is open, and a flood is cut off", async () => {
    const [reporter, designer] = [await site.member(), await site.member()];
    const report = (note) =>
      reporter.request("reportUser", about(designer, { body: { reason: "spam", note } }));
    await Promise.all([report(), report(), report(), report()]);
    const [first, ...repeats] = await reportsOn(designer);
    expect(repeats).toEqual([]);

    await dismissReport(site.context, first.id);
    expect(await reportsOn(designer)).toEqual([]);
    await Promise.all([report(), report("More")]);
    expect(await reportsOn(designer, { hasClosed: true })).toHaveLength(3);
    expect((await report("Even more")).error.message).toMatch(/limit is 3 reports a day/);
  });

  test("an unpublished shot can't be reported", async () => {
    const shot = await addShot(site, await site.member(), { status: "failed" });
    expect((await (await site.member()).request("reportShot", about(shot, SPAM))).status).toBe(404);
  });
});

test("taking a shot down hides it at once, removes its files and closes its reports", async () => {
  const [reporter, designer] = [await site.member(), await site.member()];
  const shot = await publishFile(designer, mediaCase("plain.png"));
  await reporter.call("reportShot", about(shot, SPAM));
  await reporter.call("reportUser", about(designer, SPAM));
  expect(await recent()).toContain(shot.id);

  await takeDownShot(site.context, `${site.url}/shots/${shot.id}-harbour-identity?from=a/b`);
  expect(await recent()).not.toContain(shot.id);
  expect((await designer.request("getShot", about(shot))).status).toBe(404);
  expect(await reportsOn(designer)).toMatchObject([{ shotId: null }]);
  await expect.poll(() => filesOf(site, shot.mediaId)).toEqual([]);
});

test("a suspended member is hidden and shut out until restored, and their old tokens stay dead", async () => {
  const designer = await site.member();
  const shot = await addShot(site, designer);
  await designer.call("listFeed");
  await expect.poll(recent).toContain(shot.id);

  await suspendMember(site.context, `@${designer.username.toUpperCase()}`);
  expect((await designer.request("listFeed")).status).toBe(401);
  expect((await site.visitor.request("getUser", about(designer))).status).toBe(404);
  expect(await recent()).not.toContain(shot.id);
  await expect(site.account(designer.email)).rejects.toThrow(
    `403 suspended: This account is suspended. To appeal, write to ${OPERATOR}`,
  );

  await restoreMember(site.context, designer.email);
  expect(await recent()).toContain(shot.id);
  expect((await designer.request("listFeed")).status).toBe(401);
  expect((await site.account(designer.email)).id).toBe(designer.id);
});

test("a file is served only while its owner and its shot are shown", async () => {
  const designer = await site.member();
  const shot = await addShot(site, designer);
  const key = `media/${shot.mediaId}/full.png`;
  await site.context.storage.write(key, mediaCase("plain.png"));
  const status = async () => (await fetch(`${site.url}/${key}`, { method: "HEAD" })).status;
  expect(await status()).toBe(200);
  await suspendMember(site.context, designer.username);
  expect(await status()).toBe(404);
  await restoreMember(site.context, designer.username);
  expect(await status()).toBe(200);

  // A deletion whose job no worker has taken yet.
  await shot.update({ status: "deleted" });
  await site.context.db.signal("hidden", shot.id);
  expect(await status()).toBe(404);
});

test("an unknown target is named", async () => {
  await expect(suspendMember(site.context, `${site.url}/nobody`)).rejects.toThrow(
    "There is no member nobody",
  );
  await expect(takeDownShot(site.context, "zzz")).rejects.toThrow("There is no shot zzz");
  await expect(dismissReport(site.context, "zzz")).rejects.toThrow("There is no open report zzz");
});

test("a link to a page of a profile names its owner, not the page", async () => {
  const [designer] = [await site.member(), await site.member({ username: "followers" })];
  const suspended = await suspendMember(site.context, `${site.url}/${designer.username}/followers`);
  expect(suspended.id).toBe(designer.id);
});

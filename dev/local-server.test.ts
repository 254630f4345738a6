import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { check } from "proper-lockfile";
import { afterEach, describe, expect, onTestFinished, test } from "vitest";
import { createClient } from "#test/support/client";
import { mediaCase } from "#test/support/media-case";
import { submitFile } from "#test/support/publishing";
import { startTestSite, useTestSite } from "#test/support/site";

const site = useTestSite();

test("with a data folder, accounts and sign-ins outlast a restart, and the folder is locked meanwhile", async () => {
  const dataDir = await mkdtemp(join(tmpdir(), "tackwall-data-"));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const first = await startTestSite({ dataDir });
  const { accessToken, id } = await first.member();
  expect(await check(join(dataDir, "database"))).toBe(true);
  await first.close();

  const second = await startTestSite({ dataDir, snapshot: undefined });
  onTestFinished(second.close);
  expect(await createClient(second.url, accessToken).call("getMe")).toMatchObject({ id });
});

test("the mailbox lists an address's mail newest first, and shows it as text", async () => {
  const designer = await site.member({ email: "ines+work@studio.example" });
  const client = await site.member({ displayName: "<img src=x>" });
  await client.call("sendEnquiry", {
    params: { id: designer.id },
    body: { workType: "other", message: "Hi" },
  });
  await site.mailbox.waitFor(designer.email, /enquiry/);

  expect(
    await (await fetch(`${site.url}/dev/mail.json?to=Ines+work@studio.example`)).json(),
  ).toMatchObject([
    { to: designer.email, replyTo: client.email, subject: "New enquiry from <img src=x>" },
    { replyTo: null, text: expect.stringMatching(/\d{6}/), html: expect.stringContaining("<html") },
  ]);
  const page = await (await fetch(`${site.url}/dev/mail`)).text();
  expect(page).toContain("New enquiry from &lt;img src=x&gt;");
  expect(page).not.toContain("<img");
});

describe("switches", () => {
  const switchOn = (body) =>
    fetch(`${site.url}/dev/switches`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
  afterEach(() => fetch(`${site.url}/dev/switches`, { method: "DELETE" }));

  test("unauthorized refuses tokens and refreshes, but not visitors", async () => {
    const { request, refreshToken } = await site.member();
    await switchOn({ fault: "unauthorized", times: 2 });
    expect((await site.visitor.request("listFeed")).status).toBe(200);
    expect((await request("getMe")).status).toBe(401);
    expect((await site.visitor.request("refreshTokens", { body: { refreshToken } })).status).toBe(
      401,
    );
    expect((await request("getMe")).status).toBe(200);
  });

  test("conflict makes every username taken", async () => {
    await switchOn({ fault: "conflict" });
    await expect(site.member()).rejects.toThrow("claimUsername answered 409");
  });

  test("timeout leaves an operation unanswered", async () => {
    await switchOn({ fault: "timeout", operation: "getSite" });
    await expect(
      fetch(`${site.url}/api/site`, { signal: AbortSignal.timeout(200) }),
    ).rejects.toThrow(/timeout/);
    expect((await site.visitor.request("getHealth")).status).toBe(200);
  });

  test("rejected_media fails a good file in processing", async () => {
    const member = await site.member();
    await switchOn({ fault: "rejected_media", times: 1 });
    expect(await submitFile(member, mediaCase("plain.png"))).toMatchObject({ status: "failed" });
    expect(await submitFile(member, mediaCase("plain.png"))).toMatchObject({ status: "published" });
  });

  test("an unknown fault is refused", async () => {
    expect((await switchOn({ fault: "flood" })).status).toBe(422);
  });
});

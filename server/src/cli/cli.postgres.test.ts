import { once } from "node:events";
import { rm } from "node:fs/promises";
import { request } from "node:http";
import { createInterface } from "node:readline";
import { execa } from "execa";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { inRepository } from "#scripts/paths";
import { bundleServer } from "#scripts/release";
import { about, addShot } from "#test/support/community";
import { signUp } from "#test/support/people";
import { createPostgresDatabase, useTestSite } from "#test/support/site";

const FOLDER = inRepository(`.cache/cli-${process.pid}`);
const BUNDLE = `${FOLDER}/tackwall.js`;

const site = useTestSite();

beforeAll(() => bundleServer(BUNDLE));
afterAll(() => rm(FOLDER, { recursive: true }));

const tackwall = (args, changes) => {
  const { siteUrl, databaseUrl, smtpUrl, authSecret, storage } = site.context.settings;
  const env = {
    PATH: process.env.PATH,
    PORT: "0",
    SITE_URL: siteUrl,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "hello@tackwall.example",
    AUTH_SECRET: authSecret,
    MEDIA_DIR: storage.dir,
    ...changes,
  };
  const options = { env, extendEnv: false, reject: false };
  const child = execa(process.execPath, [BUNDLE, ...args], options);
  onTestFinished(() => void child.kill("SIGKILL"));
  return child;
};

const watchLog = ({ stdout }) => {
  const lines = createInterface(stdout);
  return (message) =>
    new Promise((resolve) =>
      lines.on("line", (line) => line.includes(message) && resolve(JSON.parse(line))),
    );
};

test("a start that can't work names the settings at fault", async () => {
  const [unset, unreachable] = await Promise.all([
    tackwall(["serve"], { AUTH_SECRET: "", PORT: "x" }),
    tackwall(["worker"], { DATABASE_URL: `${site.context.settings.databaseUrl}_missing` }),
  ]);
  expect(unset).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/PORT must.*\n.*AUTH_SECRET is missing$/),
  });
  expect(unreachable).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Can't connect to DATABASE_URL: .* does not exist$/),
  });
});

test("migrate sets up an empty database", async () => {
  const { stdout } = await tackwall(["migrate"], {
    DATABASE_URL: await createPostgresDatabase({ isEmpty: true }),
  });
  expect(stdout).toContain("001-people");
  expect(stdout).toContain("The database is up to date.");
});

test("moderation commands reach a running server at once", async () => {
  const [reporter, designer] = [await site.member(), await site.member()];
  const shot = await addShot(site, designer);
  await reporter.call("reportShot", about(shot, { body: { reason: "spam", note: "One\nTwo" } }));
  await designer.call("listFeed");

  expect((await tackwall(["reports"])).stdout).toMatch(
    new RegExp(`reported: spam\n.*${shot.id}\n.*\n  > One\n  > Two$`),
  );
  expect((await tackwall(["suspend", designer.username])).stdout).toBe(
    `Suspended @${designer.username}.`,
  );
  expect((await designer.request("listFeed")).status).toBe(401);

  await Promise.all([tackwall(["restore", designer.email]), tackwall(["take-down", shot.id])]);
  expect(await site.visitor.call("getUser", about(designer))).toMatchObject({ shotsCount: 0 });
});

test("SIGTERM lets a running request finish, and then the process ends", async () => {
  const server = tackwall(["serve"]);
  const logged = watchLog(server);
  const { port } = await logged("is ready");
  const headers = { "content-type": "application/json", expect: "100-continue" };
  const running = request({
    host: "127.0.0.1",
    port,
    method: "POST",
    path: "/api/auth/email/start",
    headers,
  });
  await once(running, "continue");

  server.kill("SIGTERM");
  await logged("Finishing");
  server.kill("SIGINT");
  const [response] = await once(running.end('{"email":"late@studio.example"}'), "response");
  expect(response.statusCode).toBe(204);
  expect(await server).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('"status":204'),
  });
});

test("a worker runs the jobs that a server leaves", async () => {
  const env = { DATABASE_URL: await createPostgresDatabase() };
  const [server, worker] = [tackwall(["serve", "--no-jobs"], env), tackwall(["worker"], env)];
  const { port } = await watchLog(server)("is ready");
  const remote = { url: `http://127.0.0.1:${port}`, mailbox: site.mailbox };
  const [client, designer] = [await signUp(remote), await signUp(remote)];
  await client.call("sendEnquiry", about(designer, { body: { workType: "other", message: "Hi" } }));

  expect(await site.mailbox.waitFor(designer.email, /enquiry/)).toMatchObject({
    replyTo: client.email,
  });
  worker.kill("SIGTERM");
  expect(await worker).toMatchObject({ exitCode: 0 });
});

import { expect, onTestFinished, test } from "vitest";
import { createClient } from "#test/support/client";
import { about, WRONG_COUNTS } from "#test/support/community";
import { mediaCase } from "#test/support/media-case";
import { uniqueEmail } from "#test/support/people";
import { download, shotBody, uploadFile } from "#test/support/publishing";
import { WEED } from "#test/support/seaweed";
import { type Cluster, type StorageKind, startCluster } from "./cluster";
import { type Crowd, isFullRun, LEDGER_QUERIES, PATIENCE_MS, startCrowd } from "./crowd";

const KILLS = isFullRun ? 20 : 3;
const STORAGE_KINDS: StorageKind[] = isFullRun ? ["folder", "s3"] : ["folder"];

const WRONG_EVENTS = `
  WITH due AS (
    SELECT user_id AS actor_id, owner_id AS recipient_id, 'like' AS type, shot_id
      FROM likes JOIN shots ON shots.id = shot_id
    UNION SELECT follower_id, followee_id, 'follow', NULL FROM follows
    UNION SELECT buckets.owner_id, shots.owner_id, 'bucket_add', shot_id
      FROM bucket_items JOIN buckets ON buckets.id = bucket_id JOIN shots ON shots.id = shot_id
  ), wanted AS (SELECT * FROM due WHERE actor_id <> recipient_id),
  found AS (SELECT actor_id, recipient_id, type, shot_id FROM activity_events)
  (TABLE wanted EXCEPT ALL TABLE found) UNION ALL (TABLE found EXCEPT ALL TABLE wanted)`;

type Probes = Record<string, (serverUrl: string) => Promise<{ status: number }>>;
type Fault = (cluster: Cluster, crowd: Crowd) => Promise<void>;

const expectUnavailable = async ({ urls }: Cluster, probes: Probes) => {
  const tooLate = new Promise<{ status: string }>((resolve) =>
    setTimeout(resolve, PATIENCE_MS, { status: "no answer" }).unref(),
  );
  await Promise.all(
    Object.entries(probes).flatMap(([name, probe]) =>
      urls.map(async (url) =>
        expect.soft((await Promise.race([probe(url), tooLate])).status, name).toBe(503),
      ),
    ),
  );
};

const databaseProbes = ({ members: [{ accessToken, refreshToken }] }: Crowd): Probes => ({
  health: (url) => createClient(url).request("getHealth"),
  reading: (url) => createClient(url, accessToken).request("getMe"),
  writing: (url) => createClient(url, accessToken).request("updateMe", { body: { bio: "Hi" } }),
  refreshing: (url) => createClient(url).request("refreshTokens", { body: { refreshToken } }),
});

const restartPostgres: Fault = async (cluster, crowd) => {
  await cluster.postgres.halt();
  await expectUnavailable(cluster, databaseProbes(crowd));
  await cluster.postgres.resume();
};

const losePostgresMachine: Fault = async (cluster, crowd) => {
  cluster.database.silence();
  await expectUnavailable(cluster, databaseProbes(crowd));
  cluster.database.mend();
};

const takeSmtpAway: Fault = async (cluster, { members: [sender, designer] }) => {
  cluster.smtp[isFullRun ? "silence" : "cut"]();
  const body = { workType: "freelance", message: "Are you free in May?" };
  await sender.call("sendEnquiry", about(designer, { body }));
  await expectUnavailable(cluster, {
    "signing in": (url) =>
      createClient(url).request("startEmailSignIn", { body: { email: uniqueEmail() } }),
  });
  const failedMail = "SELECT 1 FROM pgboss.job WHERE name LIKE '%enquiry%' AND state = 'retry'";
  await expect.poll(() => cluster.query(failedMail)).toHaveLength(1);
  cluster.smtp.mend();
};

const takeStorageAway: Fault = async (cluster, { members: [member], tally }) => {
  const mediaId = await uploadFile(member, mediaCase("plain.png"));
  const { items } = await member.call("listUserShots", about(member));
  await cluster.storage.cut();
  await expectUnavailable(cluster, {
    publishing: (url) =>
      createClient(url, member.accessToken).request("createShot", { body: shotBody(mediaId) }),
    "a thumbnail": (url) => fetch(items[0].media.thumbUrl.replace(cluster.url, url)),
  });
  const setbacks = () => tally.unavailable + tally.dropped;
  await expect.poll(setbacks).toBeGreaterThan(setbacks());
  await cluster.storage.mend();
};

const FAULTS: Fault[] = [
  takeStorageAway,
  takeSmtpAway,
  ...Array.from(
    { length: KILLS },
    (_, kill): Fault =>
      (cluster) =>
        cluster.killServer(kill % 2),
  ),
  restartPostgres,
  losePostgresMachine,
];

test.for(STORAGE_KINDS)(
  `two servers on %s storage lose nothing to ${KILLS} kills and outages of PostgreSQL, SMTP and storage`,
  async (storageKind, { skip }) => {
    skip(storageKind === "s3" && !WEED, "SeaweedFS (weed) isn't installed");
    const ended = new AbortController();
    onTestFinished(() => ended.abort());
    const cluster = await startCluster(storageKind);
    const crowd = await startCrowd(cluster, ended.signal);
    const { tally, ledger, members } = crowd;

    for (const fault of FAULTS) {
      await fault(cluster, crowd);
      expect(cluster.crashes).toEqual([]);
      await expect.poll(() => tally.acknowledged).toBeGreaterThan(tally.acknowledged + 60);
    }
    await crowd.stop();

    const withStatus = (test: string) => cluster.query(`SELECT * FROM shots WHERE status ${test}`);
    await expect.poll(() => withStatus("= 'processing'")).toEqual([]);
    expect(await withStatus("<> 'published'")).toEqual([]);
    for (const [kind, sql] of Object.entries(LEDGER_QUERIES)) {
      const stored = (await cluster.query<{ entry: string }>(sql)).map(({ entry }) => entry);
      expect(stored, kind).not.toEqual([]);
      expect(stored.sort(), kind).toEqual([...ledger[kind as keyof typeof ledger]].sort());
    }
    expect(await cluster.query(WRONG_COUNTS)).toEqual([]);
    expect(await cluster.query(WRONG_EVENTS)).toEqual([]);
    const files =
      "SELECT unnest(ARRAY[thumb_key, full_key]) AS key FROM media_assets WHERE state = 'ready'";
    for (const { key } of await cluster.query<{ key: string }>(files)) {
      expect((await download(`${cluster.url}/${key}`)).length).toBeGreaterThan(0);
    }
    const enquiryMails = () =>
      cluster.mailbox.list(members[1].email).filter(({ text }) => text.includes("free in May"));
    await expect.poll(enquiryMails).not.toEqual([]);
    expect((await members[1].call("listEnquiries")).items).toHaveLength(1);
    expect(crowd.wrongAnswers).toEqual([]);
    expect(cluster.crashes).toEqual([]);
    console.log({ storageKind, shots: ledger.shots.size, requests: tally });
  },
);

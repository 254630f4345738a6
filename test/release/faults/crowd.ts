import { setTimeout as sleep } from "node:timers/promises";
import type { Operation } from "@tackwall/contract/api";
import fc from "fast-check";
import { createClient, type Input, type ReplyOf } from "#test/support/client";
import { mediaCase } from "#test/support/media-case";
import { signUp, type TestMember } from "#test/support/people";
import { publishFile, sendFile, shotBody } from "#test/support/publishing";
import type { Cluster } from "./cluster";

export const isFullRun = process.env.FAULTS === "full";

/** The app waits 10 seconds. The short run shares its machine, so it only looks for hangs. */
export const PATIENCE_MS = isFullRun ? 10_000 : 30_000;

const MEMBERS = 6;
const PAUSE_MS = 40;
/** Each member keeps this many shots in processing, so that every fault meets running jobs. */
const SHOTS_IN_FLIGHT = 2;

const Step = fc.record({
  action: fc.constantFrom("publish", "like", "like", "follow", "save"),
  choice: fc.nat(),
  isWanted: fc.constantFrom(true, true, true, false),
});
type Step = typeof Step extends fc.Arbitrary<infer Value> ? Value : never;

type Person = TestMember & { bucketId: string; processing: string[] };

/** What the servers acknowledged, each entry in the form of `LEDGER_QUERIES`. */
export type Ledger = Record<keyof typeof LEDGER_QUERIES, Set<string>>;

export const LEDGER_QUERIES = {
  shots: "SELECT owner_id || ' ' || id AS entry FROM shots",
  likes: "SELECT user_id || ' ' || shot_id AS entry FROM likes",
  follows: "SELECT follower_id || ' ' || followee_id AS entry FROM follows",
  saves: "SELECT bucket_id || ' ' || shot_id AS entry FROM bucket_items",
};

export type Crowd = {
  members: TestMember[];
  ledger: Ledger;
  /** Each reply that was slow, or neither a success nor a 503. */
  wrongAnswers: string[];
  tally: { acknowledged: number; unavailable: number; dropped: number };
  /** Lets everyone finish what they are doing. */
  stop: () => Promise<void>;
};

/** Members who publish, like, follow and save, each repeating a request until it is acknowledged. */
export const startCrowd = async (cluster: Cluster, signal: AbortSignal): Promise<Crowd> => {
  const ledger: Ledger = {
    shots: new Set(),
    likes: new Set(),
    follows: new Set(),
    saves: new Set(),
  };
  const tally = { acknowledged: 0, unavailable: 0, dropped: 0 };
  const wrongAnswers: string[] = [];
  const published: string[] = [];
  let turn = 0;
  let isStopping = false;

  const persist = async <Reply extends { status: number }>(
    what: string,
    send: (serverUrl: string) => Promise<Reply>,
  ): Promise<Reply> => {
    for (;;) {
      await sleep(PAUSE_MS, undefined, { signal });
      const startedAt = performance.now();
      const reply = await send(cluster.urls[turn++ % 2] ?? "").catch((error) => {
        // This is how fetch reports a lost connection.
        if (!(error instanceof TypeError)) throw error;
      });
      if (performance.now() - startedAt > PATIENCE_MS) wrongAnswers.push(`${what} hung`);
      if (!reply) tally.dropped++;
      else if (reply.status === 503) tally.unavailable++;
      else if (reply.status >= 300) throw new Error(`${what} answered ${reply.status}`);
      else {
        tally.acknowledged++;
        return reply;
      }
    }
  };

  const call = async <Name extends Operation>(
    { accessToken }: Person,
    name: Name,
    input: Input,
  ): Promise<ReplyOf<Name>> =>
    (await persist(name, (url) => createClient(url, accessToken).request(name, input))).body;

  const publish = async (person: Person, { choice }: Step): Promise<void> => {
    const file = mediaCase(choice % 16 === 0 ? "odd-size-444.mp4" : "plain.png");
    const body = { mime: "image/png", sizeBytes: file.length };
    const { id, upload } = await call(person, "createMedia", { body });
    await persist("upload", (url) =>
      sendFile({ ...upload, url: upload.url.replace(`${cluster.url}/`, `${url}/`) }, file),
    );
    const shot = await call(person, "createShot", { body: shotBody(id) });
    ledger.shots.add(`${person.id} ${shot.id}`);
    person.processing.push(shot.id);
  };

  const checkOldest = async (person: Person): Promise<void> => {
    const shot = await call(person, "getShot", { params: { id: person.processing.shift() ?? "" } });
    if (shot.status === "failed") throw new Error(`A shot failed: ${shot.failureReason}`);
    (shot.status === "published" ? published : person.processing).push(shot.id);
  };

  const perform = async (person: Person, step: Step): Promise<void> => {
    const pick = (ids: string[]): string => ids[step.choice % ids.length] ?? "";
    const toggle = async (
      entries: Set<string>,
      entry: string,
      [on, off]: [Operation, Operation],
      params: Input["params"],
    ): Promise<void> => {
      await call(person, step.isWanted ? on : off, { params });
      entries[step.isWanted ? "add" : "delete"](entry);
    };
    const shotId = pick(published);
    const otherId = pick(people.filter((other) => other !== person).map(({ id }) => id));
    switch (step.action) {
      case "publish":
        return person.processing.length < SHOTS_IN_FLIGHT
          ? publish(person, step)
          : checkOldest(person);
      case "like":
        return toggle(ledger.likes, `${person.id} ${shotId}`, ["likeShot", "unlikeShot"], {
          id: shotId,
        });
      case "follow":
        return toggle(ledger.follows, `${person.id} ${otherId}`, ["followUser", "unfollowUser"], {
          id: otherId,
        });
      case "save":
        return toggle(
          ledger.saves,
          `${person.bucketId} ${shotId}`,
          ["addToBucket", "removeFromBucket"],
          { id: person.bucketId, shotId },
        );
    }
  };

  const join = async (): Promise<Person> => {
    const member = await signUp(cluster);
    const bucket = await member.call("createBucket", { body: { name: "Keepers" } });
    const shot = await publishFile(member, mediaCase("plain.png"));
    ledger.shots.add(`${member.id} ${shot.id}`);
    published.push(shot.id);
    return { ...member, bucketId: bucket.id, processing: [] };
  };

  const keepBusy = async (person: Person, seed: number): Promise<void> => {
    for (const step of fc.sample(fc.noBias(Step), { seed, numRuns: 15_000 })) {
      if (isStopping || signal.aborted) return;
      await perform(person, step).catch((error) => wrongAnswers.push(error.message));
    }
  };

  const people = await Promise.all(Array.from({ length: MEMBERS }, join));
  const busy = Promise.all(people.map(keepBusy));
  const stop = async (): Promise<void> => {
    isStopping = true;
    await busy;
  };
  return { members: people, ledger, wrongAnswers, tally, stop };
};

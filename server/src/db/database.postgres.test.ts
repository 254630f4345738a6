import { EventEmitter, once } from "node:events";
import { expect, test } from "vitest";
import { useTestSite } from "#test/support/site";

const site = useTestSite();

test("models, queries, signals and nested transactions all roll back together", async () => {
  const { db, models } = site.context;
  const heard = [];
  db.onSignal("hidden", (id) => heard.push(id));
  const failing = db.transaction(async () => {
    await models.User.create({ email: "a@studio.example" });
    await db.transaction(() =>
      db.query("INSERT INTO users (id, email) VALUES ('b', 'b@studio.example')"),
    );
    await db.signal("hidden", "b");
    expect(await models.User.count()).toBe(2);
    throw new Error("Undo");
  });
  await expect(failing).rejects.toThrow("Undo");
  expect([await models.User.count(), heard]).toEqual([0, []]);
});

test("the loser of a deadlock is run again", async () => {
  const { db } = site.context;
  const meeting = new EventEmitter();
  const bothHoldOne = once(meeting, "2");
  let runs = 0;
  const cross = (first, second) =>
    db.transaction(async () => {
      await db.query(`SET LOCAL deadlock_timeout = 20; SELECT pg_advisory_xact_lock(${first})`);
      meeting.emit(String(++runs));
      await bothHoldOne;
      await db.query(`SELECT pg_advisory_xact_lock(${second})`);
    });
  await Promise.all([cross(1, 2), cross(2, 1)]);
  expect(runs).toBe(3);
});

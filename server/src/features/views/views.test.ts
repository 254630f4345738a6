import { expect, test } from "vitest";
import { DAY } from "#server/time";
import { useClock } from "#test/support/clock";
import { about, addShot } from "#test/support/community";
import { useTestSite } from "#test/support/site";

const site = useTestSite({ env: { TRUST_PROXY: "1" } });
const clock = useClock();

test("a view counts once per viewer, shot and day, and never for the owner or a mere read", async () => {
  // Start at noon, so that the day changes only when the test says so.
  clock.advance(1.5 * DAY - (Math.floor(Date.now() / 1000) % DAY));
  const [ana, ben] = [await site.member(), await site.member()];
  const shot = await addShot(site, ana);
  const countAfterView = async (client, address = "192.0.2.1") => {
    await client.call("viewShot", about(shot, { headers: { "x-forwarded-for": address } }));
    return (await site.visitor.call("getShot", about(shot))).viewsCount;
  };

  expect(await countAfterView(ana)).toBe(0);
  expect(await countAfterView(ben)).toBe(1);
  expect(await countAfterView(ben, "192.0.2.2")).toBe(1);
  expect(await countAfterView(site.visitor)).toBe(2);
  expect(await countAfterView(site.visitor)).toBe(2);
  expect(await countAfterView(site.visitor, "192.0.2.2")).toBe(3);
  clock.advance(DAY);
  expect(await countAfterView(site.visitor)).toBe(4);
});

import fc from "fast-check";
import { useSession } from "@/lib/auth/session";
import { useToast } from "@/lib/toast";
import { forAll } from "@/testing/property";
import { queryClient } from "./query-client";
import { recount, useWishes, wish } from "./wishes";

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A like whose requests wait until the test answers them. */
const newLike = () => {
  const like = {
    key: "like:1",
    onServer: false,
    cached: false,
    inFlight: [],
    shown: () => useWishes.getState()[like.key] ?? like.cached,
    send: (isOn) => new Promise((accept, refuse) => like.inFlight.push({ isOn, accept, refuse })),
    record: (isOn) => Object.assign(like, { cached: isOn }),
    answer: (verdict) => {
      const request = like.inFlight.shift();
      if (request && verdict === "accept") like.onServer = request.isOn;
      request?.[verdict]();
      return settle();
    },
  };
  return like;
};

test("any run of taps and replies ends on the last wish, or rolls back to the server's state", () =>
  forAll(fc.array(fc.constantFrom("tap", "tap", "accept", "refuse")), async (events) => {
    const like = newLike();
    let expected = false;
    for (const event of events) {
      if (event === "tap") {
        expected = !expected;
        void wish(like, expected);
      } else {
        if (event === "refuse") expected = like.onServer;
        await like.answer(event);
      }
      expect(like.shown()).toBe(expected);
      expect(like.inFlight.length).toBeLessThanOrEqual(1);
    }
    while (like.inFlight.length > 0) await like.answer("accept");

    expect(like).toMatchObject({ onServer: expected, cached: expected });
    expect(useWishes.getState()).toEqual({});
  }));

test("a refusal is explained", async () => {
  useToast.setState({ message: undefined });
  const like = newLike();
  void wish(like, true);
  await like.answer("refuse");
  expect(useToast.getState().message).toBe("Couldn't save — try again");
});

test("a slow read from before the tap doesn't undo it", async () => {
  const like = newLike();
  let finishRead: () => void;
  const queryFn = () => new Promise((resolve) => (finishRead = () => resolve(like.record(false))));
  void queryClient.prefetchQuery({ queryKey: ["feed"], queryFn });
  void wish(like, true);
  await like.answer("accept");

  finishRead();
  expect(like.shown()).toBe(true);
  await settle();
  expect(like.cached).toBe(true);
});

test("a wish doesn't pass to the next account", async () => {
  useSession.setState({ account: { id: "first", username: "first" } });
  const like = newLike();
  void wish(like, true);
  useSession.setState({ account: { id: "other", username: "other" } });
  await like.answer("accept");
  expect(like.shown()).toBe(false);
});

test.each([
  [5, false, true, 6],
  [5, true, true, 5],
  [5, true, false, 4],
  [0, true, false, 0],
])("a count of %d, read with %p and now %p, is %d", (count, wasOn, isOn, expected) => {
  expect(recount(count, wasOn, isOn)).toBe(expected);
});

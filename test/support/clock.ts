import { afterAll, beforeAll, vi } from "vitest";

export type Clock = { advance: (seconds: number) => void };

/** Lets a file's tests skip ahead in time. The clocks keep running, and timers stay real. */
export const useClock = (): Clock => {
  let skippedMs = 0;
  beforeAll(() => {
    const realNow = performance.now.bind(performance);
    vi.spyOn(performance, "now").mockImplementation(() => realNow() + skippedMs);
    vi.useFakeTimers({ toFake: ["Date"], shouldAdvanceTime: true });
  });
  afterAll(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });
  return {
    advance: (seconds) => {
      skippedMs += seconds * 1000;
      vi.setSystemTime(Date.now() + seconds * 1000);
    },
  };
};

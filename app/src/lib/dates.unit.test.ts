import { comingMonths, formatAgo, formatComingMonth, formatDay, isComingMonth } from "./dates";

/** A moment on the viewer's own clock, as the server sends it. */
const local = (time) => new Date(time).toISOString();

beforeEach(() => void jest.useFakeTimers({ now: new Date("2027-01-31T00:10") }));

test.each([
  ["2027-01-31T00:00", "Today"],
  ["2027-01-30T23:59", "Yesterday"],
  ["2027-01-30T00:00", "Yesterday"],
  ["2027-01-29T23:59", "29 Jan 2027"],
])("%s is %s by the viewer's calendar", (time, day) => {
  expect(formatDay(local(time))).toBe(day);
});

test("a phone whose clock is behind shows nothing as still to come", () => {
  expect(formatAgo(local("2027-02-01T09:00"))).toBe("a few seconds ago");
  expect(formatDay(local("2027-02-01T09:00"))).toBe("Today");
});

test("from the 31st, the coming months skip none", () => {
  const months = comingMonths();
  expect(new Set(months).size).toBe(12);
  expect([months[0], months[11]].map(formatComingMonth)).toEqual(["February", "January 2028"]);
  expect([null, "2026-12", "2027-01", ...months].filter(isComingMonth)).toEqual(months);
});

import moment from "moment";
import { hasNextSteps, isAvailabilityStale, nextStepsOf } from "./nudges";

const confirmed = (daysAgo) => ({ confirmedAt: moment().subtract(daysAgo, "days").toISOString() });

const COMPLETE = {
  avatarUrl: "https://wall.example/media/1",
  headline: "Lettering",
  shotsCount: 1,
  availableForHire: false,
  availability: confirmed(0),
  hasDismissedNextSteps: false,
};

test.each([
  [true, 59, false],
  [true, 60, true],
  [false, 400, false],
])("available %p, confirmed %d days ago: asking again is %p", (availableForHire, days, isStale) => {
  expect(isAvailabilityStale({ availableForHire, availability: confirmed(days) })).toBe(isStale);
});

test.each([
  ["Add a photo", { avatarUrl: null }],
  ["Write a headline", { headline: "" }],
  ["Publish your first shot", { shotsCount: 0 }],
  ["Set your availability", { availability: { confirmedAt: null } }],
])("'%s' is suggested until it is done or dismissed", (label, lacking) => {
  const me = { ...COMPLETE, ...lacking };
  expect(nextStepsOf(me).filter((step) => !step.isDone)).toMatchObject([{ label }]);
  expect([me, { ...me, hasDismissedNextSteps: true }, COMPLETE].map(hasNextSteps)).toEqual([
    true,
    false,
    false,
  ]);
});

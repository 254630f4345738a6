import { shotPath } from "@tackwall/contract/links";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { PublishedShot } from "@/lib/api/generated/types.gen";
import { ancestorsOf, findControl, launchApp, press, type } from "@/testing/app";
import { SITE } from "@/testing/http";
import { phone } from "@/testing/phone";
import { type Member, newMember, newShot, storeSession } from "@/testing/site";

let designer: Member;
let shot: PublishedShot;
beforeAll(async () => {
  designer = await newMember();
  await newShot(designer);
  shot = await newShot(designer);
});

/** Whether a view above this one would take over a sideways drag that began on it. */
const isDragTakenFrom = (view) => {
  const finger = {
    touchActive: true,
    previousPageX: 200,
    currentPageX: 100,
    previousPageY: 0,
    currentPageY: 0,
  };
  const touchHistory = {
    numberActiveTouches: 1,
    indexOfSingleActiveTouch: 0,
    mostRecentTimeStamp: 1,
    touchBank: [{ ...finger, currentTimeStamp: 1 }],
  };
  const event = { touchHistory, nativeEvent: { touches: [finger] } };
  return ancestorsOf(view).some(({ props }) => {
    if (!props.onMoveShouldSetResponderCapture) return false;
    props.onStartShouldSetResponderCapture(event);
    return props.onMoveShouldSetResponderCapture(event);
  });
};

test("a screen reader opens a card, and Share hands the system the shot's web link", async () => {
  const isIos = process.env.EXPO_OS === "ios";
  await launchApp(`tackwall://${designer.username}`);
  const card = await screen.findByRole("link", { name: RegExp(`^${shot.title}, by`) });
  fireEvent(card, isIos ? "accessibilityTap" : "accessibilityAction");
  await press("Share");

  const url = SITE + shotPath(shot);
  expect(phone.share.mock.calls).toMatchObject([[isIos ? { url } : { message: url }]]);
});

test("the zoom viewer and a sheet keep their touches from the page that opened them", async () => {
  storeSession(await newMember());
  await launchApp(`tackwall://shots/${shot.id}?in=all`);
  await findControl("Next shot");
  expect(isDragTakenFrom(await findControl(/^Zoom:/))).toBe(true);

  await press(/^Zoom:/);
  const zoomIn = await findControl("Zoom in");
  await waitFor(() => expect(isDragTakenFrom(zoomIn)).toBe(false));
  fireEvent(zoomIn, "accessibilityEscape");
  expect(zoomIn).not.toBeOnTheScreen();

  await press("Save");
  await press("New bucket");
  await type("Name", "Logos");
  // With the keyboard open, any other kind of scroll view would swallow the first tap.
  const scrollers = ancestorsOf(await findControl("Create bucket")).filter(
    (view) => view.type === "RCTScrollView",
  );
  expect(scrollers.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual(["handled"]);
  await press("Create bucket");
  expect(await screen.findByRole("checkbox", { name: /Logos/, checked: true })).toBeVisible();
});

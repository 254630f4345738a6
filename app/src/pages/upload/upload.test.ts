import { act, screen, waitFor } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { findControl, launchApp, press, type } from "@/testing/app";
import { cachedFile, emptyFolder, filesIn } from "@/testing/disk";
import { leaveApp, phone, requestsTo, returnToApp } from "@/testing/phone";
import { killApp } from "@/testing/process";
import { type Member, newMember, storeSession, titlesBy } from "@/testing/site";

const isIos = process.env.EXPO_OS === "ios";

let ana: Member;
beforeEach(async () => {
  ana = await newMember();
  storeSession(ana);
  await launchApp("tackwall://upload");
});

const writeDraft = async () => {
  phone.picker.mockResolvedValue(cachedFile("plain.png"));
  await press("Choose from library");
  await press("Next");
  await type("Title", "Onboarding 👩🏽‍🎨");
  await press("Mobile");
};

const expectOneShot = async () => {
  await waitFor(() => expect(filesIn(Paths.document)).toEqual([]));
  expect(await titlesBy(ana)).toEqual({ published: ["Onboarding 👩🏽‍🎨"], unpublished: [] });
};

test("a denied permission is explained, with the way to the app's settings", async () => {
  phone.permissions = { library: false, camera: false };
  await press("Take a photo");
  expect(await screen.findByText(/isn't allowed to use the camera/)).toBeVisible();
  await press("Choose from library");
  expect(await screen.findByText(/isn't allowed to open your photo library/)).toBeVisible();
  expect(phone.picker).not.toHaveBeenCalled();

  await press("Open settings");
  expect(phone.openSettings).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(phone.startActivity.mock.calls).toEqual(
    isIos
      ? []
      : [["android.settings.APPLICATION_DETAILS_SETTINGS", { data: "package:app.tackwall" }]],
  );

  // Android 9 has the camera's permission, and then is refused storage.
  phone.permissions.camera = true;
  phone.picker.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  await press("Film a video");
  expect(await screen.findByText(/isn't allowed to use the camera/)).toBeVisible();
  expect(await findControl("Open settings")).toBeVisible();

  phone.picker.mockRejectedValue(
    new Error("Call to function 'launchCameraAsync' has been rejected"),
  );
  await press("Film a video");
  expect(await screen.findByText(/That file couldn't be opened/)).toBeVisible();
});

test("a 45 s video is refused before any upload, and a 30 s one plays in the preview", async () => {
  const reason = "Videos must be 30 seconds or shorter";
  let finishExport: (asset: object) => void;
  phone.picker.mockReturnValue(new Promise((resolve) => (finishExport = resolve)));
  await press("Choose from library");
  expect(await screen.findByRole("button", { name: "Preparing" })).toBeBusy();
  finishExport({ ...cachedFile("45-seconds.mp4"), duration: 45_000 });
  expect(await screen.findByText(reason)).toBeVisible();
  await waitFor(() => expect(phone.announce.mock.calls).toEqual(isIos ? [[reason]] : []));
  expect(requestsTo(/\/media/)).toEqual([]);

  phone.picker.mockResolvedValue({ ...cachedFile("30.2-seconds.mp4"), duration: 30_200 });
  await press("Choose from library");
  const playing = [{ playing: true, muted: true, audioMixingMode: "auto" }, { playing: false }];
  await waitFor(() => expect(phone.players).toMatchObject(playing));
  act(leaveApp);
  act(returnToApp);
  await waitFor(() => expect(phone.players).toMatchObject(playing));
});

test("an upload shows progress, can be cancelled, and is one shot after a retry", async () => {
  await writeDraft();
  phone.mishap = (line) => line.startsWith("PUT /api/uploads") && "hangs";
  await press("Publish");
  expect(await screen.findByRole("progressbar", { value: { now: 50 } })).toBeVisible();

  await press("Cancel upload");
  await waitFor(() => expect(requestsTo(/^DELETE \/api\/media/)).toHaveLength(1));
  expect(await titlesBy(ana)).toEqual({ published: [], unpublished: [] });

  phone.mishap = (line) => line.startsWith("PUT /api/uploads") && "reply lost";
  await press("Publish");
  expect(await screen.findByText("The connection dropped")).toBeVisible();

  await press("Retry");
  expect(await screen.findByRole("heading", { name: /Onboarding/ })).toBeVisible();
  await expectOneShot();
});

test("a draft and its file survive the app being killed at each step, and end as one shot", async () => {
  await writeDraft();
  await killApp();
  emptyFolder(Paths.cache);
  await launchApp();
  await press("Upload");
  await press("Continue");
  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Onboarding 👩🏽‍🎨");

  const killedAt = async (request, mishap, start) => {
    phone.mishap = (line) => request.test(line) && mishap;
    await start();
    await waitFor(() => expect(requestsTo(request)).not.toEqual([]));
    await killApp();
    phone.requests = [];
  };
  await killedAt(/^PUT \/api\/uploads/, "hangs", () => press("Publish"));
  await killedAt(/^PUT \/api\/uploads/, "reply hangs", launchApp);
  await killedAt(/^POST \/api\/shots\?/, "reply hangs", launchApp);

  phone.mishap = () => false;
  await launchApp();
  await expectOneShot();
  expect(requestsTo(/^PUT/)).toEqual([]);
});

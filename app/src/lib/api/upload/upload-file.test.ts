import { File } from "expo-file-system";
import { cachedFile } from "@/testing/disk";
import { SITE } from "@/testing/http";
import { leaveApp, phone, returnToApp } from "@/testing/phone";
import { newProcess } from "@/testing/process";

const TARGET = { url: `${SITE}/api/uploads/1`, method: "PUT", headers: { "Content-Type": "a/b" } };

const nativeUpload = jest.spyOn(File.prototype, "upload");

beforeEach(async () => {
  await newProcess();
  jest.useFakeTimers();
});

const startUpload = (mishap) => {
  const { uploadFile } = require("./upload-file");
  phone.mishap = () => mishap;
  const cancel = new AbortController();
  const upload = { outcome: "running", fractions: [], cancel: () => cancel.abort() };
  uploadFile(TARGET, cachedFile("plain.png").uri, {
    signal: cancel.signal,
    onProgress: (fraction) => upload.fractions.push(fraction),
  }).then(
    () => Object.assign(upload, { outcome: "done" }),
    ({ message }) => Object.assign(upload, { outcome: message }),
  );
  return Object.assign(upload, { task: nativeUpload.mock.lastCall[1] });
};

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

test.each([
  [204, "done"],
  [503, "The server couldn't take the file"],
  ["unreachable", "The connection dropped"],
])("an upload that meets %s ends as '%s', with no timer left", async (mishap, outcome) => {
  const upload = startUpload(mishap);
  await wait(0);
  returnToApp();
  expect(upload.outcome).toBe(outcome);
  expect(phone.requests).toMatchObject([{ line: "PUT /api/uploads/1", headers: TARGET.headers }]);
  expect(jest.getTimerCount()).toBe(0);
});

test("a slow upload goes on while it moves, and stalls after 30 still seconds", async () => {
  const upload = startUpload("hangs");
  for (const bytesSent of [6, 7, 8]) {
    await wait(29);
    upload.task.onProgress({ bytesSent, totalBytes: 10 });
  }
  await wait(29);
  expect(upload).toMatchObject({ outcome: "running", fractions: [0.5, 0.6, 0.7, 0.8] });

  await wait(1);
  expect(upload.outcome).toBe("The upload stalled");
  expect(upload.task.signal.aborted).toBe(true);
});

test("time spent in another app is no stall", async () => {
  const upload = startUpload("hangs");
  leaveApp();
  await wait(600);
  returnToApp();
  await wait(29);
  expect(upload.outcome).toBe("running");
  await wait(1);
  expect(upload.outcome).toBe("The upload stalled");
});

test("a cancel stops the system's transfer", async () => {
  const upload = startUpload("hangs");
  upload.cancel();
  await wait(0);
  expect(upload.task.signal.aborted).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

import { waitFor } from "@testing-library/react-native";
import { phone, requestsTo } from "@/testing/phone";
import { newProcess } from "@/testing/process";

const KEY = "0123456789abcdef0123456789abcdef";

const launchWith = async (bugsnagKey) => {
  Object.assign(phone, { bugsnagKey, mishap: () => 200 });
  await newProcess();
  jest.spyOn(console, "debug").mockImplementation();
  jest.spyOn(console, "info").mockImplementation();
  const Bugsnag = require("@bugsnag/expo");
  jest.spyOn(Bugsnag, "start");
  await require("@/lib/launch").launch();
  return Bugsnag;
};

test.each([undefined, ""])("with the key %p, Bugsnag stays off", async (key) => {
  expect((await launchWith(key)).isStarted()).toBe(false);
  expect(requestsTo(/bugsnag/)).toEqual([]);
});

test("the app launches even when a locked keystore stops Bugsnag", async () => {
  phone.isKeystoreBroken = true;
  expect((await launchWith(KEY)).isStarted()).toBe(false);
});

test("with a key it starts once, and sends crashes and nothing else", async () => {
  ErrorUtils.setGlobalHandler(() => {});
  const Bugsnag = await launchWith(KEY);
  require("./crash-reports").startCrashReports();
  expect(Bugsnag.start).toHaveBeenCalledTimes(1);

  await new Promise((done) => Bugsnag.notify(new Error("Handled"), undefined, done));
  ErrorUtils.reportFatalError(new Error("Crashed"));

  await waitFor(() => expect(requestsTo(/bugsnag/)).toHaveLength(1));
  expect(JSON.parse(requestsTo(/bugsnag/)[0].body)).toMatchObject({
    apiKey: KEY,
    events: [{ unhandled: true, exceptions: [{ errorMessage: "Crashed" }], breadcrumbs: [] }],
  });
});

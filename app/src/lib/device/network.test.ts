import { waitFor } from "@testing-library/react-native";
import { changeNetwork, leaveApp, phone, requestsTo, returnToApp } from "@/testing/phone";
import { newProcess } from "@/testing/process";

const probes = (count) =>
  waitFor(() => expect(requestsTo(/health/).length).toBeGreaterThanOrEqual(count));

let network: typeof import("./network");
let changes: string[];
beforeEach(async () => {
  await newProcess();
  network = require("./network");
  changes = [];
  network.useNetwork.subscribe(({ isOffline }, before) => {
    if (isOffline !== before.isOffline) changes.push(isOffline ? "offline" : "online");
  });
  network.watchNetwork();
  await probes(1);
});

test("a server that is down means offline until it answers, however good the connection", async () => {
  phone.mishap = () => "unreachable";
  for (const count of [2, 3]) {
    network.recheckNetwork();
    await probes(count);
  }
  await waitFor(() => expect(changes).toEqual(["offline"]));

  phone.mishap = () => false;
  network.recheckNetwork();
  await waitFor(() => expect(changes).toEqual(["offline", "online"]));
});

test("a server on a network without internet is online", async () => {
  changeNetwork({ hasInternet: false });
  await probes(2);
  await waitFor(() => expect(network.confirmOnline()).toBe(true));
});

test("a connection that came back while the app was away is noticed", async () => {
  changeNetwork({ isConnected: false });
  leaveApp();
  phone.isConnected = true;
  returnToApp();
  await waitFor(() => expect(changes).toEqual(["offline", "online"]));
});

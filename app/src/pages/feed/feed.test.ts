import { screen, waitFor } from "@testing-library/react-native";
import type { PublishedShot } from "@/lib/api/generated/types.gen";
import { findControl, launchApp, press, tap } from "@/testing/app";
import { changeNetwork, phone, requestsTo } from "@/testing/phone";
import { killApp } from "@/testing/process";
import { callApi, type Member, newMember, newShot, storeSession } from "@/testing/site";

const OFFLINE = "You're offline";

let ana: Member;
let shot: PublishedShot;
beforeEach(async () => {
  const designer = await newMember();
  [ana, shot] = await Promise.all([newMember(), newShot(designer)]);
  await callApi(`PUT /users/${designer.id}/follow`, ana);
  storeSession(ana);
  await launchApp();
  await press("Following");
});

const findCard = () => screen.findByRole("link", { name: RegExp(`^${shot.title}, by`) });

test("a double tap likes with a haptic and never opens the shot, and a refusal rolls it back", async () => {
  phone.mishap = (line) => line.endsWith("/like") && 500;
  await tap(await findCard(), 2);
  expect(screen.getByRole("button", { name: /1 like$/ })).toBeSelected();
  expect(screen.getByTestId("heart-burst", { hidden: true })).toBeOnTheScreen();
  expect(await screen.findByText("Couldn't save — try again")).toBeVisible();
  expect(await findControl(/0 likes$/)).not.toBeSelected();

  phone.mishap = () => false;
  await tap(await findCard(), 2);
  await tap(await findCard(), 2);
  await waitFor(() => expect(requestsTo(/\/like$/)).toHaveLength(2));
  expect(await callApi(`GET /shots/${shot.id}`, ana)).toMatchObject({
    likesCount: 1,
    viewsCount: 0,
  });
  expect(await findControl(/1 like$/)).toBeSelected();
  expect(phone.haptic.mock.calls).toEqual([["light"], ["light"]]);
  expect(screen.queryByRole("heading", { name: shot.title })).toBeNull();

  await tap(await findCard());
  expect(await screen.findByRole("heading", { name: shot.title })).toBeVisible();
});

test("a cold start offline shows the last feed with the banner, and sends no like", async () => {
  await findCard();
  await waitFor(() => expect(phone.storage.get("tackwall.cache")).toContain('["feed","following"'));
  await killApp();
  changeNetwork({ isConnected: false });
  await launchApp();
  await press("Following");
  expect(await screen.findByText(OFFLINE)).toBeVisible();

  await tap(await findCard(), 2);
  expect(screen.getByText(/Try that again once you're connected/)).toBeVisible();
  expect(await findControl(/0 likes$/)).not.toBeSelected();

  changeNetwork({ isConnected: true });
  await waitFor(() => expect(screen.queryByText(OFFLINE)).toBeNull());
  expect(requestsTo(/\/like$/)).toEqual([]);
});

import { screen } from "@testing-library/react-native";
import type { PublishedShot } from "@/lib/api/generated/types.gen";
import { launchApp, press } from "@/testing/app";
import { SITE } from "@/testing/http";
import { openLink } from "@/testing/phone";
import { type Member, newMember, newShot, storeSession } from "@/testing/site";

let designer: Member;
let shot: PublishedShot;
let other: PublishedShot;
beforeAll(async () => {
  designer = await newMember();
  [shot, other] = await Promise.all([newShot(designer), newShot(designer)]);
});

const heading = (name) => screen.findByRole("heading", { name });

const expectBackToHome = async () => {
  await press("Back");
  expect(await screen.findByRole("button", { name: "Popular", selected: true })).toBeVisible();
};

const LINKS = {
  "a shot's web link": () => [`${SITE}/shots/${shot.id}-any-old-slug`, shot.title],
  "a shot's scheme link": () => [`tackwall://shots/${shot.id}`, shot.title],
  "a profile link": () => [`${SITE}/${designer.username}`, designer.username],
};

test.each(Object.entries(LINKS))("%s opens a closed app, with Home behind it", async (_, link) => {
  const [url, title] = link();
  await launchApp(url);
  expect(await heading(title)).toBeVisible();
  await expectBackToHome();
});

test("each kind of link opens in a running app, with Home behind it", async () => {
  await launchApp();
  for (const link of Object.values(LINKS)) {
    const [url, title] = link();
    openLink(url);
    expect(await heading(title)).toBeVisible();
    await expectBackToHome();
  }

  openLink("tackwall://shots/nosuchshot");
  expect(await screen.findByText("This shot is unavailable")).toBeVisible();
  await expectBackToHome();
});

test("a link opens over another shot, another tab and a screen that covers the tabs", async () => {
  storeSession(designer);
  await launchApp(`tackwall://shots/${shot.id}`);
  await heading(shot.title);
  openLink(`tackwall://shots/${other.id}`);
  expect(await heading(other.title)).toBeVisible();

  await press("Search");
  await heading("Search");
  openLink(`${SITE}/${designer.username}`);
  expect(await heading(designer.username)).toBeVisible();

  await press("Upload");
  await heading("New shot");
  openLink(`tackwall://shots/${shot.id}`);
  expect(await heading(shot.title)).toBeVisible();
});

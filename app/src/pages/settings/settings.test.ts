import { PALETTES } from "@tackwall/contract/palette";
import { screen, waitFor } from "@testing-library/react-native";
import { launchApp, press } from "@/testing/app";
import { phone, system } from "@/testing/phone";
import { newMember, storeSession } from "@/testing/site";

const GATEWAY = "@/lib/push/installed-gateway";

const expectTheme = (scheme) =>
  waitFor(() => {
    const icons = scheme === "dark" ? "light" : "dark";
    expect(screen.getByText("Settings")).toHaveStyle({ color: PALETTES[scheme].text });
    expect(phone.chrome).toMatchObject({
      background: PALETTES[scheme].page,
      statusBar: `${icons}-content`,
      navigationBar: process.env.EXPO_OS === "android" ? icons : "",
    });
  });

beforeEach(async () => storeSession(await newMember()));
afterEach(() => void jest.dontMock(GATEWAY));

test("a theme reaches the system's bars and lasts, and System follows the phone", async () => {
  await launchApp("tackwall://settings");
  await expectTheme("light");
  await press("Dark");
  await expectTheme("dark");

  await launchApp("tackwall://settings");
  expect(screen.getByText("Settings")).toHaveStyle({ color: PALETTES.dark.text });
  await expectTheme("dark");
  await waitFor(() => expect(phone.chrome.scheme).toBe("dark"));

  await press("System");
  await expectTheme("light");
  phone.systemScheme = "dark";
  system.emit("appearance");
  await expectTheme("dark");
});

test("without a push gateway the toggles are off, and say why", async () => {
  await launchApp("tackwall://settings");
  expect(screen.getByText("Push isn't set up in this app.")).toBeVisible();
  expect(screen.getAllByRole("switch", { disabled: true, checked: false })).toHaveLength(3);
});

test("with a gateway, push is on only once the phone has allowed it", async () => {
  const register = jest.fn().mockRejectedValueOnce(new Error("Notifications aren't allowed"));
  const pushGateway = { register, setPrefs: jest.fn(), onReceive: jest.fn() };
  jest.doMock(GATEWAY, () => ({ pushGateway }));
  await launchApp("tackwall://settings");

  await press("Push notifications");
  expect(await screen.findByText("Notifications aren't allowed")).toBeVisible();
  expect(pushGateway.setPrefs).not.toHaveBeenCalled();

  await press("Push notifications");
  await press("Likes");
  expect(pushGateway.setPrefs).lastCalledWith({
    pushEnabled: true,
    pushLike: false,
    pushFollow: true,
  });

  pushGateway.onReceive.mock.lastCall[0]({ type: "follow", message: "Oda followed you" });
  expect(await screen.findByText("Oda followed you")).toBeVisible();
});

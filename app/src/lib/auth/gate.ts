import { router } from "expo-router";
import { confirmOnline } from "@/lib/device/network";
import { afterGoingBack } from "@/lib/navigation/browser-exit";
import { currentAccount, useExpiry, useSession } from "./session";
import { vault } from "./vault";

const waiting: (() => void)[] = [];

/** Opens Sign-in over the current screen, and settles once it has closed, either way. */
export const openSignIn = (): Promise<void> =>
  new Promise((resolve) => {
    if (waiting.push(resolve) === 1) router.navigate("/sign-in");
  });

export const signInClosed = (): void => {
  for (const resolve of waiting.splice(0)) afterGoingBack(resolve);
};

export const endSession = async (): Promise<void> => {
  useSession.setState({ account: null });
  useExpiry.setState({ isExpired: false });
  await vault.clear();
};

/** Runs the action now for a member, and for anyone else once they have become one. */
export const asMember = async (action: () => unknown): Promise<void> => {
  if (!currentAccount()?.username) await openSignIn();
  if (currentAccount()?.username) action();
};

/** The same for an action that changes something, which also needs a connection. */
export const writeAsMember = (action: () => unknown): void => {
  if (confirmOnline()) void asMember(action);
};

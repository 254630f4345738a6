import { create } from "zustand";
import { deviceStore } from "@/lib/storage/device-store";

export type Account = { id: string; username: string | null };

export const SESSION_STORAGE_KEY = "tackwall.session";

/** Who is signed in. Tokens that outlive a reinstall in the iOS keychain count for nothing without it. */
export const useSession = deviceStore<{ account: Account | null }>(SESSION_STORAGE_KEY, {
  account: null,
});

/** An expired session keeps its account, so that its screens and typed text wait behind Sign-in. */
export const useExpiry = create<{ isExpired: boolean }>(() => ({ isExpired: false }));

export const currentAccount = (): Account | null => useSession.getState().account;

export const useAccount = (): Account | null => useSession((session) => session.account);

export const useIsMember = (): boolean =>
  useSession((session) => Boolean(session.account?.username));

export const useIsMe = (userId: string | undefined): boolean =>
  useSession((session) => session.account !== null && session.account.id === userId);

/** Calls back when an account leaves this device, by signing out or by giving way to another. */
export const onAccountLeft = (listener: () => void): void =>
  void useSession.subscribe(({ account }, before) => {
    if (before.account && account?.id !== before.account.id) listener();
  });

import * as SecureStore from "expo-secure-store";
import type { Tokens } from "@/lib/api/generated/types.gen";

export type Vault = {
  /** Whether the server should keep the refresh token in a cookie instead. */
  wantsCookie: boolean;
  read: () => Promise<Tokens | undefined>;
  write: (tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
};

const KEY = "tackwall.tokens";
// An upload that finishes while the phone is locked may need to store fresh tokens.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let cached: Tokens | undefined;

export const vault: Vault = {
  wantsCookie: false,
  read: async () => {
    if (cached) return cached;
    // Android's keystore can lose its key. Signing in again is the only cure.
    const stored = await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null);
    cached ??= stored ? JSON.parse(stored) : undefined;
    return cached;
  },
  write: (tokens) => {
    cached = tokens;
    return SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS);
  },
  clear: async () => {
    await SecureStore.deleteItemAsync(KEY, OPTIONS);
    cached = undefined;
  },
};

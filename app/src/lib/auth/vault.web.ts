import type { Tokens } from "@/lib/api/generated/types.gen";
import { onChangeElsewhere } from "@/lib/storage/other-tabs";
import { SESSION_STORAGE_KEY } from "./session";
import type { Vault } from "./vault";

let held: Tokens | undefined;

/** The access token stays in memory, and the refresh token in a cookie that scripts can't read. */
export const vault: Vault = {
  wantsCookie: true,
  read: async () => held,
  write: async (tokens) => {
    held = tokens;
  },
  clear: async () => {
    held = undefined;
  },
};

onChangeElsewhere(SESSION_STORAGE_KEY, vault.clear);

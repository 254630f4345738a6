import type { Provider } from "@tackwall/contract/vocabulary";
import type { ModelStatic, Sequelize } from "sequelize";
import { type Instance, keyPart, table, text, time } from "./columns";

/** One social sign-in under way. */
type RelayFields = {
  state: string;
  provider: Provider;
  nonce: string;
  appState: string;
  challenge: string;
  redirectUri: string;
  /** Set once the provider has called back. */
  codeHash: string | null;
  /** Apple tells the name only in its first callback. */
  name: string;
  expiresAt: Date;
};

export type RelayRow = Instance<RelayFields, Exclude<keyof RelayFields, "codeHash" | "name">>;

export const defineRelay = (sequelize: Sequelize): ModelStatic<RelayRow> =>
  sequelize.define<RelayRow>(
    "Relay",
    {
      state: keyPart(),
      provider: text(),
      nonce: text(),
      appState: text(),
      challenge: text(),
      redirectUri: text(),
      codeHash: text(),
      name: text(""),
      expiresAt: time(),
    },
    table("relays"),
  );

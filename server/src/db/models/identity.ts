import type { Provider } from "@tackwall/contract/vocabulary";
import type { ModelStatic, Sequelize } from "sequelize";
import { type Instance, keyPart, table, text } from "./columns";

type IdentityFields = {
  provider: Provider;
  /** The provider's own id for the person. */
  subject: string;
  userId: string;
  /** Apple's refresh token, encrypted. It is kept only to be revoked when the account is deleted. */
  sealedToken: string | null;
};

export type IdentityRow = Instance<IdentityFields, "provider" | "subject" | "userId">;

export const defineIdentity = (sequelize: Sequelize): ModelStatic<IdentityRow> =>
  sequelize.define<IdentityRow>(
    "Identity",
    { provider: keyPart(), subject: keyPart(), userId: text(), sealedToken: text() },
    table("identities"),
  );

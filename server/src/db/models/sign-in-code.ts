import type { ModelStatic, Sequelize } from "sequelize";
import { count, type Instance, keyPart, table, text, time } from "./columns";

type SignInCodeFields = { email: string; codeHash: string; tries: number; expiresAt: Date };

export type SignInCodeRow = Instance<SignInCodeFields, keyof SignInCodeFields>;

export const defineSignInCode = (sequelize: Sequelize): ModelStatic<SignInCodeRow> =>
  sequelize.define<SignInCodeRow>(
    "SignInCode",
    { email: keyPart(), codeHash: text(), tries: count(), expiresAt: time() },
    table("sign_in_codes"),
  );

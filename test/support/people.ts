import { randomBytes } from "node:crypto";
import type { ProfileChanges } from "@tackwall/contract/schemas/user";
import type { Mailbox } from "#dev/mail/mailbox";
import { type Client, createClient } from "./client";

type Site = { url: string; mailbox: Mailbox };

export type TestAccount = Client & {
  id: string;
  email: string;
  accessToken: string;
  refreshToken: string;
};
export type TestMember = TestAccount & { username: string };
export type MemberDetails = ProfileChanges & { username?: string; email?: string };

export const uniqueName = (): string => `m${randomBytes(6).toString("hex")}`;

export const uniqueEmail = (): string => `${uniqueName()}@studio.example`;

/** Signs in by the real code flow. A new account has no username. */
export const signIn = async (
  { url, mailbox }: Site,
  email = uniqueEmail(),
): Promise<TestAccount> => {
  const visitor = createClient(url);
  await visitor.call("startEmailSignIn", { body: { email } });
  const body = { email, code: mailbox.codeFor(email) };
  const { user, accessToken, refreshToken = "" } = await visitor.call("verifyEmailCode", { body });
  return { ...createClient(url, accessToken), id: user.id, email, accessToken, refreshToken };
};

export const signUp = async (
  site: Site,
  { username = uniqueName(), email, ...profile }: MemberDetails = {},
): Promise<TestMember> => {
  const account = await signIn(site, email);
  await account.call("claimUsername", { body: { username } });
  if (Object.keys(profile).length > 0) await account.call("updateMe", { body: profile });
  return { ...account, username };
};

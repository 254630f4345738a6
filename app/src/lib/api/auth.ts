import { endSession } from "@/lib/auth/gate";
import { useExpiry } from "@/lib/auth/session";
import type { ProviderGrant } from "@/lib/auth/useProviderPrompt";
import { vault } from "@/lib/auth/vault";
import { rememberMe } from "./account";
import { api } from "./api";
import { type Remote, useRemote } from "./cache/useRemote";
import type { SignedIn, Site } from "./generated/types.gen";

export const useSite = (): Remote<Site> => useRemote(["site"], (signal) => api.getSite({ signal }));

const beginSession = async ({ user, ...tokens }: SignedIn): Promise<void> => {
  await vault.write(tokens);
  rememberMe(user);
  useExpiry.setState({ isExpired: false });
};

export const requestCode = async (email: string): Promise<void> => {
  await api.startEmailSignIn({ body: { email } });
};

export const signInWithCode = async (proof: {
  email: string;
  code: string;
  linkTicket?: string;
}): Promise<void> =>
  beginSession(
    (await api.verifyEmailCode({ body: { ...proof, wantsCookie: vault.wantsCookie } })).data,
  );

export const signInWithGrant = async (grant: ProviderGrant): Promise<void> =>
  beginSession(
    (await api.signInWithProvider({ body: { ...grant, wantsCookie: vault.wantsCookie } })).data,
  );

export const signOut = async (): Promise<void> => {
  const revoked = api.signOut({ body: { refreshToken: (await vault.read())?.refreshToken } });
  // A phone can destroy its only copy of the token. Only the server can take a cookie away.
  if (vault.wantsCookie) await revoked;
  else revoked.catch(() => {});
  await endSession();
};

export const deleteAccount = async (confirm: string): Promise<void> => {
  await api.deleteMe({ body: { confirm } });
  await endSession();
};

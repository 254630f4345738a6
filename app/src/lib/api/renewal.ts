import { openSignIn } from "@/lib/auth/gate";
import { useExpiry, useSession } from "@/lib/auth/session";
import { vault } from "@/lib/auth/vault";
import { hasStatus } from "./api-error";
import { refreshTokens } from "./generated/sdk.gen";

export const endSession = async (): Promise<void> => {
  useSession.setState({ account: null });
  useExpiry.setState({ isExpired: false });
  await vault.clear();
};

const refreshOrSignIn = async (): Promise<void> => {
  try {
    const { data } = await refreshTokens({
      body: { refreshToken: (await vault.read())?.refreshToken },
    });
    await vault.write(data);
  } catch (error) {
    // Only a refusal ends a session. An outage or a lost connection doesn't.
    if (!hasStatus(error, 401, 403)) throw error;
    useExpiry.setState({ isExpired: true });
    await openSignIn();
    if (useExpiry.getState().isExpired) await endSession();
  }
};

let renewal: Promise<void> | undefined;

/** Gets a new access token, by way of Sign-in if need be. All requests wait on the one attempt. */
export const renewAccess = (): Promise<void> => {
  renewal ??= refreshOrSignIn().finally(() => {
    renewal = undefined;
  });
  return renewal;
};

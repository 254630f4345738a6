import { endSession, openSignIn } from "@/lib/auth/gate";
import { useExpiry } from "@/lib/auth/session";
import { vault } from "@/lib/auth/vault";
import { api } from "./api";
import { hasStatus } from "./api-error";

const refreshOrSignIn = async (): Promise<void> => {
  try {
    const { data } = await api.refreshTokens({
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

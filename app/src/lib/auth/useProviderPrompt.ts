import { APP_SCHEME, AUTH_RETURN_PATH, relayPath } from "@tackwall/contract/links";
import type { Provider } from "@tackwall/contract/vocabulary";
import { makeRedirectUri, useAuthRequest } from "expo-auth-session";
import { t } from "@/lib/i18n/translate";
import { API_URL } from "@/lib/site";

export type ProviderGrant = {
  provider: Provider;
  code: string;
  redirectUri: string;
  codeVerifier: string;
};

const CANCEL_ERRORS = ["access_denied", "user_cancelled_authorize"];

/** Gives the function that opens the provider's page, once it is ready. A cancel resolves with nothing. */
export const useProviderPrompt = (
  provider: Provider,
): (() => Promise<ProviderGrant | undefined>) | undefined => {
  const redirectUri = makeRedirectUri({
    path: AUTH_RETURN_PATH,
    native: `${APP_SCHEME}://${AUTH_RETURN_PATH}`,
  });
  const [request, , prompt] = useAuthRequest(
    { clientId: APP_SCHEME, redirectUri },
    { authorizationEndpoint: new URL(relayPath(provider), API_URL).href },
  );
  const codeVerifier = request?.codeVerifier;
  if (!codeVerifier) return undefined;

  return async () => {
    const result = await prompt();
    if (result.type !== "success" && result.type !== "error") return undefined;
    const { code, error = "" } = result.params;
    if (result.type === "success" && code) return { provider, code, redirectUri, codeVerifier };
    if (CANCEL_ERRORS.includes(error)) return undefined;
    throw new Error(t("auth.providerFailed"));
  };
};

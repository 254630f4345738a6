import { createHash } from "node:crypto";
import { FIELDS } from "@tackwall/contract/fields";
import { APP_SCHEME, AUTH_RETURN_PATH, relayPath } from "@tackwall/contract/links";
import { firstCharacters } from "@tackwall/contract/text";
import type { Provider } from "@tackwall/contract/vocabulary";
import sql from "sql-template-tag";
import { z } from "zod";
import type { Context } from "#server/context";
import { ApiError, invalid } from "#server/http/errors";
import { keyedHash, randomToken } from "#server/secrets";
import { MINUTE, secondsFromNow } from "#server/time";
import { nameInAppleUser } from "./providers/apple";
import type { NamedClient } from "./providers/clients";
import { type Grant, signInRefused } from "./providers/oauth";

const RELAY_SECONDS = 30 * MINUTE;

const Printable = z.string().regex(/^[ -~]{1,2048}$/);

export const RelayRequest = z.object({
  state: Printable,
  redirect_uri: Printable,
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
});

export const ProviderCallback = z.object({
  state: Printable,
  code: Printable.optional(),
  error: Printable.optional(),
  iss: z.string().optional(),
  user: z.string().optional(),
});

export type RelayProof = {
  provider: Provider;
  code: string;
  redirectUri: string;
  codeVerifier: string;
};

const callbackUrlOf = ({ settings }: Context, provider: Provider): string =>
  `${settings.siteUrl}${relayPath(provider)}/callback`;

const hashOf = ({ settings }: Context, code: string): string => keyedHash(settings, "relay", code);

// Apple reads a space only as %20.
const withQuery = (url: string, params: Record<string, string>): string =>
  `${url}?${new URLSearchParams(params).toString().replaceAll("+", "%20")}`;

/** A provider's name for a person, made fit to be public. Some people use their address as one. */
export const displayNameFrom = (name = ""): string => {
  const { tidy, problem, max } = FIELDS.displayName;
  const shown = firstCharacters(tidy(name), max).trim();
  return problem(shown) || /\S@\S/.test(name) ? "" : shown;
};

/** Records the app's request, and gives the provider's page to send the person to. */
export const openRelay = async (
  context: Context,
  client: NamedClient,
  request: z.output<typeof RelayRequest>,
): Promise<string> => {
  const { siteUrl, extraRedirectUris } = context.settings;
  const allowed = [
    `${siteUrl}/${AUTH_RETURN_PATH}`,
    `${APP_SCHEME}://${AUTH_RETURN_PATH}`,
    ...extraRedirectUris,
  ];
  if (!allowed.includes(request.redirect_uri)) {
    throw invalid("redirect_uri", "Tackwall doesn't send sign-ins to this address");
  }
  const relay = await context.models.Relay.create({
    state: randomToken(),
    nonce: randomToken(),
    provider: client.provider,
    appState: request.state,
    challenge: request.code_challenge,
    redirectUri: request.redirect_uri,
    expiresAt: secondsFromNow(RELAY_SECONDS),
  });
  return withQuery(client.authorizeUrl, {
    response_type: "code",
    redirect_uri: callbackUrlOf(context, client.provider),
    state: relay.state,
    ...client.authorizeParams(relay),
  });
};

/** Binds the provider's code to its record, and gives the app's address to send the person back to. */
export const answerRelay = async (
  context: Context,
  { provider, issuer }: NamedClient,
  { state, code, error = "server_error", iss = issuer, user }: z.output<typeof ProviderCallback>,
): Promise<string> => {
  const { Relay } = context.models;
  const relay = await Relay.findOne({ where: { state, provider, codeHash: null } });
  if (!relay) throw signInRefused();
  if (iss !== issuer) throw new ApiError("bad_request", "This answer came from another provider");
  if (!code) {
    await relay.destroy();
    const reason = error === "user_cancelled_authorize" ? "access_denied" : error;
    return withQuery(relay.redirectUri, { error: reason, state: relay.appState });
  }
  const codeHash = hashOf(context, code);
  if (await Relay.count({ where: { codeHash } })) throw signInRefused();
  await relay.update({ codeHash, name: displayNameFrom(nameInAppleUser(user)) });
  return withQuery(relay.redirectUri, { code, state: relay.appState });
};

/** Spends the record, if the caller is the one who opened it. */
export const spendRelay = async (
  context: Context,
  { provider, code, redirectUri, codeVerifier }: RelayProof,
): Promise<Grant & { name: string }> => {
  const challenge = createHash("sha256").update(codeVerifier).digest("base64url");
  const [relay] = await context.db.prepared<{ nonce: string; name: string }>(sql`
    DELETE FROM relays
    WHERE code_hash = ${hashOf(context, code)} AND provider = ${provider}
      AND redirect_uri = ${redirectUri} AND challenge = ${challenge} AND expires_at > ${new Date()}
    RETURNING nonce, name`);
  if (!relay) throw signInRefused();
  return { ...relay, code, codeVerifier, callbackUrl: callbackUrlOf(context, provider) };
};

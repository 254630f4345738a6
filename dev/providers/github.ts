import { type RequestHandler, Router } from "express";
import { randomToken } from "#server/secrets";
import { type Consent, callbackUrl, consentIn, consentPage, createCodes } from "./consent";
import type { LocalProvider } from "./local-providers";

const CLIENT_ID = "local-github";

export const localGitHub = (baseUrl: string): LocalProvider => {
  const secret = randomToken();
  const codes = createCodes();
  const bearers = new Map<string | undefined, Consent>();

  const exchange = (form: Record<string, string>): Record<string, string> => {
    if (form.client_id !== CLIENT_ID || form.client_secret !== secret)
      return { error: "incorrect_client_credentials" };
    const consent = codes.spend(form);
    if (!consent) return { error: "bad_verification_code" };
    if (!consent.isVerified) return { error: "unverified_user_email" };
    const token = `gho_${randomToken()}`;
    bearers.set(`Bearer ${token}`, consent);
    return { access_token: token, token_type: "bearer", scope: "user:email" };
  };

  const api =
    (replyFor: (consent: Consent) => unknown): RequestHandler =>
    ({ headers }, response) => {
      const consent = bearers.get(headers.authorization);
      if (!headers["user-agent"]) response.sendStatus(403);
      else if (!consent) response.status(401).json({ message: "Bad credentials" });
      else response.json(replyFor(consent));
    };

  const routes = Router()
    .get(
      "/login/oauth/authorize",
      consentPage("GitHub", { client_id: CLIENT_ID, scope: "user:email" }),
    )
    .post("/login/oauth/authorize", (request, response) => {
      const consent = consentIn(request);
      const iss = "https://github.com/login/oauth";
      response.redirect(
        callbackUrl(
          request,
          consent ? { code: codes.issue(consent), iss } : { error: "access_denied", iss },
        ),
      );
    })
    // Errors have status 200, and the reply is a form unless JSON was asked for.
    .post("/login/oauth/access_token", ({ body, headers }, response) => {
      const reply = exchange(body);
      if (headers.accept === "application/json") response.json(reply);
      else response.type("application/x-www-form-urlencoded").send(`${new URLSearchParams(reply)}`);
    })
    .get(
      "/user",
      api(({ id, name }) => ({ id, login: `user${id}`, name: name || null })),
    )
    .get(
      "/user/emails",
      api(({ id, email }) => [
        { email: `${id}@users.noreply.github.com`, primary: false, verified: true },
        { email, primary: true, verified: true },
      ]),
    );

  return {
    routes,
    env: { GITHUB_BASE_URL: baseUrl, GITHUB_CLIENT_ID: CLIENT_ID, GITHUB_CLIENT_SECRET: secret },
  };
};

import type { Page } from "@playwright/test";
import { API } from "@tackwall/contract/api";
import { API_PATH } from "@tackwall/contract/links";
import type { LocalServer } from "#dev/local-server";
import { createClient } from "./client";

/** Signs a page in by e-mail code, without going through the screens. */
export const signInPage = async (
  page: Page,
  site: LocalServer,
  { email }: { email: string },
): Promise<void> => {
  await createClient(site.url).call("startEmailSignIn", { body: { email } });
  const reply = await page.request.post(site.url + API_PATH + API.verifyEmailCode.path, {
    data: { email, code: site.mailbox.codeFor(email), wantsCookie: true },
    failOnStatusCode: true,
  });
  const { id, username } = (await reply.json()).user;
  // The app uses its cookie only when it remembers an account.
  const session = JSON.stringify({ state: { account: { id, username } }, version: 1 });
  await page.goto(site.url + API_PATH + API.getHealth.path);
  await page.evaluate((value) => localStorage.setItem("tackwall.session", value), session);
};

import { randomInt } from "node:crypto";
import { LIMITS } from "@tackwall/contract/limits";
import type { Context } from "#server/context";
import { ApiError, invalid, unavailable } from "#server/http/errors";
import { composeMail } from "#server/mail/layout";
import { isRecipientRefused, type Mail } from "#server/mail/mailer";
import { keyedHash } from "#server/secrets";
import { MINUTE, secondsFromNow } from "#server/time";

const hashOf = ({ settings }: Context, email: string, code: string): string =>
  keyedHash(settings, "sign-in-code", `${email} ${code}`);

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Tackwall code`,
  ...composeMail("Your sign-in code", [
    ["code", code],
    ["text", `Enter it in Tackwall within ${LIMITS.codeMinutes} minutes. It works once.`],
    ["note", "If you didn't ask for it, ignore this mail. Don't give the code to anyone."],
  ]),
});

/** Never looks for an account, so neither its reply nor its timing tells whether there is one. */
export const sendCode = async (context: Context, email: string, network: string): Promise<void> => {
  const { db, mailer, models, rateLimits } = context;
  // Both or neither, so that one person's refused requests don't use up their whole office's codes.
  await db.transaction(async () => {
    await rateLimits.spend("codesPerAddressPerHour", email);
    // Last, since others on that network wait for this count until the commit.
    await rateLimits.spend("codesPerClientPerHour", network);
  });
  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, "0");
  try {
    await mailer.send(codeMail(email, code));
  } catch (error) {
    if (isRecipientRefused(error))
      throw invalid("email", "Mail can't be delivered to this address");
    // An outage uses up nobody's codes.
    await rateLimits.refund("codesPerClientPerHour", network);
    await rateLimits.refund("codesPerAddressPerHour", email);
    throw unavailable(error, "The code can't be mailed right now. Try again in a moment");
  }
  // Only a code that went out replaces the last one.
  await models.SignInCode.upsert({
    email,
    codeHash: hashOf(context, email, code),
    tries: 0,
    expiresAt: secondsFromNow(LIMITS.codeMinutes * MINUTE),
  });
};

/** Spends the code and runs `onProof`, in one transaction. A wrong code uses up a try. */
export const spendCode = async <Result>(
  context: Context,
  { email, code }: { email: string; code: string },
  onProof: () => Promise<Result>,
): Promise<Result> => {
  const { triesPerCode } = context.settings.limits;
  // A refusal is returned, since throwing it would roll the try back.
  const outcome = await context.db.transaction(async () => {
    const sent = await context.models.SignInCode.findByPk(email, { lock: true });
    if (!sent || sent.expiresAt <= new Date()) {
      return invalid("code", "This code has expired or was already used. Ask for a new one");
    }
    if (sent.tries >= triesPerCode) {
      return invalid("code", `The limit is ${triesPerCode} tries for each code. Ask for a new one`);
    }
    if (sent.codeHash !== hashOf(context, email, code)) {
      await sent.increment("tries");
      return invalid("code", "That code isn't right. Use the one in the newest e-mail");
    }
    await sent.destroy();
    return onProof();
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
};

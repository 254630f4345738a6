import { createTransport } from "nodemailer";
import type { MailAddress, Settings } from "#server/settings";

export type Mail = {
  to: string;
  replyTo?: MailAddress;
  subject: string;
  text: string;
  html: string;
};

export type Mailer = { send: (mail: Mail) => Promise<void> };

const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;
// The app waits 10 seconds for a sign-in code to go out.
const TIMEOUT_MS = 4000;

export const createMailer = ({
  smtpUrl,
  mailFrom,
}: Pick<Settings, "smtpUrl" | "mailFrom">): Mailer => {
  const url = new URL(smtpUrl);
  const defaults = {
    secure: url.protocol === "smtps:" || url.port === "465",
    [LOOPBACK.test(url.hostname) ? "ignoreTLS" : "requireTLS"]: true,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  const transport = createTransport(url.href);
  return {
    send: async ({ to, ...mail }) => {
      // As a string, an address with a comma would be several recipients.
      await transport.sendMail({ ...mail, from: mailFrom, to: { name: "", address: to } });
    },
  };
};

/** Whether the mail server refused the recipient for good, so that trying again is pointless. */
export const isRecipientRefused = (error: unknown): boolean => {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === "RCPT TO" && [501, 550, 551, 553].includes(responseCode);
};

import { createTransport } from "nodemailer";
import type { MailAddress, Settings } from "#server/settings";

export type Mail = {
  to: string;
  replyTo?: MailAddress;
  subject: string;
  text: string;
  html: string;
};

export type Mailer = { send: (mail: Mail) => Promise<void>; close: () => void };

const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;
// The app waits 10 seconds for a sign-in code to go out.
const TIMEOUT_MS = 4000;
// Keeps mail from piling up behind a silent server, to go out when nobody wants it any more.
const GIVE_UP_MS = 30_000;

/** Adds nodemailer's options to the URL's query, where the operator hasn't set them. */
export const withSafeDefaults = (smtpUrl: string): string => {
  const url = new URL(smtpUrl);
  // Mail to this same machine crosses no network, and its certificate is rarely a trusted one.
  const isPlain = LOOPBACK.test(url.hostname) && !url.searchParams.has("requireTLS");
  const defaults = {
    secure: url.protocol === "smtps:" || url.port === "465",
    [isPlain ? "ignoreTLS" : "requireTLS"]: true,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
    // Connecting, TLS and signing in take longer than a mail does.
    pool: true,
    // Well over what the mail jobs can take up, so that a sign-in code doesn't wait behind them.
    maxConnections: 20,
    maxMessages: 1000,
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  return url.href;
};

export const createMailer = ({
  smtpUrl,
  mailFrom,
}: Pick<Settings, "smtpUrl" | "mailFrom">): Mailer => {
  const transport = createTransport(withSafeDefaults(smtpUrl));
  return {
    send: async ({ to, ...mail }) => {
      await transport.sendMail({
        ...mail,
        from: mailFrom,
        // As a string, an address with a comma would be several recipients.
        to: { name: "", address: to },
        signal: AbortSignal.timeout(GIVE_UP_MS),
      });
    },
    close: () => transport.close(),
  };
};

/** Whether the address is at fault. A refusal to relay, or one by policy (5.7.x), is about us. */
export const isRecipientRefused = (error: unknown): boolean => {
  const { command, response = "" } = error as { command?: string; response?: string };
  return command === "RCPT TO" && /^5(?:01|5[013])(?!.5\.7\.|.* relay)/i.test(response);
};

import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export type ReceivedMail = {
  to: string;
  replyTo: string | null;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
};

export type Mailbox = {
  smtpUrl: string;
  /** Newest first. */
  list: (to?: string) => ReceivedMail[];
  /** The newest mail to this address with such a subject, as soon as there is one. */
  waitFor: (to: string, subject?: RegExp) => Promise<ReceivedMail>;
  /** The sign-in code last mailed to this address. */
  codeFor: (to: string) => string;
  /** Answers every recipient with this SMTP error until it is called without one. */
  refuseWith: (responseCode?: number) => void;
  close: () => Promise<void>;
};

const KEPT_MAILS = 2000;

/** A real SMTP server on a loopback port, which keeps what it receives and sends nothing on. */
export const startMailbox = async (port = 0): Promise<Mailbox> => {
  const mails: ReceivedMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  let refusal: Error | undefined;

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) => done(refusal),
    onData: (stream, { envelope }, done) =>
      simpleParser(stream).then((mail) => {
        mails.unshift({
          to: envelope.rcptTo.map(({ address }) => address).join(", "),
          replyTo: mail.replyTo?.value[0]?.address ?? null,
          subject: mail.subject ?? "",
          text: mail.text ?? "",
          html: mail.html || "",
          receivedAt: new Date().toISOString(),
        });
        mails.splice(KEPT_MAILS);
        arrivals.emit("mail");
        done();
      }, done),
  });
  // A sender that is killed mid-mail resets its connection.
  smtp.on("error", () => undefined);
  const server = smtp.listen(port, "127.0.0.1");
  await once(server, "listening");

  const list: Mailbox["list"] = (to) =>
    mails.filter((mail) => !to || mail.to === to.trim().toLowerCase());

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    list,
    waitFor: async (to, subject = /^/) => {
      for (;;) {
        const mail = list(to).find((each) => subject.test(each.subject));
        if (mail) return mail;
        await once(arrivals, "mail");
      }
    },
    codeFor: (to) => {
      const [code] = list(to).flatMap(({ subject }) => subject.match(/^\d{6}\b/) ?? []);
      if (!code) throw new Error(`No code was mailed to ${to}`);
      return code;
    },
    refuseWith: (responseCode) => {
      refusal = responseCode ? Object.assign(new Error("Refused"), { responseCode }) : undefined;
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
};

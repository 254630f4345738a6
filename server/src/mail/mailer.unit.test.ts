import { expect, onTestFinished, test } from "vitest";
import { startMailbox } from "#dev/mail/mailbox";
import { createMailer, isRecipientRefused, withSafeDefaults } from "./mailer";

const optionsOf = (url) => Object.fromEntries(new URL(withSafeDefaults(url)).searchParams);

test.each([
  ["smtp://mail.example:587", { secure: "false", requireTLS: "true" }],
  ["smtp://127.0.0.1.mail.example", { requireTLS: "true" }],
  ["smtp://mail.example:465", { secure: "true" }],
  ["smtps://mail.example", { secure: "true" }],
  ["smtp://localhost:25", { ignoreTLS: "true" }],
  ["smtp://relay:25?requireTLS=false", { requireTLS: "false" }],
])("%s gives %j", (url, options) => expect(optionsOf(url)).toMatchObject(options));

test("where TLS is required, nothing goes to a server without it", async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const sendWith = (query) =>
    createMailer({
      smtpUrl: mailbox.smtpUrl + query,
      mailFrom: { name: "", address: "a@b.example" },
    }).send({ to: "c@d.example", subject: query, text: "Hi", html: "Hi" });

  await expect(sendWith("?requireTLS=true")).rejects.toThrow(/STARTTLS/);
  await sendWith("?requireTLS=false");
  expect(mailbox.list()).toMatchObject([{ subject: "?requireTLS=false" }]);
});

test.each([
  ["550 5.1.1 No such user", true],
  ["550 5.1.1 <a@privaterelay.appleid.com>: unknown", true],
  ["553 Invalid mailbox", true],
  ["550 5.7.1 Client not authenticated", false],
  ["550 relay not permitted", false],
  ["450 4.2.0 Greylisted", false],
])("%s blames the address: %s", (response, expected) => {
  expect(isRecipientRefused({ command: "RCPT TO", response })).toBe(expected);
});

import { type Request, Router } from "express";
import { devPage } from "#dev/page";
import { type Html, html } from "#server/html";
import type { Mailbox, ReceivedMail } from "./mailbox";

const SHOWN_MAILS = 50;

// Swaps the page's content only when a mail has arrived, so that an opened one stays open.
const WATCH = html`<script>
setInterval(async () => {
  const page = new DOMParser().parseFromString(await (await fetch(location.href)).text(), "text/html");
  const newest = (root) => root.querySelector("time")?.dateTime;
  if (newest(page) !== newest(document)) document.querySelector("section").replaceWith(page.querySelector("section"));
}, 1500);
</script>`;

const mailCard = (mail: ReceivedMail, index: number): Html => html`
<details ${index === 0 && "open"}>
  <summary>${mail.subject}
    <small><time datetime="${mail.receivedAt}">${new Date(mail.receivedAt).toLocaleTimeString("en-GB")}</time>
      · to ${mail.to}${mail.replyTo && ` · reply to ${mail.replyTo}`}</small>
  </summary>
  <iframe sandbox loading="lazy" title="${mail.subject}" srcdoc="${mail.html}"></iframe>
</details>`;

export const mailboxRoutes = (mailbox: Mailbox): Router => {
  // An address typed into a URL loses its plus sign.
  const mailsFor = ({ query }: Request): ReceivedMail[] =>
    mailbox.list(
      String(query.to ?? "")
        .trim()
        .replaceAll(" ", "+"),
    );

  return Router()
    .get("/mail.json", (request, response) => response.json(mailsFor(request)))
    .get("/mail", (request, response) => {
      const cards = mailsFor(request).slice(0, SHOWN_MAILS).map(mailCard);
      const empty = html`<p>No mail yet. <a href="/sign-in">Sign in</a> with any address, and its code appears here.</p>`;
      const content = html`<p>Everything this Tackwall sends lands here, and goes no further.</p>
<section>${cards.length > 0 ? cards : empty}</section>${WATCH}`;
      response.send(devPage("Mailbox", content));
    });
};

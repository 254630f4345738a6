import { html } from "#server/html";
import { type LegalText, linkTo, mailTo } from "./legal-text";

export const CONTACT: LegalText = {
  title: "Contact",
  summary: "For help, a complaint, or a question about your data.",
  write: (operator) => html`
<address><strong>${operator.name}</strong>${operator.address && `\n${operator.address}`}\n${mailTo(operator)}</address>

<h2>Something breaks the rules</h2>
<p>The quickest way is Report, on the shot or the profile. Without an account, send us its link and say which of ${linkTo("terms", "the terms")} it breaks. The address above is also our contact for child safety.</p>

<h2>Someone published your work</h2>
<p>Send us the link to the shot, something that shows that the work is yours, and how to reach you.</p>

<h2>You want to hire a designer</h2>
<p>Use Get in touch on their profile. We never give out a member’s address.</p>`,
};

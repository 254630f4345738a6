import { html } from "#server/html";
import { type LegalText, linkTo, mailTo } from "./legal-text";

export const TERMS: LegalText = {
  title: "Terms",
  summary: "Your work stays yours. Publish only what you may, and treat people decently.",
  write: (operator) => html`
<p>These terms are between you and ${operator.name} (“we”), who runs this site and its apps. You accept them by signing in. You must be at least 13, and old enough to agree to them where you live.</p>

<h2>Your work</h2>
<p>You keep every right to what you publish. You allow us to store it, resize and convert it, and show it on Tackwall and in previews of links to it. That permission ends when you delete the work, though copies that others have already made are beyond our reach.</p>
<p>Other people’s work is theirs. Seeing it here gives you no right to use it.</p>

<h2>Content rules</h2>
<p>We have no tolerance for objectionable content or abusive members. In shots, profiles, buckets and enquiries alike, don’t post:</p>
<ul>
  <li>work that you didn’t make, or have no permission to show;</li>
  <li>harassment, threats, hatred of people for who they are, or praise of violence;</li>
  <li>pornography, gore, or intimate pictures of anyone who hasn’t agreed;</li>
  <li>someone’s private details, or a profile that passes for someone else;</li>
  <li>spam, scams, malware, or anything unlawful.</li>
</ul>
<p>Don’t fake likes, follows or views, get around a block or a suspension, or disrupt the service.</p>

<h2 id="child-safety">Child safety</h2>
<p>Child sexual abuse and exploitation are forbidden in every form. That includes any material that sexualises a person under 18, whether photographed, drawn or generated, as well as grooming, sextortion and trafficking.</p>
<p>When we learn of any, we remove it, suspend the account and report it to the authorities as the law requires. Use Report and choose the child safety reason, or write to ${mailTo(operator)}. If a child is in danger now, call the police first.</p>

<h2>Reports and blocks</h2>
<p>Every shot and profile can be reported, and the member isn’t told who reported it. We aim to act within 24 hours. We may take down work or suspend an account that breaks these terms, without notice. If you think that we got it wrong, ${linkTo("contact", "tell us")}.</p>
<p>Blocking a member stops their follows, likes, saves and enquiries to you.</p>

<h2>Hiring</h2>
<p>We pass enquiries on, and that is all. We don’t vet designers or clients, take no fee, and are no party to what you agree.</p>

<h2>The service</h2>
<p>Tackwall is free and is provided as it is. It may change, be interrupted or close, so keep your own copies of your work. As far as the law allows, we aren’t liable for what members publish or for losses from using the service. Nothing here limits rights that the law gives you.</p>
<p>You can ${linkTo("delete-account", "delete your account")} at any time. When these terms change, the new ones appear on this page.</p>`,
};

import { html } from "#server/html";
import { type LegalText, mailTo } from "./legal-text";

export const DELETE_ACCOUNT: LegalText = {
  title: "Deleting an account",
  shortTitle: "Deletion",
  summary: "You can delete your Tackwall account yourself, in the app or in a browser.",
  write: (operator) => html`
<ol>
  <li>Sign in, and open <a href="/settings">Settings</a> from your profile.</li>
  <li>Choose <strong>Delete account</strong>.</li>
  <li>Type your username, or your e-mail address if you have none, and choose <strong>Delete my account</strong>.</li>
</ol>
<p>If you can’t sign in, write to ${operator.name} at ${mailTo(operator)} from your account’s address.</p>

<h2>What goes</h2>
<p>Your account is hidden and signed out everywhere at once. Straight afterwards we remove your profile, e-mail address, shots and their files, buckets, likes, follows, blocks and activity, and the enquiries that you sent and received. This can’t be undone, and someone else may take your username.</p>

<h2>What stays</h2>
<ul>
  <li>Reports that you made about others, and views that you added to their shots, without your name.</li>
  <li>Mail that was already delivered, such as an enquiry in a designer’s inbox.</li>
  <li>Copies in our backups, until those are replaced.</li>
</ul>`,
};

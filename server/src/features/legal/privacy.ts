import { SESSION_SECONDS } from "#server/features/auth/sessions";
import { html } from "#server/html";
import { DAY } from "#server/time";
import { type LegalText, linkTo, mailTo } from "./legal-text";

export const PRIVACY: LegalText = {
  title: "Privacy",
  summary:
    "We keep what Tackwall needs to work. There are no ads or trackers, and nothing is sold.",
  write: (operator) => html`
<p>${operator.name} (“we”) is responsible for your data here. We use it to provide the service that you asked for, and to keep that service safe.</p>

<h2>What anyone can see</h2>
<p>Your profile, shots and buckets are public, as are your followers and the people you follow. Search engines can read them too. A designer is told when you like or save their shot, or follow them.</p>

<h2>What else we keep</h2>
<ul>
  <li><strong>Your e-mail address,</strong> to sign you in and to forward enquiries. It is never public.</li>
  <li><strong>Your id at Google, Apple or GitHub,</strong> if you sign in with one. They also give us your name and address. From Apple we keep a token, to end the link when you delete your account.</li>
  <li><strong>The files that you upload.</strong> The originals are private. The copies that people see carry no location or camera data.</li>
  <li><strong>Enquiries.</strong> The designer gets your name, message and e-mail address, so that they can reply. You learn their address only if they do.</li>
  <li><strong>Your likes, blocks and reports,</strong> and the activity on your work.</li>
  <li><strong>Views and limits.</strong> To count a view once a day and to limit abuse, we keep a keyed hash of your account or network address, and not the address itself.</li>
</ul>
<p>Tackwall’s own log notes the kind of each request, how it ended and how long it took. It doesn’t note who made it or what they searched for.</p>

<h2>On your device</h2>
<p>The app stores your sign-in, settings, recent searches, drafts, unsent enquiries and the feeds that you last saw. In a browser, signing in sets one cookie, which keeps you signed in. Visitors get none.</p>

<h2>Who else handles it</h2>
<p>The companies that host our servers and files and deliver our mail handle data on our behalf. If the phone app crashes, it may send Bugsnag a report with the error, details of the app and device, and a random id of the installation. Beyond that, we hand data over only where the law requires it.</p>

<h2>For how long</h2>
<p>We keep your data until you delete it or ${linkTo("delete-account", "your account")}. A sign-in ends ${SESSION_SECONDS / DAY} days after its last use. An upload that never became a shot is removed after about a day.</p>

<h2>Your rights</h2>
<p>You can change or delete your profile and work in the app. To get a copy of your data, or to object to how we use it, write to ${mailTo(operator)}. You can also complain to your data protection authority.</p>`,
};

import { WORDING } from "@tackwall/contract/wording";

export const enquiry = {
  ...WORDING.enquiry,
  send: "Send",
  whoFrom: "Say who it's from. We'll e-mail you a code to check the address for their reply.",
  editMessage: "Back to the message",
  sent: "Message sent",
  sentDetail: "{{name}} can now reply to you by e-mail.",
  kind: "Kind of work",
  message: "Message",
  messageHint: "The project, its timing and your budget",
  addressShown:
    "Sent by e-mail. {{name}} will see your address, {{email}}, so that they can reply.",
  addressWillShow: "Sent by e-mail. {{name}} will see your address, so that they can reply.",
  appleRelay:
    "Apple hides your address, so their reply won't reach it. Say in your message how to reach you.",
  yourName: "Your name",
  replySubject: "Re: your enquiry on Tackwall",
  reply: "Reply by e-mail",
  deleteTitle: "Delete this enquiry?",
  deleteMessage: "The sender won't be told.",
  none: "No enquiries yet",
  noneDetail: "When someone gets in touch, their message arrives by e-mail and is kept here.",
} as const;

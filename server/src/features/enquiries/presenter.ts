import { profilePath } from "@tackwall/contract/links";
import type { Enquiry } from "@tackwall/contract/schemas/enquiry";
import { type EnquiryWorkType, WORK_TYPE_LABELS } from "@tackwall/contract/vocabulary";
import { composeMail } from "#server/mail/layout";
import type { Mail } from "#server/mail/mailer";

export type EnquiryRow = {
  id: string;
  workType: EnquiryWorkType;
  message: string;
  name: string;
  email: string;
  username: string | null;
  recipientEmail: string;
  createdAt: Date;
};

export const presentEnquiry = (row: EnquiryRow): Enquiry => ({
  id: row.id,
  workType: row.workType,
  message: row.message,
  sender: { name: row.name, email: row.email, username: row.username },
  createdAt: row.createdAt.toISOString(),
});

export const presentEnquiryMail = (siteUrl: string, row: EnquiryRow): Mail => {
  const facts = [
    `Kind of work: ${WORK_TYPE_LABELS[row.workType]}`,
    `From: ${row.name} (${row.email})`,
    ...(row.username ? [`Profile: ${siteUrl}${profilePath(row.username)}`] : []),
  ];
  return {
    to: row.recipientEmail,
    replyTo: { name: row.name, address: row.email },
    subject: `New enquiry from ${row.name}`,
    ...composeMail(`${row.name} got in touch`, [
      ["quote", row.message],
      ["text", facts.join("\n")],
      [
        "note",
        "Reply to this mail to answer. They see your address only if you do. " +
          "To stop enquiries, switch them off in your Tackwall profile.",
      ],
    ]),
  };
};

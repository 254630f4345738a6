import type { Page, PageQuery } from "@tackwall/contract/schemas/common";
import type { Enquiry, NewEnquiry } from "@tackwall/contract/schemas/enquiry";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { mapPage, pagingOf, pastCursor, readPage } from "#server/db/paging";
import { changeAccount } from "#server/features/account/service";
import { requireUnblocked } from "#server/features/blocks/guard";
import { ApiError, invalid, notFound } from "#server/http/errors";
import { mailJob } from "#server/mail/mail-job";
import { type EnquiryRow, presentEnquiry, presentEnquiryMail } from "./presenter";

const ENQUIRIES = sql`
  SELECT enquiry.id, enquiry.work_type AS "workType", enquiry.message,
    enquiry.created_at AS "createdAt", enquiry.sender_name AS name, sender.email, sender.username,
    recipient.email AS "recipientEmail"
  FROM enquiries AS enquiry
  JOIN users AS sender ON sender.id = sender_id AND sender.standing = 'active'
  JOIN users AS recipient ON recipient.id = recipient_id AND recipient.standing = 'active'`;

export const mailEnquiryJob = mailJob("mail-enquiry", async ({ db, settings }, id) => {
  const [row] = await db.prepared<EnquiryRow>(sql`${ENQUIRIES} WHERE enquiry.id = ${id}`);
  return row && presentEnquiryMail(settings.siteUrl, row);
});

export const sendEnquiry = (
  context: Context,
  senderId: string,
  recipientId: string,
  { name, key, workType, message }: NewEnquiry,
): Promise<void> =>
  changeAccount(context, senderId, async (sender) => {
    const { jobs, models, rateLimits } = context;
    const content = { senderId, recipientId, workType, message, key };
    if (key && (await models.Enquiry.count({ where: content }))) return;

    if (senderId === recipientId) throw invalid("id", "You can't get in touch with yourself");
    await requireUnblocked(context, senderId, recipientId);
    if (!(await models.User.count({ where: { id: recipientId, acceptsEnquiries: true } }))) {
      throw new ApiError("forbidden", "This designer isn't taking enquiries");
    }
    const senderName = name ?? sender.displayName;
    if (!senderName) throw invalid("name", "Enter your name");
    await rateLimits.spend("enquiriesPerDay", senderId);
    await rateLimits.spend("enquiriesPerDesignerPerDay", `${senderId} ${recipientId}`);

    // A message that was edited before it was sent again is a new one, and takes the key over.
    if (key) await models.Enquiry.update({ key: null }, { where: { senderId, key } });
    const { id } = await models.Enquiry.create({ ...content, senderName });
    await jobs.enqueue(mailEnquiryJob, { id });
  });

export const listEnquiries = async (
  context: Context,
  recipientId: string,
  query: PageQuery,
): Promise<Page<Enquiry>> => {
  const paging = pagingOf(context, query);
  const page = await readPage<EnquiryRow>(
    context,
    paging,
    sql`
      ${ENQUIRIES} WHERE recipient_id = ${recipientId}
      ${pastCursor(paging, { time: "enquiry.created_at", id: "enquiry.id" })}`,
    (row) => ({ time: row.createdAt, id: row.id }),
  );
  return mapPage(page, presentEnquiry);
};

export const deleteEnquiry = async (
  { models }: Context,
  recipientId: string,
  id: string,
): Promise<void> => {
  const removed = await models.Enquiry.destroy({ where: { id, recipientId } });
  if (!removed) throw notFound("This enquiry is unavailable");
};

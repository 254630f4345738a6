import type { ReportReason } from "@tackwall/contract/vocabulary";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { newId } from "#server/db/ids";
import type { ReportFields } from "#server/db/models/report";
import { fromHeldAccount } from "#server/features/account/service";
import { signInExpired } from "#server/features/auth/sessions";
import { requireProfile } from "#server/features/profiles/service";
import { shotUnavailable } from "#server/features/shots/reactions";
import { invalid } from "#server/http/errors";
import { mailJob } from "#server/mail/mail-job";
import { presentReportMail, type ReportRow } from "./presenter";

type Complaint = { reason: ReportReason; note?: string };
type Target = Pick<ReportFields, "userId" | "shotId">;

const REPORTS = sql`
  SELECT report.id, reason, note, shot_id AS "shotId", report.created_at AS "createdAt",
    resolved_at AS "resolvedAt", reported.username, reporter.username AS reporter
  FROM reports AS report
  JOIN users AS reported ON reported.id = user_id AND reported.standing <> 'deleted'
  LEFT JOIN users AS reporter ON reporter.id = reporter_id`;

export const mailReportJob = mailJob("mail-report", async ({ db, settings }, id) => {
  const [row] = await db.prepared<ReportRow>(sql`${REPORTS} WHERE report.id = ${id}`);
  return row && presentReportMail(settings, row);
});

const fileReport = (
  context: Context,
  reporterId: string,
  { userId, shotId }: Target,
  { reason, note = "" }: Complaint,
): Promise<void> =>
  context.db.transaction(async () => {
    const { db, jobs, rateLimits } = context;
    if (userId === reporterId) throw invalid("id", "You can't report yourself");
    const [reporter] = await db.prepared(sql`SELECT id ${fromHeldAccount(reporterId)}`);
    if (!reporter) throw signInExpired();
    const id = newId();
    const [filed] = await db.prepared(sql`
      INSERT INTO reports (id, reporter_id, user_id, shot_id, reason, note)
      SELECT ${id}, ${reporterId}, ${userId}, ${shotId}, ${reason}, ${note}
      WHERE NOT EXISTS (
        SELECT FROM reports
        WHERE reporter_id = ${reporterId} AND user_id = ${userId} AND resolved_at IS NULL
          AND shot_id IS NOT DISTINCT FROM ${shotId} AND reason = ${reason} AND note = ${note}
      ) RETURNING id`);
    if (!filed) return;
    await rateLimits.spend("reportsPerDay", reporterId);
    await jobs.enqueue(mailReportJob, { id });
  });

export const reportUser = async (
  context: Context,
  reporterId: string,
  userId: string,
  complaint: Complaint,
): Promise<void> => {
  await requireProfile(context, userId);
  await fileReport(context, reporterId, { userId, shotId: null }, complaint);
};

/** A block, either way, never stands in the way of a report. */
export const reportShot = async (
  context: Context,
  reporterId: string,
  shotId: string,
  complaint: Complaint,
): Promise<void> => {
  const [target] = await context.db.prepared<Target>(sql`
    SELECT shots.id AS "shotId", owner_id AS "userId" FROM shots JOIN users ON users.id = owner_id
    WHERE shots.id = ${shotId} AND status = 'published' AND standing = 'active'`);
  if (!target) throw shotUnavailable();
  await fileReport(context, reporterId, target, complaint);
};

/** Oldest first. */
export const listReports = ({ db }: Context, { hasClosed = false } = {}): Promise<ReportRow[]> =>
  db.query(sql`${REPORTS} WHERE resolved_at IS NULL OR ${hasClosed} ORDER BY report.created_at`);

/** Gives how many were open. */
export const closeReports = async (
  { models }: Context,
  which: { id: string } | { shotId: string } | { userId: string },
): Promise<number> => {
  const [count] = await models.Report.update(
    { resolvedAt: new Date() },
    { where: { ...which, resolvedAt: null } },
  );
  return count;
};

import { profilePath } from "@tackwall/contract/links";
import type { ReportReason } from "@tackwall/contract/vocabulary";
import { composeMail, type Paragraph } from "#server/mail/layout";
import type { Mail } from "#server/mail/mailer";
import type { Settings } from "#server/settings";

export type ReportRow = {
  id: string;
  reason: ReportReason;
  note: string;
  /** The reported member, or the reported shot's owner. */
  username: string;
  shotId: string | null;
  reporter: string | null;
  createdAt: Date;
  resolvedAt: Date | null;
};

const headlineOf = ({ reason, username, shotId }: ReportRow): string =>
  `${shotId ? "A shot by " : ""}@${username} was reported: ${reason.replace("_", " ")}`;

const factsOf = (siteUrl: string, row: ReportRow): string[] => [
  siteUrl + (row.shotId ? `/shots/${row.shotId}` : profilePath(row.username)),
  `By ${row.reporter ? `@${row.reporter}` : "a deleted account"}, ${row.createdAt.toUTCString()}`,
];

/** For the command line. The note is marked line by line, so that it can't pass for another report. */
export const presentReport = (siteUrl: string, row: ReportRow): string =>
  [
    `${row.id}  ${headlineOf(row)}${row.resolvedAt ? " (closed)" : ""}`,
    ...factsOf(siteUrl, row),
    ...row.note
      .split("\n")
      .filter(Boolean)
      .map((line) => `> ${line}`),
  ].join("\n  ");

export const presentReportMail = ({ siteUrl, operator }: Settings, row: ReportRow): Mail => {
  const note: Paragraph[] = row.note ? [["quote", row.note]] : [];
  const commands = [
    ...(row.shotId ? [`tackwall take-down ${row.shotId}`] : []),
    `tackwall suspend ${row.username}`,
    `tackwall dismiss ${row.id}`,
  ];
  return {
    to: operator.email,
    subject: headlineOf(row),
    ...composeMail(headlineOf(row), [
      ["text", factsOf(siteUrl, row).join("\n")],
      ...note,
      ["note", ["To act on it, run one of:", ...commands].join("\n")],
    ]),
  };
};

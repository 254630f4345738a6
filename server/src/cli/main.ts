#!/usr/bin/env node
import { Command } from "commander";
import type { Context } from "#server/context";
import type { UserRow } from "#server/db/models/user";
import {
  dismissReport,
  restoreMember,
  suspendMember,
  takeDownShot,
} from "#server/features/moderation/service";
import { presentReport } from "#server/features/reports/presenter";
import { listReports } from "#server/features/reports/service";
import { runUntilStopped, withServer } from "./production";

const MEMBER = "a username, profile link or e-mail address";

const SETTINGS_HELP = `
Settings come from the environment. These are required:
  SITE_URL      the public address, like https://tackwall.example
  DATABASE_URL  PostgreSQL 15 or later, like postgres://user:password@host/tackwall
  SMTP_URL      like smtp://user:password@host:587
  MAIL_FROM     like "Tackwall <hello@tackwall.example>"
  AUTH_SECRET   32 or more random characters: openssl rand -hex 32
  MEDIA_DIR     a folder for uploads, or S3_BUCKET in its place
docs/settings.md lists the rest.`;

const print = (outcomeOf: (context: Context) => Promise<string>): Promise<void> =>
  withServer(async ({ context }) => console.log(await outcomeOf(context)));

const nameOf = ({ username, email }: UserRow): string => (username ? `@${username}` : email);

const explain = (error: unknown): string => {
  if (error instanceof AggregateError) return explain(error.errors[0]);
  if (!(error instanceof Error)) return String(error ?? "");
  return [error.message, explain(error.cause)].filter(Boolean).join(": ");
};

const program = new Command("tackwall")
  .description("Runs and moderates a Tackwall site.")
  .addHelpText("after", SETTINGS_HELP)
  .showHelpAfterError();

program
  .command("serve")
  .description("serve the API and the web app, and run jobs")
  .option("--no-jobs", "leave jobs to `tackwall worker`")
  .action(({ jobs }: { jobs: boolean }) => runUntilStopped({ hasHttp: true, hasJobs: jobs }));

program
  .command("worker")
  .description("run jobs only: media, mail and clean-up")
  .action(() => runUntilStopped({ hasHttp: false, hasJobs: true }));

program
  .command("migrate")
  .description("bring the database up to date, as every command does first")
  .action(() => print(async () => "The database is up to date."));

program
  .command("reports")
  .description("list open reports, oldest first")
  .option("--all", "include closed ones")
  .action(({ all }: { all?: boolean }) =>
    print(async (context) => {
      const reports = await listReports(context, { hasClosed: all });
      return (
        reports.map((row) => presentReport(context.settings.siteUrl, row)).join("\n\n") ||
        "No reports."
      );
    }),
  );

program
  .command("dismiss")
  .description("close a report without acting on it")
  .argument("<report>", "its id")
  .action((id: string) =>
    print((context) => dismissReport(context, id).then(() => `Dismissed ${id}.`)),
  );

program
  .command("take-down")
  .description("delete a shot and its files for good, and close its reports")
  .argument("<shot>", "its id or link")
  .action((shot: string) =>
    print(async (context) => `Took down “${(await takeDownShot(context, shot)).title}”.`),
  );

program
  .command("suspend")
  .description("hide a member and their work, sign them out, and close their reports")
  .argument("<member>", MEMBER)
  .action((member: string) =>
    print(async (context) => `Suspended ${nameOf(await suspendMember(context, member))}.`),
  );

program
  .command("restore")
  .description("undo a suspension")
  .argument("<member>", MEMBER)
  .action((member: string) =>
    print(async (context) => `Restored ${nameOf(await restoreMember(context, member))}.`),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}

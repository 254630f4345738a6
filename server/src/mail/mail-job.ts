import type { Context } from "#server/context";
import type { Job } from "#server/jobs/job";
import type { Mail } from "./mailer";

/**
 * A job that mails one stored thing, and outlasts an SMTP outage of days. Only the id is queued,
 * so nothing goes out about what has been deleted since.
 */
export const mailJob = (
  name: string,
  compose: (context: Context, id: string) => Promise<Mail | undefined>,
): Job<{ id: string }> => ({
  name,
  concurrency: 4,
  run: async (context, { id }) => {
    const mail = await compose(context, id);
    if (mail) await context.mailer.send(mail);
  },
});

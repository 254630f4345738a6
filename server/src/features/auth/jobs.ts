import type { Job } from "#server/jobs/job";

export const forgetExpiredJob: Job = {
  name: "forget-expired",
  isHourly: true,
  tries: 1,
  run: async ({ db }) => {
    for (const table of ["sign_in_codes", "relays", "sessions"]) {
      await db.query(`DELETE FROM ${table} WHERE expires_at < now()`);
    }
    await db.query("DELETE FROM rate_limits WHERE expire < $1", [Date.now()]);
  },
};

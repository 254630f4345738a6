import { addAudience } from "./audience";
import { backdate } from "./history";
import { demoAddress, MEMBERS } from "./members";
import type { Site } from "./publish";

const REPORT_EVERY_MS = 3000;

/** Fills a running server with the demo. After an interruption it carries on where it stopped. */
export const seedDemo = async (
  site: Site,
  say: (line: string) => void = console.log,
): Promise<void> => {
  const { context } = site;
  // The members arrive in the last transaction, so any one of them proves a finished run.
  const email = MEMBERS.map(({ username }) => demoAddress(username));
  if (await context.models.User.findOne({ where: { email } })) return;

  say("Drawing and publishing the demo shots (first start only)");
  // Imported late, so that later starts don't load the artwork and its fonts.
  const { publishCatalogue } = await import("./publish");
  let reportedAt = Date.now();
  const shots = await publishCatalogue(site, (done, total) => {
    if (Date.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = Date.now();
    say(`  ${done} of ${total}`);
  });

  say("Adding members, likes, follows and buckets");
  await context.db.transaction(async () => {
    await backdate(context, shots);
    await addAudience(context, shots);
  });
  // The embedded database gathers no statistics by itself.
  await context.db.query("ANALYZE");
};

// The stand-in for the phone tests. It runs in a process of its own, outside Jest's module system.
import { serveLocally } from "#dev/commands/serve-locally";
import { startPostgres } from "#dev/postgres";
import { onShutdown, shutdown } from "#scripts/shutdown";

process.on("disconnect", () => shutdown());
// It starts much sooner than the embedded database.
const postgres = await startPostgres();
onShutdown(postgres.stop);
const { url } = await serveLocally({
  databaseUrl: await postgres.createDatabase(),
  env: { LOG_LEVEL: "error", LIMIT_CODES_PER_CLIENT_PER_HOUR: "10000" },
});
process.send?.(url);

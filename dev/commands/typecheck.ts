import { expoOptions } from "#scripts/expo";
import { runTool } from "#scripts/tool";

const checkApp = async (): Promise<void> => {
  // This is how Expo writes the router's types without starting a development server.
  await runTool("expo", ["customize", "tsconfig.json"], expoOptions());
  await runTool("tsc", ["--project", "app"]);
};

const results = await Promise.allSettled([runTool("tsc", []), checkApp()]);
for (const result of results.filter((each) => each.status === "rejected")) {
  console.error(result.reason.message);
  process.exitCode = 1;
}

const { fork } = require("node:child_process");
const { join } = require("node:path");

module.exports = async ({ rootDir }) => {
  const site = fork("test/support/phone-site.ts", {
    cwd: join(rootDir, ".."),
    execArgv: ["--import", "tsx"],
  });
  globalThis.siteProcess = site;
  process.env.EXPO_PUBLIC_SITE_URL = await new Promise((resolve, reject) => {
    site.once("message", resolve);
    site.once("exit", () => reject(new Error("The stand-in didn't start.")));
  });
};

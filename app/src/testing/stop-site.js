const { once } = require("node:events");

module.exports = async () => {
  if (globalThis.siteProcess.kill()) await once(globalThis.siteProcess, "exit");
};

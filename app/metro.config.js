const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The PUSH_GATEWAY setting names the module that takes the place of "no gateway".
const gateway = process.env.PUSH_GATEWAY && path.resolve(process.env.PUSH_GATEWAY);
if (gateway) {
  config.watchFolders.push(path.dirname(gateway));
  config.resolver.resolveRequest = (context, name, platform) =>
    name === "@/lib/push/installed-gateway"
      ? { type: "sourceFile", filePath: gateway }
      : context.resolveRequest(context, name, platform);
}

module.exports = config;

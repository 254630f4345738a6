const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The PUSH_GATEWAY setting names the module that takes the place of "no gateway".
const gateway = process.env.PUSH_GATEWAY && path.resolve(process.env.PUSH_GATEWAY);
if (gateway) config.watchFolders.push(path.dirname(gateway));

const ALIASES = new Map([["@/lib/push/installed-gateway", gateway]]);
const WEB_ALIASES = new Map([
  ...ALIASES,
  ["react-native-svg", path.join(__dirname, "src/shared/ui/icon/browser-svg.ts")],
]);

config.resolver.resolveRequest = (context, name, platform) => {
  const filePath = (platform === "web" ? WEB_ALIASES : ALIASES).get(name);
  return filePath
    ? { type: "sourceFile", filePath }
    : context.resolveRequest(context, name, platform);
};

// On the web a module runs when it is first used, so nothing may rely on an import's side effect.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});
// Terser's own defaults give 2% less than Metro's.
config.transformer.minifierConfig = { ecma: 2020, output: { ascii_only: true } };

module.exports = config;

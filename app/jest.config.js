const { getAndroidPreset, getIOSPreset } = require("jest-expo/config/getPlatformPreset");

const project = ({ watchPlugins, ...preset }) => ({
  ...preset,
  cacheDirectory: "<rootDir>/.cache/jest",
  setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!react-native|@react-native|expo|@expo|standard-navigation)",
    // Already CommonJS. Leaving it alone shortens a run with a cold cache.
    "/node_modules/expo-router/build/",
  ],
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    "^lucide-react-native/icons/(.*)": `${require.resolve("lucide-react-native")}/../icons/$1.js`,
  },
});

module.exports = {
  globalSetup: "<rootDir>/src/testing/start-site.js",
  globalTeardown: "<rootDir>/src/testing/stop-site.js",
  maxWorkers: 2,
  // A file's first test also compiles the app.
  testTimeout: 240_000,
  projects: [
    project(getIOSPreset()),
    // Plain logic is the same on both platforms, so it runs once.
    { ...project(getAndroidPreset()), testPathIgnorePatterns: ["/node_modules/", ".unit.test.ts"] },
  ],
};

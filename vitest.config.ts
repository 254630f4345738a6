import { defineConfig } from "vitest/config";

const SERVER_TESTS = "server/src/**/*.test.ts";

export default defineConfig({
  test: {
    // The server keeps no state in modules, so test files can share them.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
    setupFiles: ["test/support/seed.ts"],
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["contract/src/**/*.test.ts", "{server,dev,scripts}/**/*.unit.test.ts"],
        },
      },
      {
        extends: true,
        test: {
          name: "embedded",
          include: [SERVER_TESTS, "dev/**/*.test.ts"],
          exclude: ["**/*.{unit,postgres}.test.ts", "dev/app/**"],
          globalSetup: "test/support/embedded-template.ts",
        },
      },
      {
        extends: true,
        test: {
          name: "postgres",
          include: [SERVER_TESTS],
          exclude: ["**/*.unit.test.ts"],
          globalSetup: "test/support/postgres-template.ts",
        },
      },
    ],
  },
});

import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DEV_SERVER_ARGUMENTS,
} from "./e2e/support/environment";
import type { ProjectOptions } from "./e2e/support/fixtures";

function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

export default defineConfig<ProjectOptions>({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: availableParallelism(),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    // Not the facility's zone, so that a time shown in the phone's own zone fails a test.
    timezoneId: "America/New_York",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "benchmarks", testDir: "e2e/benchmarks", testMatch: "*.benchmark.ts" },
    ...(["tr", "en"] as const).map((language) => ({
      name: `screenshots-${language}`,
      testDir: "e2e/screenshots",
      testMatch: "*.screenshots.ts",
      use: { language },
    })),
  ],
  webServer: [
    {
      command: `poetry -C server run python ${DEV_SERVER_ARGUMENTS.join(" ")} --port ${API_PORT} --reset`,
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: `sirv dev/dist --single --etag --quiet --port ${APP_PORT}`,
      url: APP_URL,
    },
  ],
});

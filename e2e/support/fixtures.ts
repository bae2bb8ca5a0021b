import { type ConsoleMessage, expect, type Page, test as baseTest } from "@playwright/test";

import type { Language } from "@/api/generated/api.schemas";
import type { DeviceType } from "@/stores/settings-store";

import { storeSession } from "./auth";
import { API_URL } from "./environment";
import { createHospital, type Hospital } from "./hospital";
import { Phone } from "./phone";

export interface ProjectOptions {
  language: Language;
}

interface PhoneOptions {
  language?: Language;
  deviceType?: DeviceType;
  apiUrl?: string;
}

interface Fixtures {
  hospital: Hospital;
  /** Opens the app at `path`, signed in as `user`, or as a fresh install if `user` is null. */
  openPhone: (
    user: { email: string } | null,
    path?: string,
    options?: PhoneOptions,
  ) => Promise<Phone>;
}

// Chromium itself logs each request that is refused or made offline.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

function isUnexpected(message: ConsoleMessage) {
  return ["warning", "error"].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text());
}

export const test = baseTest.extend<Fixtures & ProjectOptions>({
  language: ["en", { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  hospital: async ({}, provide) => provide(await createHospital()),

  openPhone: async ({ browser, language: projectLanguage }, provide) => {
    const pages: Page[] = [];
    const consoleProblems: string[] = [];

    await provide(
      async (
        user,
        path = "/",
        { language = projectLanguage, deviceType = "personal", apiUrl = API_URL } = {},
      ) => {
        const context = await browser.newContext({
          locale: language,
          // A page that was loaded in airplane mode no longer counts as local.
          permissions: ["local-network-access"],
        });
        const page = await context.newPage();
        pages.push(page);
        page.on(
          "console",
          (message) => isUnexpected(message) && consoleProblems.push(message.text()),
        );
        page.on("pageerror", (error) => consoleProblems.push(error.stack ?? error.message));
        await page.addInitScript((url) => sessionStorage.setItem("dev-api-url", url), apiUrl);
        if (user) await storeSession(page, user.email, language, deviceType);
        const phone = new Phone(page);
        await phone.openLink(path);
        return phone;
      },
    );

    const problems = [...consoleProblems];
    for (const page of pages) {
      await page.unrouteAll({ behavior: "ignoreErrors" });
      await page.context().close();
    }
    expect(problems, "console warnings and errors").toEqual([]);
  },
});

export { expect };

import type { TFunction } from "i18next";

import { i18n } from "@/locales/i18n";

import { withLargeText } from "./large-text";
import { DEMO_EMAILS } from "../../dev/demo-accounts";
import { expect, test as baseTest } from "../support/fixtures";
import type { Phone } from "../support/phone";

export const DEMO_USERS = {
  admin: { email: DEMO_EMAILS.admin },
  manager: { email: DEMO_EMAILS.manager },
  nurse: { email: DEMO_EMAILS.staff },
  technician: { email: DEMO_EMAILS.technician },
};

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 500;

interface ScreenshotFixtures {
  t: TFunction;
  /** Saves the current screen at both sizes and in both themes, and small with large text. */
  captureScreen: (phone: Phone, name: string) => Promise<void>;
  /** Opens `path` and captures it once it has loaded. */
  captureLink: (phone: Phone, name: string, path: string) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  t: async ({ language }, provide) => provide(i18n.getFixedT(language)),

  captureScreen: async ({ language }, provide) =>
    provide(async ({ page }, name) => {
      // A press on an opening sheet makes the browser scroll its container, which a phone cannot.
      await page
        .locator('[style*="overflow: hidden"]:has([role=dialog])')
        .evaluateAll((containers) => containers.forEach((container) => container.scrollTo(0, 0)));
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        // An open sheet animates to its new size.
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        for (const colorScheme of ["dark", "light"] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await page.screenshot({
            path: `screenshots/${name}.${language}.${colorScheme}.${viewport.width}.png`,
          });
        }
        if (viewport !== VIEWPORTS[0]) continue;
        await withLargeText(page, async () => {
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await page.screenshot({ path: `screenshots/${name}.${language}.large-text.png` });
        });
      }
    }),

  captureLink: async ({ captureScreen, t }, provide) =>
    provide(async (phone, name, path) => {
      await phone.openLink(path);
      const skeletons = phone.page.getByLabel(t("common.loading")).filter({ visible: true });
      await expect(skeletons).toHaveCount(0);
      await captureScreen(phone, name);
    }),
});

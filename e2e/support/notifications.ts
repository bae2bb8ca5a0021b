import { expect, type Page } from "@playwright/test";

import type { PushRecording } from "../../dev/browser/push-gateway";

async function readRecording(page: Page): Promise<PushRecording> {
  const text = await page.evaluate(() => sessionStorage.getItem("dev-pushes"));
  return { pushes: [], reminders: [], ...JSON.parse(text ?? "{}") };
}

/** Every notification that this phone has shown, oldest first. */
export async function listPushes(page: Page) {
  return (await readRecording(page)).pushes;
}

export async function listReminders(page: Page) {
  return (await readRecording(page)).reminders;
}

/** The server pushes to a phone only after this. */
export function waitForPushRegistration(page: Page) {
  return expect(page.locator("body")).toHaveAttribute("data-push-token");
}

export async function waitForPush(page: Page, title: string) {
  const findPush = async () => (await listPushes(page)).findLast((push) => push.title === title);
  await expect.poll(findPush, { message: `push titled "${title}"` }).toBeDefined();
  return (await findPush())!;
}

/** Leaves a tap for the next start of the app, as a tap does while the app is closed. */
export async function storePushTap(page: Page, title: string) {
  await page.evaluate(
    (unreportedTap) => {
      const recording = JSON.parse(sessionStorage.getItem("dev-pushes")!);
      sessionStorage.setItem("dev-pushes", JSON.stringify({ ...recording, unreportedTap }));
    },
    await waitForPush(page, title),
  );
}

export async function tapPush(page: Page, title: string) {
  await storePushTap(page, title);
  await page.evaluate(() => window.dispatchEvent(new Event("dev-push-tap")));
}

/** Stands in for the system, which runs the task when it chooses. */
export function runBackgroundTask(page: Page) {
  return page.evaluate("window.runBackgroundTask()");
}

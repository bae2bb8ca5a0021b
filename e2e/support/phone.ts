import { expect, type Page } from "@playwright/test";

import { APP_URL } from "./environment";

const LONG_PRESS_MS = 1500;

/** One person's phone: a browser context with its own storage and network state. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Screens under the current one stay mounted, so only visible text counts. */
  getText(text: string | RegExp) {
    const onActiveScreen = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(onActiveScreen).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByRole("textbox", { name: label, exact: true });
  }

  /** Presses the topmost button of that name. */
  pressButton(name: string | RegExp) {
    return this.getButton(name).last().click();
  }

  /** Presses a list row, card or picker field by a part of its text. */
  pressRow(text: string) {
    return this.page.getByRole("button", { name: text }).last().click();
  }

  holdRow(text: string) {
    return this.page.getByRole("button", { name: text }).last().click({ delay: LONG_PRESS_MS });
  }

  /** Presses a bottom tab or a segment. */
  pressTab(name: string) {
    return this.page.getByRole("tab", { name, exact: true }).last().click();
  }

  fillField(label: string, value: string) {
    return this.getField(label).fill(value);
  }

  toggleCheckbox(name: string | RegExp) {
    return this.page.getByRole("checkbox", { name }).first().click();
  }

  async chooseOption(option: string) {
    await this.page.getByRole("radio", { name: option }).first().click();
    await this.waitForSheetsToClose();
  }

  async selectOption(fieldLabel: string, option: string) {
    await this.pressRow(`${fieldLabel}:`);
    await this.chooseOption(option);
  }

  async toggleOptions(fieldLabel: string, ...options: string[]) {
    await this.pressRow(`${fieldLabel}:`);
    for (const name of options) await this.toggleCheckbox(name);
    await this.confirmSheet(fieldLabel);
  }

  /** `value` is "yyyy-MM-dd" or "HH:mm". */
  async pickDateTime(fieldLabel: string, value: string) {
    await this.pressRow(`${fieldLabel}:`);
    await this.page.locator("input[type=date], input[type=time]").fill(value);
    await this.confirmSheet(fieldLabel);
  }

  /** Sets each event's time, since Gesture Handler reads a gap of 40 ms as a stopped finger. */
  async swipeDown({ x, startY, endY }: { x: number; startY: number; endY: number }) {
    const session = await this.page.context().newCDPSession(this.page);
    const startTimeMs = Date.now();
    const dispatchEvent = (type: "mousePressed" | "mouseMoved" | "mouseReleased", y: number) => {
      const timestamp = (startTimeMs + y - startY) / 1000;
      return session.send("Input.dispatchMouseEvent", { type, x, y, button: "left", timestamp });
    };
    await dispatchEvent("mousePressed", startY);
    for (let y = startY + 4; y <= endY; y += 4) await dispatchEvent("mouseMoved", y);
    await dispatchEvent("mouseReleased", endY);
  }

  waitForSheetsToClose() {
    return expect(this.page.getByRole("dialog")).toHaveCount(0);
  }

  /** Starts the app at `path`, as a deep link does. */
  async openLink(path: string) {
    await this.page.goto(path);
    await this.page.getByRole("heading").first().waitFor({ timeout: 120_000 });
  }

  restartApp() {
    return this.openLink(this.page.url());
  }

  /** Airplane mode. The app's own files still load, as they are installed on a real phone. */
  async goOffline() {
    await this.page.route(`${APP_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch({ maxRetries: 2 }) }),
    );
    await this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** Everything that a phone would hold on its disk, outside the keychain, as text. */
  readDeviceStorage() {
    return this.page.evaluate(async () => {
      const contents: Record<string, string> = { ...localStorage };
      for (const name of await caches.keys()) {
        const cache = await caches.open(name);
        for (const request of await cache.keys())
          contents[`${name}/${request.url}`] = (await (await cache.match(request))?.text()) ?? "";
      }
      return contents;
    });
  }

  private async confirmSheet(title: string) {
    const sheet = this.page.getByRole("dialog", { name: title, exact: true });
    await sheet.getByRole("button").last().click();
    await expect(sheet).toHaveCount(0);
  }
}

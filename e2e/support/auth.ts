import type { Page } from "@playwright/test";

import type { Language } from "@/api/generated/api.schemas";
import type { DeviceType } from "@/stores/settings-store";

import { callApi, createUniqueEmail, listMails, signInWithoutCode } from "./api";
import type { Phone } from "./phone";

export async function enterMailedCode(phone: Phone, email: string, fieldLabel = "Six-digit code") {
  await phone.getField(fieldLabel).waitFor();
  const code = (await listMails(email)).at(-1)!.subject.slice(-6);
  await phone.fillField(fieldLabel, code);
}

/** Returns the app path of the link in the latest sign-in mail. */
export async function getMailedLinkPath(email: string) {
  return (await listMails(email)).at(-1)!.body.match(/\/sign-in#\S+/)![0];
}

/** Spends the daily guesses of the address's untrusted phones, as a stranger would. */
export async function spendGuesses(email: string) {
  const body = { email, language: "en" };
  for (let index = 0; index < 10; index++) {
    if (index % 5 === 0) await callApi("POST", "/auth/request-code", body);
    const code = (await listMails(email)).at(-1)!.subject.endsWith("000000") ? "111111" : "000000";
    await callApi("POST", "/auth/verify", { ...body, code }).catch(() => undefined);
  }
}

export async function signInWithCode(phone: Phone, email: string) {
  await phone.fillField("E-mail", email);
  await phone.pressButton("Send code");
  await enterMailedCode(phone, email);
}

/** Answers the question and dismisses the privacy notice of a first sign-in on this phone. */
export async function completeFirstSignIn(phone: Phone) {
  await phone.chooseOption("Personal");
  await phone.pressButton("Continue");
  await phone.pressButton("I have read this");
}

/** Restarts the app as if it had last been touched 31 minutes ago. */
export async function restartAfterIdleTimeout(phone: Phone) {
  await phone.page.evaluate(() =>
    localStorage.setItem("last-active-at", String(Date.now() - 31 * 60_000)),
  );
  await phone.restartApp();
}

/** Writes what a completed sign-in leaves on the phone. */
export async function storeSession(
  page: Page,
  email: string,
  language: Language,
  deviceType: DeviceType,
) {
  const { tokens } = await signInWithoutCode(email, language);
  await page.addInitScript(
    ({ account, settings, dismissals }) => {
      if (localStorage.getItem("settings")) return;
      localStorage.setItem("settings", JSON.stringify({ state: settings, version: 0 }));
      localStorage.setItem("dismissals", JSON.stringify({ state: dismissals, version: 0 }));
      localStorage.setItem("last-active-at", String(Date.now()));
      sessionStorage.setItem("account", JSON.stringify(account));
    },
    {
      account: { email, tokens },
      settings: { language, deviceType },
      dismissals: { privacyNotice: [tokens!.staffId] },
    },
  );
}

/** Signs in with a new address on a fresh install, and creates "Liman Clinic". */
export async function signUpFacility(phone: Phone) {
  await signInWithCode(phone, createUniqueEmail());
  await phone.fillField("Facility name", "Liman Clinic");
  await phone.fillField("Your full name", "Deniz Ak");
  await phone.pressButton("Continue");
  await phone.pressButton("Create facility");
  await completeFirstSignIn(phone);
}

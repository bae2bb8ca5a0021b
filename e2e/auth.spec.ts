import { createUniqueEmail, callApi } from "./support/api";
import {
  completeFirstSignIn,
  enterMailedCode,
  getMailedLinkPath,
  restartAfterIdleTimeout,
  signInWithCode,
  spendGuesses,
} from "./support/auth";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { addComment, createTask, listEventKinds } from "./support/tasks";

test("an invited nurse signs in with an e-mailed code", async ({ hospital, openPhone }) => {
  await createTask(hospital);
  const phone = await openPhone(null);

  await signInWithCode(phone, hospital.nurse.email);
  await completeFirstSignIn(phone);
  await phone.pressTab("Tasks");

  await expect(phone.getText("Restock the crash cart")).toBeVisible();
});

test("an incorrect code is rejected at the field", async ({ hospital, openPhone }) => {
  const phone = await openPhone(null);
  await phone.fillField("E-mail", hospital.nurse.email);
  await phone.pressButton("Send code");

  await phone.fillField("Six-digit code", "000000");

  await expect(phone.getText(/That code is not correct/)).toBeVisible();
});

test("a demo login opens the demo hospital", async ({ openPhone }) => {
  const phone = await openPhone(null);

  await phone.pressButton("Staff");
  await completeFirstSignIn(phone);
  await phone.pressTab("Tasks");

  await expect(phone.getText("Acil arabasını tamamla")).toBeVisible();
});

test("an uninvited person is told to ask for an invite", async ({ openPhone }) => {
  const phone = await openPhone(null);
  await signInWithCode(phone, createUniqueEmail());

  await phone.pressButton("My facility already uses Koridor");

  await expect(phone.getText("Ask your admin for an invite")).toBeVisible();
});

test("after a stranger's guesses, a new phone signs in with the mailed link", async ({
  hospital,
  openPhone,
}) => {
  const { email } = hospital.nurse;
  await spendGuesses(email);
  const phone = await openPhone(null);
  await signInWithCode(phone, email);
  await expect(phone.getText("Use the link in the e-mail")).toBeVisible();

  await phone.openLink(await getMailedLinkPath(email));
  await phone.pressButton("Sign in");
  await completeFirstSignIn(phone);

  await expect(phone.getButton("Lock Koridor")).toBeVisible();
});

test("after a stranger's guesses, a phone that signed out still takes a code", async ({
  hospital,
  openPhone,
}) => {
  const { email } = hospital.nurse;
  const phone = await openPhone(null);
  await signInWithCode(phone, email);
  await completeFirstSignIn(phone);
  await phone.openLink("/settings");
  await phone.pressButton("Sign out");
  await phone.page.getByRole("button", { name: "Sign out" }).last().click();
  await spendGuesses(email);

  await signInWithCode(phone, email);

  await expect(phone.getText("Whose phone is this?")).toBeVisible();
});

test("two taps on Home lock a shared phone for a colleague", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/", { deviceType: "shared" });

  await phone.pressButton("Lock Koridor");
  await expect(phone.getText(/Once someone else signs in/)).toBeVisible();
  await phone.pressButton("Lock now");
  await phone.pressButton("Use another e-mail");
  await signInWithCode(phone, hospital.colleague.email);
  await phone.pressButton("I have read this");

  await expect(phone.getText(/, Mert$/)).toBeVisible();
});

test("an invalid access token is refreshed silently", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/tasks");
  await phone.page.evaluate(() => {
    const account = JSON.parse(sessionStorage.account);
    account.tokens.accessToken = "expired";
    sessionStorage.account = JSON.stringify(account);
  });
  await phone.restartApp();

  await createTask(hospital);

  await expect(phone.getText("Restock the crash cart")).toBeVisible();
});

test("a form survives the idle lock and a device unlock without signal", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.manager, "/tasks/new");
  await phone.fillField("Title", "Half-written");
  await phone.goOffline();
  await phone.page.clock.setSystemTime(Date.now() + 31 * 60_000);
  await phone.page.mouse.click(5, 5);
  await expect(phone.getField("Title")).toBeHidden();

  phone.page.once("dialog", (dialog) => dialog.accept());
  await phone.pressButton("Unlock");

  await expect(phone.getField("Title")).toHaveValue("Half-written");
});

test("a shared phone unlocks only with a new code", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/tasks", { deviceType: "shared" });
  await restartAfterIdleTimeout(phone);
  await expect(phone.getButton("Unlock")).toBeHidden();

  await phone.pressButton("E-mail me a code");
  await enterMailedCode(phone, hospital.nurse.email);

  await expect(phone.getText("No tasks yet")).toBeVisible();
});

test("a rejected refresh locks a personal phone until a new code", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/tasks");
  const refreshToken = await phone.page.evaluate(
    () => JSON.parse(sessionStorage.account).tokens.refreshToken,
  );

  await callApi("POST", "/auth/sign-out", { refreshToken });

  await expect(phone.getText(/Sign in with a new code/)).toBeVisible();
  await expect(phone.getButton("Unlock")).toBeHidden();
});

test.describe("after a nurse queues an edit, the app locks and a technician signs in", () => {
  const switchedTest = test.extend<{ switched: { phone: Phone; taskId: string } }>({
    switched: async ({ hospital, openPhone }, provide) => {
      const taskId = await createTask(hospital);
      const phone = await openPhone(hospital.nurse, `/tasks/${taskId}`);
      await phone.page.route("**/sync/outbox", (route) => route.abort());
      await addComment(phone, "Unsent comment");
      await restartAfterIdleTimeout(phone);
      await phone.pressButton("Use another e-mail");
      await signInWithCode(phone, hospital.technician.email);
      await completeFirstSignIn(phone);
      await phone.page.unroute("**/sync/outbox");
      await provide({ phone, taskId });
    },
  });

  switchedTest(
    "the technician neither sees nor sends it",
    async ({ hospital, switched: { phone, taskId } }) => {
      await expect(phone.getText("No access")).toBeVisible();

      await phone.openLink("/outbox");

      await expect(phone.getText("Everything is sent")).toBeVisible();
      expect(await listEventKinds(hospital, taskId)).toEqual(["create"]);
    },
  );

  switchedTest(
    "the nurse's next sign-in sends it",
    async ({ hospital, switched: { phone, taskId } }) => {
      await restartAfterIdleTimeout(phone);
      await phone.pressButton("Use another e-mail");

      await signInWithCode(phone, hospital.nurse.email);

      await expect.poll(() => listEventKinds(hospital, taskId)).toEqual(["create", "comment"]);
    },
  );
});

test.describe("when a nurse with an unsent edit presses Sign out", () => {
  const signOutTest = test.extend<{ phone: Phone }>({
    phone: async ({ hospital, openPhone }, provide) => {
      const phone = await openPhone(hospital.nurse, `/tasks/${await createTask(hospital)}`);
      await phone.getButton("Start").waitFor();
      await phone.goOffline();
      await addComment(phone, "Unsent comment");
      await phone.openLink("/settings");
      await phone.pressButton("Sign out");
      await provide(phone);
    },
  });

  signOutTest("the app warns about the edit", async ({ phone }) => {
    await expect(phone.getText(/1 change has not been sent/)).toBeVisible();
  });

  signOutTest("confirming erases her data", async ({ hospital, phone }) => {
    await phone.pressButton("Erase and sign out");

    await expect
      .poll(async () => Object.keys(await phone.readDeviceStorage()).join())
      .not.toContain(hospital.nurse.id);
  });
});

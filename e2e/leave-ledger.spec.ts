import { YEAR } from "./support/dates";
import { expect, test } from "./support/fixtures";
import { createApprovedLeave, requestLeave } from "./support/leave";

test("a manager shortens leave, and the days return", async ({ hospital, openPhone }) => {
  const requestId = await createApprovedLeave(hospital);
  const nursePhone = await openPhone(hospital.nurse, "/leave");
  const phone = await openPhone(hospital.manager, `/leave/${requestId}`);

  await phone.pressButton("Shorten");
  await phone.pickDateTime("New last day", `${YEAR}-02-09`);
  await phone.pressButton("Shorten leave");

  await expect(nursePhone.page.getByTestId("leave-balance")).toContainText("12\u00a0days");
});

test("an abandoned rejection note is not offered for the approval", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.manager, `/leave/${await requestLeave(hospital.nurse)}`);
  await phone.pressButton("Reject");
  await phone.fillField("Note (optional)", "Too many are away");
  // A locator waits for the backdrop, which takes no presses until the sheet starts to appear.
  await phone.getButton("Close").click({ position: { x: 180, y: 20 } });
  await phone.waitForSheetsToClose();

  await phone.pressButton("Approve");

  await expect(phone.getField("Note (optional)")).toHaveValue("");
});

test("an admin's opening balance and adjustment reach the ledger", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.admin, `/staff/${hospital.nurse.id}`);
  await phone.pressRow("Leave ledger");

  await phone.pressRow("Opening balance");
  await phone.fillField("Days", "20,5");
  await phone.pressButton("Confirm balance");
  await phone.waitForSheetsToClose();
  await phone.pressButton("Adjust balance");
  await phone.pressTab("Deduct days");
  await phone.fillField("Days", "2");
  await phone.fillField("Reason", "Taken on paper");
  await phone.pressButton("Save");

  await expect(phone.page.getByTestId(`ledger-${YEAR}`)).toContainText("18.5\u00a0days");
});

test("moving a manager asks which departments she manages", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, `/staff/${hospital.manager.id}`);
  await phone.pressButton("More actions");
  await phone.pressRow("Edit profile");

  await phone.selectOption("Department", "Radiology");
  await phone.pressButton("Save");
  await phone.pressButton("Save the move");

  await expect(phone.getText("Managed departments").locator("..")).toHaveText(
    /^Radiology\s*Managed/,
  );
});

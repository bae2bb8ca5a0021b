import { expect, test } from "./support/fixtures";

test("the first language comes from the phone", async ({ openPhone }) => {
  const phone = await openPhone(null, "/", { language: "tr" });

  await expect(phone.getText("Hoş geldiniz")).toBeVisible();
});

test("the language changes at once and survives a restart", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/settings", { language: "tr" });

  await phone.pressRow("Türkçe");
  await phone.chooseOption("English");
  await phone.pressButton("Back");
  await expect(phone.page.getByRole("tab", { name: "Tasks" })).toBeVisible();
  await phone.restartApp();

  await expect(phone.page.getByRole("tab", { name: "Tasks" })).toBeVisible();
});

test("the theme changes at once and survives a restart", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/settings");
  const root = phone.page.getByTestId("app-root");

  await phone.pressRow("Theme");
  await phone.chooseOption("Dark");
  await expect(root).toHaveCSS("background-color", "rgb(9, 9, 11)");
  await phone.restartApp();

  await expect(root).toHaveCSS("background-color", "rgb(9, 9, 11)");
});

import { DEMO_USERS, test } from "./fixtures";
import { createTask } from "../support/tasks";

test("task screens", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/tasks");
  await phone.getText("Acil arabasını tamamla").waitFor();
  await captureScreen(phone, "tasks/list");
  await phone.pressRow("Acil arabasını tamamla");
  await captureScreen(phone, "tasks/detail");
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "tasks/menu");
  await phone.pressButton(t("tasks.edit"));
  await captureScreen(phone, "tasks/form");
  await phone.pressRow(`${t("tasks.assignee")}:`);
  await captureScreen(phone, "tasks/assignee-sheet");
});

test("new task", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, "/tasks");
  await phone.pressButton(t("tasks.new"));
  await captureScreen(phone, "tasks/new");
  for (const [name, label] of Object.entries({
    date: t("tasks.dueDate"),
    time: t("common.time"),
  })) {
    await phone.pressRow(`${label}:`);
    await captureScreen(phone, `tasks/${name}-picker`);
    await phone.pressButton(t("common.done"));
    await phone.waitForSheetsToClose();
  }
  await phone.fillField(t("tasks.titleField"), "Narkotik dolabı sayımı");
  await phone.pressButton(t("common.back"));
  await phone.getText(t("common.discard.title")).waitFor();
  await captureScreen(phone, "tasks/discard-sheet");
});

test("task list states", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, "/tasks");
  await phone.getText(t("tasks.emptyTitle")).waitFor();
  await captureScreen(phone, "tasks/empty");
  await phone.pressButton(t("common.search"));
  await phone.page.getByRole("searchbox").fill("serum");
  await captureScreen(phone, "tasks/no-matches");
  await phone.pressButton(t("common.status"));
  await captureScreen(phone, "tasks/status-sheet");
});

test("offline edits", async ({ hospital, openPhone, captureScreen, t }) => {
  const recordId = await createTask(hospital, { title: "Narkotik dolabı sayımı" });
  const phone = await openPhone(hospital.nurse, "/tasks");
  await phone.pressRow("Narkotik dolabı sayımı");
  await phone.goOffline();
  await phone.pressButton(t("tasks.block"));
  await phone.pressButton(t("tasks.markBlocked"));
  await captureScreen(phone, "tasks/block-sheet");
  await phone.fillField(t("common.note"), "Dolabın anahtarı eczanede kaldı.");
  await phone.pressButton(t("tasks.markBlocked"));
  await phone.pressButton(t("common.back"));
  await captureScreen(phone, "tasks/offline");
  await hospital.manager.sendItem({
    kind: "task.set_status",
    recordId,
    payload: { status: "cancelled" },
  });
  await phone.goOnline();
  await phone.getButton(t("outbox.review")).waitFor();
  await captureScreen(phone, "outbox/notice");
  await phone.pressRow(t("outbox.unsavedChanges", { count: 1 }));
  await captureScreen(phone, "outbox/rejected");
  await phone.pressButton(t("outbox.discard"));
  await phone.pressButton(t("outbox.discardConfirm"));
  await captureScreen(phone, "outbox/empty");
});

test("no access", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.technician, `/tasks/${await createTask(hospital)}`);
  await phone.getText(t("common.states.noAccess")).waitFor();
  await captureScreen(phone, "tasks/no-access");
});

test("concurrent task edits", async ({ hospital, openPhone, captureScreen, t }) => {
  const recordId = await createTask(hospital, { title: "Narkotik dolabı sayımı" });
  const phone = await openPhone(hospital.manager, `/tasks/${recordId}`);
  await phone.pressButton(t("common.moreActions"));
  await phone.pressButton(t("tasks.edit"));
  await phone.fillField(t("common.description"), "Tüm rafları sayın.");
  await hospital.admin.sendItem({
    kind: "task.update",
    recordId,
    payload: { description: "Yalnızca üst raf sayılacak." },
  });
  await phone.page
    .getByText(t("history.changedMeanwhile", { fields: t("common.description") }))
    .waitFor();
  await phone.pressButton(t("common.save"));
  await captureScreen(phone, "tasks/conflict-sheet");
  await phone.pressButton(t("history.conflictConfirm"));
  await phone
    .getText(t("history.previousValue", { value: "Yalnızca üst raf sayılacak." }))
    .evaluate((text) => text.scrollIntoView());
  await captureScreen(phone, "tasks/edit-history");
});

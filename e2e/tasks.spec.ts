import type { TaskRead, TeamRead } from "@/api/generated/api.schemas";

import { sendMessage } from "./support/chat";
import { createTestPhoto, pickFiles } from "./support/files";
import { expect, test } from "./support/fixtures";
import { addComment, createTask, dragProgressToMiddle, setTaskStatus } from "./support/tasks";

test("a manager's new urgent task appears first on the assignee's phone", async ({
  hospital,
  openPhone,
}) => {
  await createTask(hospital, { title: "Count linen", priority: "low" });
  const nursePhone = await openPhone(hospital.nurse, "/tasks");
  const managerPhone = await openPhone(hospital.manager, "/tasks");

  await managerPhone.pressButton("New task");
  await managerPhone.fillField("Title", "Check oxygen");
  await managerPhone.pressTab("Urgent");
  await managerPhone.selectOption("Assignee", "Zeynep Aydın");
  await managerPhone.pressButton("Save");

  await expect(nursePhone.page.getByTestId("task-card")).toHaveText([
    /Check oxygen/,
    /Count linen/,
  ]);
});

test("a due time is entered in the facility's time zone", async ({ hospital, openPhone }) => {
  const taskId = await createTask(hospital);
  const phone = await openPhone(hospital.manager, `/tasks/${taskId}/edit`);

  await phone.pickDateTime("Due date", "2040-03-05");
  await phone.pickDateTime("Time", "14:30");
  await phone.pressButton("Save");

  await expect
    .poll(async () => (await hospital.nurse.callApi<TaskRead>("GET", `/tasks/${taskId}`)).dueAt)
    .toBe("2040-03-05T11:30:00Z");
});

test("a task without a title is rejected at the field", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, "/tasks/new");

  await phone.pressButton("Save");

  await expect(phone.getText("Fill in this field.")).toBeVisible();
});

test("leaving a changed form asks first", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, "/tasks/new");
  await phone.fillField("Title", "Half-written");

  await phone.pressButton("Back");
  await phone.pressButton("Keep editing");

  await expect(phone.getField("Title")).toHaveValue("Half-written");
});

test("blocking without a note is rejected", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, `/tasks/${await createTask(hospital)}`);

  await phone.pressButton("Block");
  await phone.pressButton("Mark blocked");

  await expect(phone.getText("Add a note that says what is blocking the task.")).toBeVisible();
});

test("the history shows the note of a blocked task", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, `/tasks/${await createTask(hospital)}`);

  await phone.pressButton("Block");
  await phone.fillField("Note", "Pharmacy is out of stock");
  await phone.pressButton("Mark blocked");
  await phone.waitForSheetsToClose();

  await expect(phone.getText("Zeynep Aydın marked it blocked")).toBeVisible();
  await expect(phone.getText("Pharmacy is out of stock")).toBeVisible();
});

test("progress reaches another viewer live", async ({ hospital, openPhone }) => {
  const path = `/tasks/${await createTask(hospital)}`;
  const adminPhone = await openPhone(hospital.admin, path);
  const nursePhone = await openPhone(hospital.nurse, path);

  await dragProgressToMiddle(nursePhone);

  await expect(adminPhone.getText("50%")).toBeVisible();
});

test("a colleague's comment joins the history", async ({ hospital, openPhone }) => {
  const path = `/tasks/${await createTask(hospital)}`;
  const nursePhone = await openPhone(hospital.nurse, path);

  await addComment(await openPhone(hospital.colleague, path), "I can help");

  await expect(nursePhone.getText("I can help")).toBeVisible();
});

test("a team member claims a team task", async ({ hospital, openPhone }) => {
  const team = await hospital.admin.callApi<TeamRead>("POST", "/teams", {
    departmentId: hospital.departmentId,
    name: "Day team",
    memberIds: [hospital.nurse.id],
  });
  await createTask(hospital, { teamId: team.id, assigneeId: null });
  const phone = await openPhone(hospital.nurse, "/tasks");

  await phone.pressButton("Team");
  await phone.pressRow("Restock the crash cart");
  await phone.pressButton("Take this task");

  await expect(phone.getText("Zeynep Aydın took the task")).toBeVisible();
});

test("a manager reassigns a task", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, `/tasks/${await createTask(hospital)}`);

  await phone.pressButton("More actions");
  await phone.pressButton("Reassign");
  await phone.chooseOption("Mert Demir");

  await expect(phone.getText("Elif Kaya assigned it to Mert Demir")).toBeVisible();
});

test("a cancelled task leaves the list", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, `/tasks/${await createTask(hospital)}`);

  await phone.pressButton("More actions");
  await phone.pressButton("Cancel task");
  await phone.pressButton("Yes, cancel it");
  await phone.pressButton("Back");
  await phone.pressTab("Tasks");

  await expect(phone.getText("No tasks yet")).toBeVisible();
});

test("the status filter finds a cancelled task", async ({ hospital, openPhone }) => {
  await setTaskStatus(hospital, await createTask(hospital), "cancelled");
  const phone = await openPhone(hospital.manager, "/tasks");

  await phone.pressButton("Status");
  await phone.chooseOption("Cancelled");

  await expect(phone.getText("Restock the crash cart")).toBeVisible();
});

test("search ignores case and Turkish diacritics", async ({ hospital, openPhone }) => {
  await createTask(hospital);
  await createTask(hospital, { title: "İlaç sayımı" });
  const phone = await openPhone(hospital.nurse, "/tasks");

  await phone.pressButton("Search");
  await phone.page.getByRole("searchbox").fill("ilac");

  await expect(phone.page.getByTestId("task-card")).toHaveText([/İlaç sayımı/]);
});

test("a link to another department's task shows no access", async ({ hospital, openPhone }) => {
  const taskId = await createTask(hospital, {
    departmentId: hospital.otherDepartmentId,
    assigneeId: null,
  });

  const phone = await openPhone(hospital.nurse, `/tasks/${taskId}`);

  await expect(phone.getText("No access")).toBeVisible();
});

test("a link to another department's list shows no access", async ({ hospital, openPhone }) => {
  const phone = await openPhone(
    hospital.nurse,
    `/tasks?departmentId=${hospital.otherDepartmentId}`,
  );

  await expect(phone.getText("No access")).toBeVisible();
});

test("an open form warns before it replaces another manager's text", async ({
  hospital,
  openPhone,
}) => {
  const recordId = await createTask(hospital);
  const phone = await openPhone(hospital.manager, `/tasks/${recordId}/edit`);
  await phone.fillField("Description", "All drawers");
  await hospital.admin.sendItem({
    kind: "task.update",
    recordId,
    payload: { description: "Top drawer" },
  });
  await phone.getText(/Someone changed this/).waitFor();

  await phone.pressButton("Save");

  await expect(phone.getText(/Description: Top drawer/)).toBeVisible();
});

test("photos that are added offline reach the manager", async ({ hospital, openPhone }) => {
  const path = `/tasks/${await createTask(hospital)}`;
  const managerPhone = await openPhone(hospital.manager, path);
  const phone = await openPhone(hospital.nurse, path);
  await phone.getButton("Start").waitFor();
  await phone.goOffline();

  await phone.pressButton("Add a photo");
  await pickFiles(phone.page, "library", [createTestPhoto(), createTestPhoto({ width: 200 })]);
  await phone.getText(/2 changes waiting/).waitFor();
  await phone.goOnline();

  await expect(managerPhone.getButton(/^Photo \d$/)).toHaveCount(2);
});

test("the creator and the assignee of a task message each other from it", async ({
  hospital,
  openPhone,
}) => {
  const path = `/tasks/${await createTask(hospital)}`;
  const adminPhone = await openPhone(hospital.admin, path);
  await adminPhone.pressButton("Message Zeynep Aydın");
  await sendMessage(adminPhone, "Is the cart ready?");
  const nursePhone = await openPhone(hospital.nurse, path);

  await nursePhone.pressButton("More actions");
  await nursePhone.pressRow("Message Ayşe Yıldırım");

  await expect(nursePhone.getText("Is the cart ready?")).toBeVisible();
});

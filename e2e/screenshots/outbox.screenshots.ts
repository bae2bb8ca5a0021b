import { randomUUID } from "node:crypto";

import { test } from "./fixtures";
import {
  buildNumberedBodies,
  createDirectChat,
  markMessagesRead,
  postMessages,
} from "../support/chat";
import { createTask } from "../support/tasks";

const SERVER_ERROR = { code: "internal_error", message: "", params: {} };

test("stalled and rejected edits", async ({ hospital, openPhone, captureScreen, t }) => {
  const titles = ["Acil arabasındaki ilaçları tamamla", "Çamaşır sayımı"];
  const taskIds = await Promise.all(titles.map((title) => createTask(hospital, { title })));
  const phone = await openPhone(hospital.nurse, "/tasks");
  const headers = { "access-control-allow-origin": "*" };
  await phone.page.route("**/sync/outbox", (route) =>
    route.fulfill({ status: 500, json: SERVER_ERROR, headers }),
  );
  for (const title of titles) {
    await phone.pressRow(title);
    await phone.pressButton(t("tasks.start"));
    await phone.pressButton(t("tasks.markDone"));
    await phone.pressButton(t("common.back"));
  }
  await phone.getText(t("outbox.stalledChanges", { count: 4 })).waitFor();
  await captureScreen(phone, "outbox/stalled");
  await phone.pressRow(t("outbox.stalledChanges", { count: 4 }));
  await phone.getButton(t("outbox.discard")).first().click();
  await captureScreen(phone, "outbox/discard-dependents");
  await phone.pressButton(t("common.cancel"));

  for (const recordId of taskIds) {
    const payload = { assigneeId: hospital.colleague.id };
    await hospital.manager.sendItem({ kind: "task.update", recordId, payload });
  }
  await phone.page.unroute("**/sync/outbox");
  await phone.page.getByRole("alert").nth(1).waitFor();
  await captureScreen(phone, "outbox/notices");
});

test("skipped messages", async ({ hospital, openPhone, captureScreen, t }) => {
  await postMessages(hospital.colleague, hospital.departmentId, buildNumberedBodies(90));
  await markMessagesRead(hospital.nurse, hospital.departmentId, 40);
  const phone = await openPhone(hospital.nurse, `/chat/${hospital.departmentId}`);
  await phone.pressButton(t("chat.scrollToEnd"));
  await captureScreen(phone, "chat/skipped");
});

test("draft to a deactivated colleague", async ({ hospital, openPhone, captureScreen, t }) => {
  const chatId = await createDirectChat(hospital.nurse, hospital.colleague);
  const phone = await openPhone(hospital.nurse, `/chat/${chatId}`);
  await phone.fillField(t("chat.message"), "Cuma nöbetini değişebilir miyiz?");
  await hospital.admin.callApi("POST", `/staff/${hospital.colleague.id}/deactivate`);
  await phone.getText(t("chat.inactivePeer")).waitFor();
  await captureScreen(phone, "chat/inactive-draft");
});

test("server address", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(null, "/", { apiUrl: "ask" });
  await captureScreen(phone, "auth/server");
  await phone.fillField(t("auth.server.address"), "http://koridor.test");
  await phone.pressButton(t("auth.server.connect"));
  await captureScreen(phone, "auth/server-invalid");
  await phone.page.route("https://koridor.test/**", (route) =>
    route.fulfill({ json: { status: "ok" }, headers: { "access-control-allow-origin": "*" } }),
  );
  await phone.fillField(t("auth.server.address"), "koridor.test");
  await phone.pressButton(t("auth.server.connect"));
  await captureScreen(phone, "auth/server-chosen");
});

test("rejected create and replaced field", async ({ hospital, openPhone, captureScreen, t }) => {
  const recordId = await createTask(hospital, { title: "Çamaşır sayımı" });
  const phone = await openPhone(hospital.manager, `/tasks/${recordId}/edit`);
  await phone.getField(t("tasks.titleField")).waitFor();
  await phone.goOffline();
  await phone.fillField(t("tasks.titleField"), "Çamaşır ve havlu sayımı");
  await phone.pressButton(t("common.save"));
  await phone.getText(t("outbox.offlineWithChanges", { count: 1 })).waitFor();
  await phone.openLink("/tasks/new");
  await phone.fillField(t("tasks.titleField"), "Oksijen tüplerini kontrol et");
  await phone.page.getByRole("button").last().click();
  await phone.getText(t("outbox.offlineWithChanges", { count: 2 })).waitFor();
  await hospital.admin.sendItem({ kind: "task.update", recordId, payload: { title: "Sayım" } });
  await phone.page.route("**/sync/outbox", (route) => {
    const [update, create] = route.request().postDataJSON().items;
    const invalidCreate = { ...create, payload: { ...create.payload, assigneeId: randomUUID() } };
    return route.continue({ postData: { items: [update, invalidCreate] } });
  });
  await phone.goOnline();
  await phone.page.getByRole("alert").nth(1).waitFor();
  await phone.openLink("/outbox");
  await captureScreen(phone, "outbox/correctable");
});

import { addLocalDays } from "@/lib/dates/local-date";

import { test } from "./fixtures";
import { postMessages } from "../support/chat";
import { createCoverRequest } from "../support/cover";
import { TODAY } from "../support/dates";
import { requestLeave } from "../support/leave";
import { addMaterial, createPlan, createStartedTicket } from "../support/maintenance";
import { WEEK_START } from "../support/shifts";
import { createTask } from "../support/tasks";

const DEPARTMENT = "Çocuk Kalp ve Damar Cerrahisi Üçüncü Basamak Yoğun Bakım Ünitesi";
const FULL_NAME = "Ümmügülsüm Şerife Büyükkaragöz Çetinkayalıoğlu";
const TASK_TITLE = "Ameliyathane sterilizasyon göstergelerinin son kullanma tarihlerini kontrol et";
const ASSET = "Ekstrakorporeal membran oksijenasyon cihazının ısıtıcı ve soğutucu ünitesi";

test("long names and large amounts", async ({
  hospital: base,
  openPhone,
  captureScreen,
  captureLink,
}) => {
  test.slow();
  const { departmentId, manager } = base;
  const department = { name: DEPARTMENT, managerIds: [manager.id] };
  await base.admin.callApi("PUT", `/departments/${departmentId}`, department);
  const nurse = await base.inviteUser(FULL_NAME, departmentId, "manager");
  const hospital = { ...base, nurse };
  const dueAt = `${addLocalDays(TODAY, 3)}T09:00:00Z`;
  const taskId = await createTask(hospital, { title: TASK_TITLE, dueAt });
  const ticketId = await createStartedTicket(hospital, { asset: ASSET, urgency: "critical" });
  await addMaterial(hospital, ticketId, { name: ASSET, unitCost: "6234567.89" });
  await createPlan(hospital, { asset: ASSET });
  const coverRequestId = await createCoverRequest(hospital, { volunteers: [hospital.colleague] });
  const leaveRequestId = await requestLeave(nurse);
  await postMessages(manager, departmentId, [`https://example.org/${"belge".repeat(20)}`]);
  const paths = {
    tasks: "/tasks",
    task: `/tasks/${taskId}`,
    "own-shifts": "/shifts?view=mine",
    week: `/shifts?view=week&weekStart=${WEEK_START}`,
    "cover-request": `/cover/${coverRequestId}`,
    tickets: "/maintenance",
    ticket: `/tickets/${ticketId}`,
    plans: "/plans",
    conversation: `/chat/${departmentId}`,
    "channel-details": `/chat/${departmentId}/details`,
    "leave-request": `/leave/${leaveRequestId}`,
    directory: "/staff",
    profile: `/staff/${nurse.id}`,
    reports: "/reports",
  };

  const phone = await openPhone(nurse);
  await captureScreen(phone, "long-text/home");
  for (const [name, path] of Object.entries(paths)) {
    await captureLink(phone, `long-text/${name}`, path);
  }
});

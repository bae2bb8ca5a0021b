import { randomUUID } from "node:crypto";
import { Agent } from "node:http";

import { Platform } from "react-native";

import { httpClient } from "@/api/client";
import type { ApprovalList, SessionTokens, TicketRead } from "@/api/generated/api.schemas";
import { addLocalDays, getMonthEnd, getMonthStart, getWeekStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";

import { DEMO_EMAILS } from "../../dev/demo-accounts";
import { ApiServer } from "../../e2e/support/api-server";

// The native presets resolve axios to its XMLHttpRequest build, which cannot send from Node.
const nodeAxios: typeof import("axios").default = jest.requireActual("axios/dist/node/axios.cjs");

async function signIn(baseURL: string, email: string) {
  const tokens: SessionTokens = (
    await nodeAxios.post(`${baseURL}/dev/sign-in`, { email, language: "en" })
  ).data.tokens;
  return {
    tokens,
    client: nodeAxios.create({
      baseURL,
      headers: { Authorization: `Bearer ${tokens.accessToken}` },
    }),
  };
}

export function createDemoServer() {
  return ApiServer.create(["-m", "dev", "--reset", "--database", `koridor_jest_${Platform.OS}`]);
}

/**
 * Serves the demo hospital, whose manager is also made an admin so that she can open every screen.
 * `pathParams` holds a real value for each parameter of the deep links.
 */
export async function startDemoServer(server: ApiServer) {
  await server.start();
  httpClient.defaults.adapter = nodeAxios.getAdapter("http");
  // Node's default agent reuses a connection that the server closed during a long render.
  httpClient.defaults.httpAgent = new Agent({ keepAlive: false });

  const { tokens, client } = await signIn(server.url, DEMO_EMAILS.manager);
  const getJson = async (path: string) => (await client.get(path)).data;
  const getFirstItem = async (path: string) => (await getJson(path)).items[0];
  const { departments, facility } = await getJson("/organization");
  const departmentId = departments.find(({ name }: { name: string }) => name === "Yoğun Bakım").id;
  const monthEnd = getMonthEnd(getMonthStart(getLocalDate(Date.now(), facility.timeZone)));
  // The draft, which follows the last published week.
  const weekStart = addLocalDays(getWeekStart(monthEnd), 7);
  const week = await getJson(`/shift-weeks?departmentId=${departmentId}&weekStart=${weekStart}`);
  const absence = await getFirstItem(`/absences?departmentId=${departmentId}`);

  const { client: adminClient } = await signIn(server.url, DEMO_EMAILS.admin);
  await adminClient.put(`/staff/${tokens.staffId}/roles`, {
    roles: ["admin", "manager"],
    managedDepartmentIds: [departmentId],
  });
  const scores = { quality: 4, punctuality: 4, teamwork: 4, initiative: 4 };
  const evaluation = await client.post("/evaluations", {
    staffId: absence.staffId,
    period: "2020-Q1",
    scores,
  });
  const approvals: ApprovalList = await getJson("/approvals");
  const submittedWeek = approvals.items.find((item) => item.kind === "shift_week")!.shiftWeek;
  const { shifts } = (await client.post(`/shift-weeks/${submittedWeek.id}/approve`, submittedWeek))
    .data;
  const coverRequest = await client.post("/cover-requests", {
    id: randomUUID(),
    shiftId: shifts[0].id,
    staffId: shifts[0].assignments[0].staffId,
  });

  const openTickets: TicketRead[] = (await getJson("/tickets")).items;
  const calibrationTicket = openTickets.find(({ isCalibration }) => isCalibration)!;

  const pathParams: Record<string, string> = {
    "cover/new/:shiftId/:staffId": `cover/new/${coverRequest.data.shiftId}/${coverRequest.data.staffId}`,
    "cover/:requestId": `cover/${coverRequest.data.id}`,
    "tickets/:ticketId/calibration": `tickets/${calibrationTicket.id}/calibration`,
    "my-shifts/:weekId": `my-shifts/${(await getJson("/shifts/mine")).items[0].weekId}`,
    ":requestId": (await getFirstItem("/leave/requests?statuses=pending")).id,
    ":departmentId": departmentId,
    ":conversationId": departmentId,
    ":announcementId": (await getFirstItem("/announcements")).id,
    ":staffId": absence.staffId,
    ":absenceId": absence.id,
    ":evaluationId": evaluation.data.id,
    ":monthStart": getMonthStart(weekStart),
    ":weekStart": weekStart,
    ":weekId": week.id,
    ":shiftId": week.shifts[0].id,
    ":taskId": (await getFirstItem("/tasks")).id,
    ":templateId": (await getJson(`/task-templates?departmentId=${departmentId}`))[0].id,
    ":ticketId": (await getFirstItem("/tickets")).id,
    ":assetId": (await getFirstItem("/assets")).id,
    ":planId": (await getFirstItem("/maintenance-plans")).id,
  };
  return { apiUrl: server.url, tokens, pathParams };
}

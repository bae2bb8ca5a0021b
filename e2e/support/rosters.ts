import { randomUUID } from "node:crypto";

import type { ShiftTypeWrite } from "@/api/generated/api.schemas";
import { addLocalMonths, getMonthStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";

import type { ApiUser } from "./api";
import { TIME_ZONE } from "./dates";
import type { Hospital } from "./hospital";

const FIRST_NAMES = ["Aylin", "Burak", "Büşra", "Can", "Deniz", "Gül", "İpek"];
const SURNAMES = ["Tekin", "Öz", "Karaosmanoğlu"];

export function getNextMonthStart() {
  return addLocalMonths(getMonthStart(getLocalDate(Date.now(), TIME_ZONE)), 1);
}

export function getMonthPath({ departmentId }: Hospital, monthStart: string) {
  return `/shifts?view=month&departmentId=${departmentId}&monthStart=${monthStart}`;
}

export function createShiftType(hospital: Hospital, values: Partial<ShiftTypeWrite> = {}) {
  return hospital.manager.callApi("PUT", `/shift-types/${randomUUID()}`, {
    departmentId: hospital.departmentId,
    name: "Gündüz",
    startTime: "08:00",
    endTime: "16:00",
    location: "Ward A",
    weekdayHeadcounts: [2, 2, 2, 2, 2, 2, 2],
    holidayHeadcount: 2,
    ...values,
  });
}

/** Makes the department 24 people, on 8-, 16- and 24-hour duties, and returns the new ones. */
export async function createWard(hospital: Hospital) {
  const nurses: ApiUser[] = [];
  for (const surname of SURNAMES) {
    const names = FIRST_NAMES.map((name) => `${name} ${surname}`);
    nurses.push(
      ...(await Promise.all(names.map((name) => hospital.inviteUser(name, hospital.departmentId)))),
    );
  }
  await createShiftType(hospital, {
    weekdayHeadcounts: [7, 7, 7, 7, 7, 0, 0],
    holidayHeadcount: 0,
  });
  await createShiftType(hospital, {
    name: "Gece",
    startTime: "16:00",
    endTime: "08:00",
    weekdayHeadcounts: [4, 4, 4, 4, 4, 0, 0],
    holidayHeadcount: 0,
  });
  await createShiftType(hospital, {
    name: "Hafta sonu nöbeti",
    endTime: "08:00",
    weekdayHeadcounts: [0, 0, 0, 0, 0, 4, 4],
    holidayHeadcount: 4,
  });
  return nurses;
}

export function allowDayOffRequests({ manager, departmentId }: Hospital) {
  const settings = { maxHoursIn7Days: 72, dayOffRequestLimit: 3, dayOffDeadlineDay: 28 };
  return manager.callApi("PUT", `/rosters/settings/${departmentId}`, settings);
}

export function addRestriction({ manager }: Hospital, user: ApiUser, kind: string) {
  const path = `/staff-rules/${user.id}/restrictions/${randomUUID()}`;
  return manager.callApi("PUT", path, { kind, startDate: "2027-01-01" });
}

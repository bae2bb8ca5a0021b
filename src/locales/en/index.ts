import type { AppErrorCode } from "@/api/errors";
import { announcements, announcementsErrors } from "@/locales/en/announcements";
import { approvals } from "@/locales/en/approvals";
import { assetImport } from "@/locales/en/asset-import";
import { assets, assetsErrors } from "@/locales/en/assets";
import { auth, authErrors } from "@/locales/en/auth";
import { autofill, autofillErrors } from "@/locales/en/autofill";
import { chat, chatErrors } from "@/locales/en/chat";
import { checks, checksErrors } from "@/locales/en/checks";
import { common, commonErrors } from "@/locales/en/common";
import { cover, coverErrors } from "@/locales/en/cover";
import { directory, directoryErrors } from "@/locales/en/directory";
import { duty } from "@/locales/en/duty";
import { evaluations, evaluationsErrors } from "@/locales/en/evaluations";
import { files, filesErrors } from "@/locales/en/files";
import { history } from "@/locales/en/history";
import { home } from "@/locales/en/home";
import { invites } from "@/locales/en/invites";
import { leave, leaveErrors } from "@/locales/en/leave";
import { maintenance, maintenanceErrors } from "@/locales/en/maintenance";
import { maintenanceReport } from "@/locales/en/maintenance-report";
import { notifications } from "@/locales/en/notifications";
import { outbox } from "@/locales/en/outbox";
import { plans } from "@/locales/en/plans";
import { privacy, privacyErrors } from "@/locales/en/privacy";
import { reports, reportsErrors } from "@/locales/en/reports";
import { rosters, rostersErrors } from "@/locales/en/rosters";
import { settings } from "@/locales/en/settings";
import { shifts, shiftsErrors } from "@/locales/en/shifts";
import { staff, staffErrors } from "@/locales/en/staff";
import { staffImport, staffImportErrors } from "@/locales/en/staff-import";
import { tasks, tasksErrors } from "@/locales/en/tasks";
import { timesheets } from "@/locales/en/timesheets";
import { vacancies } from "@/locales/en/vacancies";

export const en = {
  announcements,
  approvals,
  assetImport,
  assets,
  auth,
  autofill,
  chat,
  checks,
  common,
  cover,
  duty,
  evaluations,
  files,
  history,
  home,
  invites,
  leave,
  maintenance,
  maintenanceReport,
  notifications,
  directory,
  outbox,
  plans,
  privacy,
  reports,
  rosters,
  settings,
  shifts,
  staff,
  staffImport,
  tasks,
  timesheets,
  vacancies,
  errors: {
    ...announcementsErrors,
    ...assetsErrors,
    ...authErrors,
    ...autofillErrors,
    ...chatErrors,
    ...checksErrors,
    ...commonErrors,
    ...coverErrors,
    ...evaluationsErrors,
    ...filesErrors,
    ...leaveErrors,
    ...maintenanceErrors,
    ...directoryErrors,
    ...privacyErrors,
    ...reportsErrors,
    ...rostersErrors,
    ...shiftsErrors,
    ...staffErrors,
    ...staffImportErrors,
    ...tasksErrors,
  } satisfies Record<AppErrorCode, string>,
};

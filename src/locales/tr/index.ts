import { announcements, announcementsErrors } from "@/locales/tr/announcements";
import { approvals } from "@/locales/tr/approvals";
import { assetImport } from "@/locales/tr/asset-import";
import { assets, assetsErrors } from "@/locales/tr/assets";
import { auth, authErrors } from "@/locales/tr/auth";
import { autofill, autofillErrors } from "@/locales/tr/autofill";
import { chat, chatErrors } from "@/locales/tr/chat";
import { checks, checksErrors } from "@/locales/tr/checks";
import { common, commonErrors } from "@/locales/tr/common";
import { cover, coverErrors } from "@/locales/tr/cover";
import { directory, directoryErrors } from "@/locales/tr/directory";
import { duty } from "@/locales/tr/duty";
import { evaluations, evaluationsErrors } from "@/locales/tr/evaluations";
import { files, filesErrors } from "@/locales/tr/files";
import { history } from "@/locales/tr/history";
import { home } from "@/locales/tr/home";
import { invites } from "@/locales/tr/invites";
import { leave, leaveErrors } from "@/locales/tr/leave";
import { maintenance, maintenanceErrors } from "@/locales/tr/maintenance";
import { maintenanceReport } from "@/locales/tr/maintenance-report";
import { notifications } from "@/locales/tr/notifications";
import { outbox } from "@/locales/tr/outbox";
import { plans } from "@/locales/tr/plans";
import { privacy, privacyErrors } from "@/locales/tr/privacy";
import { reports, reportsErrors } from "@/locales/tr/reports";
import { rosters, rostersErrors } from "@/locales/tr/rosters";
import { settings } from "@/locales/tr/settings";
import { shifts, shiftsErrors } from "@/locales/tr/shifts";
import { staff, staffErrors } from "@/locales/tr/staff";
import { staffImport, staffImportErrors } from "@/locales/tr/staff-import";
import { tasks, tasksErrors } from "@/locales/tr/tasks";
import { timesheets } from "@/locales/tr/timesheets";
import { vacancies } from "@/locales/tr/vacancies";

export const tr = {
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
  },
};

import {
  getCheckLog,
  getTaskTemplate,
  getTaskTemplateUsage,
  listCheckReadings,
  listTaskTemplates,
} from "@/api/generated/api";
import type { CheckLog, CheckReading, TaskTemplateRead } from "@/api/generated/api.schemas";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

export const READINGS_KEY = ["checks", "readings"] as const;

export const templateUsageQuery = defineQuery(["checks", "usage"], () => getTaskTemplateUsage());

export function getTemplatesQuery(departmentId: string): QueryDefinition<TaskTemplateRead[]> {
  return defineQuery(["checks", "templates", departmentId], () =>
    listTaskTemplates({ departmentId }),
  );
}

export function getTemplateQuery(templateId: string): QueryDefinition<TaskTemplateRead> {
  return defineQuery(["checks", "template", templateId], () => getTaskTemplate(templateId));
}

export const LOGS_KEY = ["checks", "logs"] as const;

export function getCheckLogQuery(templateId: string, month: string): QueryDefinition<CheckLog> {
  return defineQuery([...LOGS_KEY, templateId, month], () => getCheckLog(templateId, { month }));
}

export function getReadingsQuery(templateId: string): QueryDefinition<CheckReading[]> {
  return defineQuery([...READINGS_KEY, templateId], () => listCheckReadings(templateId));
}

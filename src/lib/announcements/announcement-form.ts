import { z } from "zod";

import { type FileRead, Role } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { createTextSchema, selectionSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

export const ANNOUNCEMENT_LIMITS = API_LIMITS.AnnouncementCreate;
export const AUDIENCE_KINDS = ["departments", "roles", "everyone"] as const;

const getChoiceError = (): string => i18n.t("common.validation.choose");

export const announcementFormSchema = z
  .object({
    title: createTextSchema(ANNOUNCEMENT_LIMITS.title),
    body: createTextSchema(ANNOUNCEMENT_LIMITS.body),
    isUrgent: z.boolean(),
    endDate: selectionSchema,
    attachments: z.array(z.custom<FileRead>()),
    audienceKind: z.enum(AUDIENCE_KINDS),
    departmentIds: z.array(z.string()),
    roles: z.array(z.enum(Role)),
  })
  .refine((values) => values.audienceKind !== "departments" || values.departmentIds.length > 0, {
    path: ["departmentIds"],
    error: getChoiceError,
  })
  .refine((values) => values.audienceKind !== "roles" || values.roles.length > 0, {
    path: ["roles"],
    error: getChoiceError,
  });

export type AnnouncementFormValues = z.infer<typeof announcementFormSchema>;

import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { AnnouncementRead } from "@/api/generated/api.schemas";
import { AttachmentsField } from "@/components/announcements/attachments-field";
import { AudienceFields } from "@/components/announcements/audience-fields";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { FormDateTimeField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSaveAnnouncement } from "@/hooks/announcements/use-announcement-actions";
import { useAnnouncement } from "@/hooks/announcements/use-announcements";
import { useToday } from "@/hooks/use-now";
import {
  announcementFormSchema,
  type AnnouncementFormValues,
} from "@/lib/announcements/announcement-form";
import { addLocalDays } from "@/lib/dates/local-date";
import { useDirectory } from "@/providers/directory-provider";

const DEFAULT_DURATION_DAYS = 7;

function AnnouncementForm({ saved }: { saved?: AnnouncementRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin, managedDepartments } = useDirectory();
  const today = useToday();
  const [announcementId] = useState(() => saved?.id ?? randomUUID());
  const saveAnnouncement = useSaveAnnouncement(announcementId, saved);
  const form = useForm<AnnouncementFormValues, unknown, AnnouncementFormValues>({
    resolver: zodResolver(announcementFormSchema),
    defaultValues: {
      title: saved?.title ?? "",
      body: saved?.body ?? "",
      isUrgent: saved?.isUrgent ?? false,
      endDate: saved?.endDate ?? addLocalDays(today, DEFAULT_DURATION_DAYS),
      attachments: saved?.attachments ?? [],
      audienceKind: isAdmin || saved ? "everyone" : "departments",
      departmentIds: isAdmin ? [] : managedDepartments.map(({ id }) => id),
      roles: [],
    },
  });
  const { control } = form;
  const urgentField = useController({ control, name: "isUrgent" }).field;

  async function submitForm(values: AnnouncementFormValues): Promise<void> {
    await saveAnnouncement(values);
    navigation.dispatch(
      saved ? StackActions.pop() : StackActions.replace("Announcement", { announcementId }),
    );
  }

  return (
    <FormScreen
      title={t(saved ? "announcements.edit" : "announcements.new")}
      submitLabel={saved ? undefined : t("announcements.publish")}
      form={form}
      onSubmit={submitForm}
      needsConnection
    >
      {saved ? (
        <Banner message={t("announcements.correctionHint")} />
      ) : (
        <AudienceFields control={control} />
      )}
      <FormTextField control={control} name="title" label={t("announcements.titleField")} />
      <FormTextField control={control} name="body" label={t("announcements.body")} multiline />
      <FormDateTimeField
        control={control}
        name="endDate"
        mode="date"
        label={t("announcements.endDate")}
        hint={t("announcements.endDateHint")}
      />
      <Card isPadded={false}>
        <SwitchRow
          icon="announcement"
          tone="danger"
          title={t("announcements.urgent")}
          description={t("announcements.urgentHint")}
          value={urgentField.value}
          onChange={urgentField.onChange}
        />
      </Card>
      <AttachmentsField control={control} />
    </FormScreen>
  );
}

export function NewAnnouncementScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, managedDepartments } = useDirectory();
  return isAdmin || managedDepartments.length > 0 ? (
    <AnnouncementForm />
  ) : (
    <NoAccessScreen title={t("announcements.new")} />
  );
}

export function EditAnnouncementScreen({
  route,
}: StaticScreenProps<{ announcementId: string }>): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, currentStaff } = useDirectory();
  const query = useAnnouncement(route.params.announcementId);
  const title = t("announcements.edit");

  return (
    <QueryScreen title={title} query={query}>
      {(saved) =>
        isAdmin || saved.authorId === currentStaff.id ? (
          <AnnouncementForm key={saved.id} saved={saved} />
        ) : (
          <NoAccessScreen title={title} />
        )
      }
    </QueryScreen>
  );
}

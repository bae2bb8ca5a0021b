import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AbsenceForm } from "@/components/leave/absence-form";
import { NoAccessScreen, NotFoundScreen, QueryScreen } from "@/components/ui/query-screen";
import { useToday } from "@/hooks/use-now";
import { canDecideLeave } from "@/lib/leave/leave-permissions";
import { getAbsencesQuery } from "@/offline/leave/leave-queries";
import { useDirectory } from "@/providers/directory-provider";

export function NewAbsenceScreen({
  route,
}: StaticScreenProps<{ staffId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const { isManagerOrAdmin } = useDirectory();
  const today = useToday();
  const staffId = route.params?.staffId ?? "";

  if (!isManagerOrAdmin) return <NoAccessScreen title={t("leave.absences.new")} />;
  return <AbsenceForm initialValues={{ staffId, date: today, reason: "" }} />;
}

export function EditAbsenceScreen({
  route,
}: StaticScreenProps<{ staffId: string; absenceId: string }>): ReactElement {
  const { t } = useTranslation();
  const { staffId, absenceId } = route.params;
  const canEdit = canDecideLeave(useDirectory(), staffId);
  const query = useQuery(getAbsencesQuery(staffId));

  if (!canEdit) return <NoAccessScreen title={t("leave.absences.edit")} />;
  return (
    <QueryScreen title={t("leave.absences.edit")} query={query}>
      {(absences) => {
        const absence = absences.find(({ id }) => id === absenceId);
        if (!absence) return <NotFoundScreen />;
        const { date, reason } = absence;
        return <AbsenceForm absenceId={absenceId} initialValues={{ staffId, date, reason }} />;
      }}
    </QueryScreen>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OccurrenceList } from "@/components/tasks/occurrence-list";
import { SectionHeader } from "@/components/ui/section-header";
import { useCurrentOccurrences } from "@/hooks/tasks/use-occurrences";

/** For Home: the occurrences that are waiting for the user. */
export function OwnChecksSection(): ReactElement | null {
  const { t } = useTranslation();
  const tasks = useCurrentOccurrences({ scope: "mine", status: "active" }).filter(
    ({ status }) => status !== "done",
  );
  if (tasks.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("checks.ownChecks")} />
      <OccurrenceList tasks={tasks} />
    </>
  );
}

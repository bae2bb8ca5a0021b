import { useTranslation } from "react-i18next";

import { discardRevisions } from "@/api/generated/api";
import type { MenuAction } from "@/components/ui/action-menu";
import { useWeeksWrite } from "@/hooks/shifts/use-weeks-write";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { isRevision, listWeekVersions } from "@/lib/shifts/week-rules";

/** The menu entry that restores the published version of `weeks`; false if none is revised. */
export function useDiscardRevisionAction(weeks: ShiftWeek[]): MenuAction | false {
  const { t } = useTranslation();
  const revisedWeeks = weeks.filter(isRevision);
  const writeWeeks = useWeeksWrite(revisedWeeks);
  const discard = useConfirmedAction(
    () => writeWeeks(() => discardRevisions({ weeks: listWeekVersions(revisedWeeks) })),
    {
      title: t("rosters.discard.title"),
      message: t("rosters.discard.message", { count: revisedWeeks.length }),
      confirmLabel: t("rosters.discard.confirm"),
      isDestructive: true,
    },
  );

  return (
    revisedWeeks.length > 0 && {
      title: t("rosters.discard.action"),
      description: t("rosters.discard.description"),
      icon: "undo",
      tone: "danger",
      onPress: discard.runAction,
    }
  );
}

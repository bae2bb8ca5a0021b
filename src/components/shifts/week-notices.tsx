import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { useOutboxEntries } from "@/hooks/outbox/use-outbox";
import { useSaveShiftEdit } from "@/hooks/shifts/use-save-shift-edit";
import { useAction } from "@/hooks/use-action";
import { useStaffName } from "@/hooks/use-staff-name";
import { isShiftItem, type ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { isRevision } from "@/lib/shifts/week-rules";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import { useUserSession } from "@/providers/user-session-provider";

/** Sending such an entry again unchanged would be rejected again. */
function needsConfirmation({ error }: OutboxEntry): boolean {
  return error?.code === "shift_warnings_unconfirmed" || error?.code === "shift_week_published";
}

export function ReturnNoteBanner({ week }: { week: ShiftWeek }): ReactElement | null {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  if (!week.note) return null;
  const name = getStaffName(week.approverId);
  return (
    <Banner
      tone="danger"
      icon="undo"
      message={t("shifts.week.returnNote", { name, note: week.note })}
    />
  );
}

export function UnconfirmedEditsBanner({
  week,
  className,
}: {
  week: ShiftWeek;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { outbox } = useUserSession();
  const saveEdit = useSaveShiftEdit(week);
  const unconfirmedEntries = useOutboxEntries().filter(
    (entry) => entry.item.recordId === week.id && needsConfirmation(entry),
  );
  const [firstEntry] = unconfirmedEntries;

  const confirmation = useAction(async (entry: OutboxEntry) => {
    if (isShiftItem(entry.item) && (await saveEdit(entry.item)))
      await outbox.removeEntries([entry]);
  });

  if (!firstEntry) return null;
  return (
    <View className={className}>
      <Banner
        tone="warning"
        icon="error"
        message={t("shifts.week.unconfirmed", { count: unconfirmedEntries.length })}
        onPress={() => confirmation.runAction(firstEntry)}
      />
    </View>
  );
}

export function WeekNotices({ week }: { week: ShiftWeek }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <UnconfirmedEditsBanner week={week} />
      <ReturnNoteBanner week={week} />
      {isRevision(week) && (
        <Banner
          icon="history"
          message={t("shifts.week.revision")}
          onPress={() => navigation.navigate("ShiftWeek", { weekId: week.id })}
        />
      )}
    </>
  );
}

import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useShiftActions } from "@/hooks/shifts/use-shift-actions";
import type { ShiftSelection } from "@/hooks/shifts/use-shift-selection";
import { useBackButton } from "@/hooks/use-back-button";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";

interface SelectionBarProps {
  week: ShiftWeek;
  selection: ShiftSelection;
  onAssign: (shiftIds: string[]) => void;
}

/** Replaces the week bar while shifts are being selected. Android's back button ends that. */
export function SelectionBar({
  week,
  selection: { shiftIds, endSelection },
  onAssign,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const { deleteShifts } = useShiftActions(week);
  const isFocused = useIsFocused();
  const isEmpty = shiftIds.length === 0;

  useBackButton(isFocused, endSelection);

  return (
    <View className="-mb-2 -ms-1 -mt-1 flex-row items-center gap-2">
      <IconButton
        icon="close"
        variant="plain"
        label={t("shifts.grid.endSelection")}
        onPress={endSelection}
      />
      <Text aria-live="polite" variant="strong" weight="bold" className="flex-1">
        {t("shifts.grid.selectedCount", { count: shiftIds.length })}
      </Text>
      <IconButton
        icon="delete"
        label={t("shifts.delete.action")}
        isDisabled={isEmpty}
        onPress={() => deleteShifts(shiftIds, endSelection)}
      />
      <Button
        size="small"
        icon="assignPerson"
        label={t("shifts.assign.action")}
        isDisabled={isEmpty}
        onPress={() => onAssign(shiftIds)}
      />
    </View>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CoverageCard } from "@/components/autofill/coverage-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Footer } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { MultiSelectField } from "@/components/ui/select-field";
import { Text } from "@/components/ui/text";
import type { Autofill } from "@/hooks/autofill/use-autofill";
import { useStaffOptions } from "@/hooks/directory/use-options";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { countFilledSlots } from "@/lib/shifts/week-rules";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

const RULES = [
  { name: "existing", icon: "lock" },
  { name: "availability", icon: "calendarBusy" },
  { name: "hours", icon: "clock" },
  { name: "leader", icon: "star" },
  { name: "balance", icon: "people" },
] as const;

export function AutofillSetup({
  week,
  autofill,
}: {
  week: ShiftWeek;
  autofill: Autofill;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const memberOptions = useStaffOptions(
    useDirectory().activeStaff.filter(({ departmentId }) => departmentId === week.departmentId),
  );
  const { filledCount, headcount } = countFilledSlots(week.shifts);

  return (
    <>
      <ScrollContent>
        {!isOnline && <Banner message={t("autofill.needsConnection")} />}
        {isOnline && week.isPending && <Banner message={t("autofill.waitingForEdits")} />}
        <CoverageCard
          week={week}
          title={t("autofill.vacancies", { count: headcount - filledCount })}
          detail={t("shifts.shiftCount", { count: week.shifts.length })}
        />
        <MultiSelectField
          label={t("autofill.excluded")}
          placeholder={t("autofill.excludedNobody")}
          hint={t("autofill.excludedHint")}
          className="mt-1"
          options={memberOptions}
          value={autofill.excludedStaffIds}
          onChange={autofill.setExcludedStaffIds}
          onClear={() => autofill.setExcludedStaffIds([])}
        />
        <SectionHeader title={t("autofill.rulesTitle")} />
        <Card className="gap-3">
          {RULES.map(({ name, icon }) => (
            <View key={name} className="flex-row gap-3">
              <Icon name={icon} size={20} color="content-secondary" />
              <Text className="flex-1">
                {t(`autofill.rules.${name}`, { hours: week.minRestHours })}
              </Text>
            </View>
          ))}
        </Card>
      </ScrollContent>
      <Footer>
        <Button
          label={t("autofill.propose")}
          icon="autoFill"
          className="flex-1"
          isDisabled={!isOnline || week.isPending}
          onPress={autofill.requestProposal.runAction}
        />
      </Footer>
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftRead } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Footer } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { MultiSelectField, SelectField } from "@/components/ui/select-field";
import { Text } from "@/components/ui/text";
import type { Autofill } from "@/hooks/autofill/use-autofill";
import { useStaffOptions } from "@/hooks/directory/use-options";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { listCoverage, listGridPeople } from "@/lib/rosters/grid";
import type { RosterMonth } from "@/lib/rosters/month";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

interface AutofillSetupProps {
  month: RosterMonth;
  /** The shifts that can be filled, and the name of their week or month. */
  shifts: ShiftRead[];
  periodLabel: string;
  autofill: Autofill;
}

const RULES = [
  { name: "existing", icon: "lock" },
  { name: "availability", icon: "calendarBusy" },
  { name: "hours", icon: "clock" },
  { name: "priorities", icon: "heart" },
  { name: "balance", icon: "people" },
  { name: "leader", icon: "star" },
] as const;
const ALLOWANCE_STEPS = [0, 8, 12, 16, 24, 32, 48, 64, 96, 130];

export function AutofillSetup({
  month,
  shifts,
  periodLabel,
  autofill,
}: AutofillSetupProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { activeStaff, getDepartment, facility } = useDirectory();
  const { formatHours } = useShiftFormatters();
  const { choices, setChoices } = autofill;
  const memberOptions = useStaffOptions(
    activeStaff.filter(({ departmentId }) => departmentId === month.departmentId),
  );
  const people = listGridPeople(month, facility.timeZone);
  const coverage = [
    ...listCoverage({ ...month, shifts }, people, facility.timeZone).values(),
  ].flat();
  const openCount = coverage.reduce((sum, entry) => sum + entry.openCount, 0);
  const isPending = month.weeks.some((week) => week.isPending);
  const allowances = [...new Set([...ALLOWANCE_STEPS, choices.overtimeAllowanceHours ?? 0])].sort(
    (a, b) => a - b,
  );

  return (
    <>
      <ScrollContent>
        {!isOnline && <Banner message={t("autofill.needsConnection")} />}
        {isOnline && isPending && <Banner message={t("autofill.waitingForEdits")} />}
        <Card isPadded={false}>
          <ListRow
            icon="autoFill"
            tone="lime"
            title={t("autofill.vacancies", { count: openCount })}
            description={joinDetails(
              getDepartment(month.departmentId)?.name,
              periodLabel,
              t("shifts.shiftCount", { count: shifts.length }),
            )}
          />
        </Card>
        <SelectField<number | null>
          label={t("autofill.allowance.label")}
          hint={t("autofill.allowance.hint")}
          options={[
            { value: null, label: t("autofill.allowance.smallest") },
            ...allowances.map((hours) => ({ value: hours, label: formatHours(hours) })),
          ]}
          value={choices.overtimeAllowanceHours}
          onChange={(overtimeAllowanceHours) => setChoices({ overtimeAllowanceHours })}
        />
        <MultiSelectField
          label={t("autofill.excluded")}
          placeholder={t("autofill.excludedNobody")}
          hint={t("autofill.excludedHint")}
          options={memberOptions}
          value={choices.excludedStaffIds}
          onChange={(excludedStaffIds) => setChoices({ excludedStaffIds })}
          onClear={() => setChoices({ excludedStaffIds: [] })}
        />
        <SectionHeader title={t("autofill.rulesTitle")} />
        <Card className="gap-3">
          {RULES.map(({ name, icon }) => (
            <View key={name} className="flex-row gap-3">
              <Icon name={icon} size={20} color="content-secondary" />
              <Text className="flex-1">
                {t(`autofill.rules.${name}`, { hours: month.minRestHours })}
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
          isDisabled={!isOnline || isPending}
          onPress={() => autofill.requestProposal.runAction()}
        />
      </Footer>
    </>
  );
}

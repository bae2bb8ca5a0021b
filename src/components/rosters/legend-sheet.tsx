import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LeaveType } from "@/api/generated/api.schemas";
import { CoverageMark } from "@/components/rosters/date-row";
import { Icon } from "@/components/ui/icon";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import {
  CATEGORY_COLORS,
  type CellColors,
  EMPTY_COLORS,
  getTimeOffColors,
} from "@/constants/rosters";
import { useThemeColors } from "@/providers/theme-provider";

const SAMPLE_HOURS = [
  ["day", 8],
  ["evening", 8],
  ["night", 16],
  ["fullDay", 24],
] as const;
const ICONS = ["star", "heart", "moon", "calendar", "lock", "error"] as const;

function SampleCell({
  text,
  cellColors = EMPTY_COLORS,
  isOutlined = false,
}: {
  text: string;
  cellColors?: CellColors;
  isOutlined?: boolean;
}): ReactElement {
  const backgroundColor = useThemeColors()[cellColors.background];
  return (
    <View
      className={`h-8 w-9 items-center justify-center rounded-lg ${isOutlined ? "border border-dashed border-outline-strong" : ""}`}
      style={{ backgroundColor }}
    >
      <Text variant="small" weight="bold" color={cellColors.text} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}

function LegendEntry({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View className="w-1/2 flex-row items-center gap-2 py-1 pe-2">
      <View className="min-h-8 w-9 items-center justify-center">{children}</View>
      <Text variant="caption" className="flex-1">
        {label}
      </Text>
    </View>
  );
}

/** Explains the colours, codes and icons of the month grid. */
export function LegendSheet(visibility: SheetVisibility): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet {...visibility} title={t("rosters.legend.title")} subtitle={t("rosters.legend.hours")}>
      <View className="flex-row flex-wrap">
        {SAMPLE_HOURS.map(([category, hours]) => (
          <LegendEntry key={category} label={t(`shifts.categories.${category}`)}>
            <SampleCell text={String(hours)} cellColors={CATEGORY_COLORS[category]} />
          </LegendEntry>
        ))}
        <LegendEntry label={t("rosters.legend.external")}>
          <SampleCell text="8" isOutlined />
        </LegendEntry>
        <LegendEntry label={t("rosters.restrictions.kinds.not_rostered")}>
          <SampleCell text="–" />
        </LegendEntry>
        <LegendEntry label={t("rosters.legend.openSlots")}>
          <CoverageMark openCount={2} lacksQualification={false} isOverview={false} />
        </LegendEntry>
        <LegendEntry label={t("rosters.grid.lacksQualification")}>
          <CoverageMark openCount={0} lacksQualification isOverview={false} />
        </LegendEntry>
        {ICONS.map((name) => (
          <LegendEntry key={name} label={t(`rosters.legend.icons.${name}`)}>
            <Icon name={name} size={18} color={name === "error" ? "danger" : "content-secondary"} />
          </LegendEntry>
        ))}
      </View>
      <View className="flex-row flex-wrap border-t border-outline pt-3">
        {Object.values(LeaveType).map((leaveType) => (
          <LegendEntry key={leaveType} label={t(`leave.types.${leaveType}`)}>
            <SampleCell
              text={t(`rosters.grid.codes.${leaveType}`)}
              cellColors={getTimeOffColors(leaveType)}
            />
          </LegendEntry>
        ))}
        <LegendEntry label={t("shifts.conflicts.absence")}>
          <SampleCell text={t("rosters.grid.codes.absence")} cellColors={getTimeOffColors(null)} />
        </LegendEntry>
        <LegendEntry label={t("rosters.legend.pendingLeave")}>
          <SampleCell text={t("rosters.grid.codes.annual")} isOutlined />
        </LegendEntry>
      </View>
      <Text variant="caption" color="content-secondary">
        {t("rosters.legend.overview")}
      </Text>
    </Sheet>
  );
}

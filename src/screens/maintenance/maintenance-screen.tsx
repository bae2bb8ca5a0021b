import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssetsSegment } from "@/components/assets/assets-segment";
import { TicketsSegment } from "@/components/maintenance/tickets-segment";
import { CalendarSegment } from "@/components/plans/calendar-segment";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useHasAssets } from "@/hooks/assets/use-asset-labels";
import { parseTicketFilter, type TicketFilter } from "@/lib/maintenance/ticket-filter";
import { useDirectory } from "@/providers/directory-provider";

const SEGMENTS = ["tickets", "calendar", "assets"] as const;
const SEGMENT_COMPONENTS = {
  tickets: TicketsSegment,
  calendar: CalendarSegment,
  assets: AssetsSegment,
};

// The segment is a parameter, so that a link to a filtered list also leaves the calendar.
type MaintenanceParams = Partial<TicketFilter> & { segment?: (typeof SEGMENTS)[number] };

export function MaintenanceScreen({
  route,
}: StaticScreenProps<MaintenanceParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const filter = parseTicketFilter(route.params, directory);
  const hasAssets = useHasAssets();
  const segments = SEGMENTS.filter((name) => name !== "assets" || hasAssets);
  const segment = segments.find((name) => name === route.params?.segment) ?? "tickets";
  const Segment = SEGMENT_COMPONENTS[segment];

  function replaceParams(params: MaintenanceParams): void {
    navigation.dispatch(CommonActions.replaceParams(params));
  }

  return (
    <Segment
      filter={filter}
      onFilterChange={(newFilter) => replaceParams({ ...newFilter, segment })}
      segmentedControl={
        <SegmentedControl
          options={segments.map((value) => ({ value, label: t(`maintenance.segments.${value}`) }))}
          value={segment}
          onChange={(newSegment) => replaceParams({ ...filter, segment: newSegment })}
        />
      }
    />
  );
}

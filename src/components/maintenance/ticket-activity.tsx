import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldChanges } from "@/components/history/field-changes";
import { ActivityRow } from "@/components/ui/activity-row";
import { ActivitySection } from "@/components/ui/activity-section";
import { type QueryResult } from "@/components/ui/query-state";
import { TICKET_EVENT_ICONS } from "@/constants/maintenance";
import { useMaterialSummary } from "@/hooks/maintenance/use-material-summary";
import { useTicketFieldTexts } from "@/hooks/maintenance/use-ticket-field-texts";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import type { TicketEvent } from "@/lib/maintenance/pending-ticket-events";
import { classifyEvent } from "@/lib/maintenance/ticket-history";
import { joinDetails } from "@/lib/text";

interface TicketEventRowProps {
  event: TicketEvent;
  history: TicketEvent[];
}

function TicketEventRow({ event, history }: TicketEventRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getStaffName = useStaffName();
  const fieldTexts = useTicketFieldTexts();
  const summarizeMaterial = useMaterialSummary();
  const { text, technicianId, labourCost, material, isAssetInUse, calibrationResult, changes } =
    event.payload;
  const type = classifyEvent(event, history);
  const summary = t(`maintenance.events.${type}`, {
    name: getStaffName(event.actorId),
    technician: getStaffName(technicianId),
    amount: formatMoney(labourCost ?? "0"),
  });

  return (
    <View className="gap-1">
      <ActivityRow
        icon={TICKET_EVENT_ICONS[type]}
        summary={joinDetails(
          summary,
          material?.name,
          material && summarizeMaterial(material),
          calibrationResult && t(`assets.calibration.results.${calibrationResult}`),
          typeof isAssetInUse === "boolean" &&
            t(`assets.statuses.${isAssetInUse ? "in_use" : "out_of_use"}`),
        )}
        note={text}
        at={event.at}
        isPending={event.isPending}
      />
      {changes && <FieldChanges changes={changes} texts={fieldTexts} />}
    </View>
  );
}

export function TicketActivity({ events }: { events: QueryResult<TicketEvent[]> }): ReactElement {
  return (
    <ActivitySection
      query={events}
      renderEvent={(event, history) => (
        <TicketEventRow key={event.id} event={event} history={history} />
      )}
    />
  );
}

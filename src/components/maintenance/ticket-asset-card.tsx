import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HistoryRow } from "@/components/assets/asset-history";
import { AssetRow } from "@/components/assets/asset-row";
import { CalibrationRow } from "@/components/assets/calibration-card";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { type KnownAssetLabel, useAssetLabel } from "@/hooks/assets/use-asset-labels";
import { useAssetDetail, useAssetMaintenance } from "@/hooks/assets/use-assets";
import { useTicketList } from "@/hooks/maintenance/use-ticket-list";
import { useFormatters } from "@/hooks/use-formatters";
import { canReadAsset } from "@/lib/assets/asset-rules";
import { getLocalDate } from "@/lib/dates/time-zone";
import { sumCosts } from "@/lib/maintenance/ticket-cost";
import type { Ticket } from "@/lib/maintenance/ticket-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

const MAX_FAULT_COUNT = 3;

interface TicketAssetProps {
  ticket: Ticket;
  asset: KnownAssetLabel;
}

/** A warranty covers a fault that was reported before it ended. */
function WarrantyBanner({ ticket, asset }: TicketAssetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timeZone } = useDirectory().facility;
  const detail = useAssetDetail(asset.id).data;
  const { warrantyEndDate } = detail ?? asset;

  if (!warrantyEndDate || ticket.planId) return null;
  const date = formatDate(warrantyEndDate);
  if (warrantyEndDate < getLocalDate(ticket.reportedAt, timeZone)) {
    return <Banner tone="neutral" icon="privacy" message={t("assets.outOfWarranty", { date })} />;
  }
  const message = joinDetails(t("assets.underWarranty", { date }), detail?.supplier);
  return <Banner tone="success" icon="privacy" message={message} />;
}

function RecordedCalibration({ ticket, asset }: TicketAssetProps): ReactElement | null {
  const calibrations = useAssetMaintenance(asset.id).data?.calibrations;
  const calibration = calibrations?.find(({ ticketId }) => ticketId === ticket.id);
  if (!calibration) return null;
  return (
    <View className="px-4">
      <CalibrationRow calibration={calibration} />
    </View>
  );
}

function EarlierFaults({ ticket, asset }: TicketAssetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { data = [], isComplete } = useTicketList({ status: "all", assetId: asset.id }, "");
  const faults = data.filter(
    ({ planId, reportedAt }) => !planId && Date.parse(reportedAt) < Date.parse(ticket.reportedAt),
  );
  const cost = sumCosts(faults.map(({ totalCost }) => totalCost));
  const summary = joinDetails(
    `${faults.length} ${t("assets.faults", { count: faults.length })}`,
    Number(cost) > 0 && formatMoney(cost, 0),
  );

  if (faults.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("assets.earlierFaults")} detail={isComplete ? summary : undefined} />
      <Card isPadded={false}>
        {faults.slice(0, MAX_FAULT_COUNT).map((fault) => (
          <HistoryRow key={fault.id} ticket={fault} />
        ))}
      </Card>
    </>
  );
}

export function TicketAssetCard({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const asset = useAssetLabel(ticket.assetId).data;

  if (!asset) return null;
  const canRead = canReadAsset(asset, directory);
  return (
    <>
      <Card isPadded={false}>
        <AssetRow
          asset={asset}
          {...(asset.name === ticket.asset && {
            title: t("assets.numbered", { assetNumber: asset.assetNumber }),
            description: asset.location,
          })}
          icon="qrCode"
          tone="neutral"
          onPress={() => navigation.navigate("AssetDetail", { assetId: asset.id })}
        />
        {canRead && ticket.isCalibration && <RecordedCalibration ticket={ticket} asset={asset} />}
      </Card>
      {canRead && <WarrantyBanner ticket={ticket} asset={asset} />}
      {canRead && <EarlierFaults ticket={ticket} asset={asset} />}
    </>
  );
}

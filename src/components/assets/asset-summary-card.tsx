import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { AssetDetail, AssetMaintenance } from "@/api/generated/api.schemas";
import { AssetStatusChip, useAssetCaption } from "@/components/assets/asset-row";
import { StoredImage } from "@/components/files/stored-image";
import { Card, Divider } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { CATEGORY_STYLES } from "@/constants/maintenance";
import { useImageViewer } from "@/hooks/files/use-image-viewer";
import { useFormatters } from "@/hooks/use-formatters";
import type { AssetLabel } from "@/lib/assets/asset-rules";

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="grow items-center">
      <Text variant="section">{value}</Text>
      <Text variant="caption" color="content-secondary">
        {label}
      </Text>
    </View>
  );
}

function AssetPhoto({ fileId }: { fileId: string }): ReactElement {
  const { t } = useTranslation();
  const openViewer = useImageViewer();
  return (
    <Pressable
      role="button"
      aria-label={t("files.photo")}
      onPress={() => openViewer({ fileIds: [fileId], index: 0 })}
      className="active:opacity-70"
    >
      <StoredImage fileId={fileId} className="h-14 w-14 rounded-control" />
    </Pressable>
  );
}

interface AssetSummaryCardProps {
  asset: AssetLabel;
  detail?: AssetDetail;
  maintenance?: AssetMaintenance;
}

export function AssetSummaryCard({
  asset,
  detail,
  maintenance,
}: AssetSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDuration } = useFormatters();
  const getCaption = useAssetCaption();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {detail?.photoFileId ? (
          <AssetPhoto fileId={detail.photoFileId} />
        ) : (
          <IconTile {...CATEGORY_STYLES[asset.category]} />
        )}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text role="heading" variant="section" selectable className="max-w-full">
              {asset.name}
            </Text>
            <AssetStatusChip status={asset.status} />
          </View>
          <Text variant="caption" color="content-secondary" selectable>
            {getCaption(asset)}
          </Text>
        </View>
      </View>
      {detail && maintenance && (
        <>
          <Divider />
          <View className="flex-row flex-wrap gap-2">
            <Figure
              value={String(maintenance.faultCount)}
              label={t("assets.faults", { count: maintenance.faultCount })}
            />
            <Figure value={formatMoney(maintenance.totalCost, 0)} label={t("assets.totalCost")} />
            <Figure
              value={detail.downtimeSeconds ? formatDuration(detail.downtimeSeconds * 1000) : "—"}
              label={t("assets.downtime")}
            />
          </View>
        </>
      )}
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AssetStatus } from "@/api/generated/api.schemas";
import { Chip } from "@/components/ui/chip";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { ASSET_STATUS_TONES, CATEGORY_STYLES } from "@/constants/maintenance";
import type { AssetLabel } from "@/lib/assets/asset-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function AssetStatusChip({ status }: { status: AssetStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`assets.statuses.${status}`)} tone={ASSET_STATUS_TONES[status]} />;
}

/** The returned function gives "BM-0412 · Intensive Care, bed 4". */
export function useAssetCaption(): (asset: AssetLabel) => string {
  const { getDepartment } = useDirectory();
  return ({ assetNumber, departmentId, location }) =>
    joinDetails(
      assetNumber,
      [getDepartment(departmentId)?.name, location].filter(Boolean).join(", "),
    );
}

export function AssetRow({
  asset,
  ...rowProps
}: Partial<ListRowProps> & { asset: AssetLabel }): ReactElement {
  const getCaption = useAssetCaption();
  return (
    <ListRow
      {...CATEGORY_STYLES[asset.category]}
      title={asset.name}
      description={getCaption(asset)}
      chips={asset.status !== "in_use" && <AssetStatusChip status={asset.status} />}
      {...rowProps}
    />
  );
}

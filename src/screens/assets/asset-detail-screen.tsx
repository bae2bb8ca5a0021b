import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssetDocuments } from "@/components/assets/asset-documents";
import { AssetFacts } from "@/components/assets/asset-facts";
import { AssetHistory } from "@/components/assets/asset-history";
import { AssetPlans } from "@/components/assets/asset-plans";
import { AssetSummaryCard } from "@/components/assets/asset-summary-card";
import { CalibrationCard } from "@/components/assets/calibration-card";
import { ActionMenu } from "@/components/ui/action-menu";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { QueryScreen } from "@/components/ui/query-screen";
import { Footer, Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { type KnownAssetLabel, useAssetLabel } from "@/hooks/assets/use-asset-labels";
import { useAssetDetail, useAssetMaintenance, useShareLabels } from "@/hooks/assets/use-assets";
import { useRefresh } from "@/hooks/use-refresh";
import { canEditAsset, canReadAsset } from "@/lib/assets/asset-rules";
import { useDirectory } from "@/providers/directory-provider";

interface AssetProps {
  asset: KnownAssetLabel;
}

function AssetActions({
  asset: { id: assetId, name },
  canEdit,
}: AssetProps & { canEdit: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareLabels = useShareLabels();
  const title = t("assets.labels.printOne");
  const shareLabel = (): Promise<boolean> =>
    shareLabels.runAction({ assetIds: [assetId], includesRetired: true });

  if (!canEdit) return <IconButton icon="qrCode" label={title} onPress={shareLabel} />;
  return (
    <ActionMenu
      title={name}
      actions={[
        {
          title: t("assets.edit"),
          icon: "edit",
          onPress: () => navigation.navigate("EditAsset", { assetId }),
        },
        { title, icon: "qrCode", onPress: shareLabel },
        {
          title: t("assets.link.title"),
          icon: "link",
          onPress: () => navigation.navigate("LinkTickets", { assetId }),
        },
      ]}
    />
  );
}

function AssetRecord({ asset, canEdit }: AssetProps & { canEdit: boolean }): ReactElement {
  const { t } = useTranslation();
  const { data: detail, error: detailError } = useAssetDetail(asset.id);
  const { data: maintenance, error: maintenanceError } = useAssetMaintenance(asset.id);

  return (
    <>
      <AssetSummaryCard asset={asset} detail={detail} maintenance={maintenance} />
      {!!(detailError ?? maintenanceError) && <Banner message={t("common.limitations.offline")} />}
      {maintenance && <CalibrationCard maintenance={maintenance} />}
      <AssetHistory assetId={asset.id} />
      <AssetFacts asset={detail ?? asset} />
      {maintenance && (
        <AssetPlans
          assetId={asset.id}
          plans={maintenance.plans}
          canAdd={canEdit && asset.status !== "retired"}
        />
      )}
      {detail && <AssetDocuments asset={detail} canEdit={canEdit} />}
    </>
  );
}

function LabelOnly({ asset }: AssetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AssetSummaryCard asset={asset} />
      {asset.hasOpenFault ? (
        <Banner tone="warning" icon="fault" message={t("assets.hasOpenFault")} />
      ) : (
        <Banner tone="success" icon="checkCircle" message={t("assets.hasNoOpenFault")} />
      )}
      <Banner tone="neutral" icon="lock" message={t("assets.otherDepartment")} />
    </>
  );
}

function AssetPage({ asset }: AssetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const refresh = useRefresh("assets", "tickets");
  const canRead = canReadAsset(asset, directory);
  const canEdit = canEditAsset(asset, directory);

  return (
    <Screen
      title={t("assets.asset")}
      actions={canRead && <AssetActions asset={asset} canEdit={canEdit} />}
    >
      <ScrollContent onRefresh={refresh}>
        {canRead ? <AssetRecord asset={asset} canEdit={canEdit} /> : <LabelOnly asset={asset} />}
      </ScrollContent>
      {asset.status !== "retired" && (
        <Footer>
          <Button
            label={t("maintenance.report")}
            icon="fault"
            className="flex-1"
            onPress={() => navigation.navigate("FaultReport", { assetId: asset.id })}
          />
        </Footer>
      )}
    </Screen>
  );
}

export function AssetDetailScreen({ route }: StaticScreenProps<{ assetId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useAssetLabel(route.params.assetId);
  return (
    <QueryScreen title={t("assets.asset")} query={query}>
      {(asset) => <AssetPage key={asset.id} asset={asset} />}
    </QueryScreen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AssetFilterBar } from "@/components/assets/asset-filter-bar";
import { AssetRow } from "@/components/assets/asset-row";
import { ScanButton } from "@/components/assets/scan-button";
import { MaintenanceMenu } from "@/components/maintenance/maintenance-menu";
import { MaintenanceTabScreen } from "@/components/maintenance/maintenance-tab-screen";
import type { SegmentProps } from "@/components/maintenance/tickets-segment";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { useAssetList, useDueCalibrations } from "@/hooks/assets/use-assets";
import { useHeaderSearch } from "@/hooks/use-header-search";
import { useToday } from "@/hooks/use-now";
import { type AssetFilter, canCreateAssets } from "@/lib/assets/asset-rules";
import { useDirectory } from "@/providers/directory-provider";

function DueCalibrationsBanner({ departmentId }: { departmentId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data = [], hasNextPage } = useDueCalibrations(departmentId);
  const hasOverdue = data.some(({ dueDate }) => dueDate < today);

  if (data.length === 0) return null;
  return (
    <Banner
      icon="approval"
      tone={hasOverdue ? "danger" : "warning"}
      message={t(hasNextPage ? "assets.calibration.manyDue" : "assets.calibration.dueCount", {
        count: data.length,
      })}
      onPress={() => navigation.navigate("DueCalibrations", { departmentId })}
    />
  );
}

export function AssetsSegment({ segmentedControl }: SegmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const canCreate = canCreateAssets(directory);
  const search = useHeaderSearch(t("assets.search"));
  const [filter, setFilter] = useState<AssetFilter>({});
  const assets = useAssetList(filter, search.text);
  const isFiltered = search.text !== "" || Object.values(filter).some(Boolean);

  function clearFilters(): void {
    search.clear();
    setFilter({});
  }

  return (
    <MaintenanceTabScreen
      subtitle={directory.facility.name}
      actions={
        <>
          {search.button}
          <MaintenanceMenu filter={filter} />
          <ScanButton variant="primary" />
        </>
      }
      toolbar={
        <>
          {search.field ?? segmentedControl}
          <AssetFilterBar filter={filter} onChange={setFilter} />
        </>
      }
    >
      <List
        query={assets}
        gap={8}
        header={
          assets.isLocal ? (
            <Banner message={t("common.limitations.offline")} />
          ) : (
            <DueCalibrationsBanner departmentId={filter.departmentId ?? undefined} />
          )
        }
        renderItem={(asset) => (
          <Card isPadded={false}>
            <AssetRow
              asset={asset}
              onPress={() => navigation.navigate("AssetDetail", { assetId: asset.id })}
            />
          </Card>
        )}
        estimatedItemSize={68}
        emptyState={
          isFiltered ? (
            <NoMatchesState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="medicalDevice"
              title={t("assets.emptyTitle")}
              message={t("assets.emptyMessage")}
              action={
                canCreate
                  ? {
                      label: t("assets.new"),
                      icon: "add",
                      onPress: () => navigation.navigate("NewAsset"),
                    }
                  : undefined
              }
              secondaryAction={
                canCreate
                  ? {
                      label: t("assetImport.title"),
                      onPress: () => navigation.navigate("AssetImport"),
                    }
                  : undefined
              }
            />
          )
        }
      />
    </MaintenanceTabScreen>
  );
}

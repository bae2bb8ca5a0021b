import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { DueCalibration } from "@/api/generated/api.schemas";
import { AssetRow } from "@/components/assets/asset-row";
import { useCalibrationState } from "@/components/assets/calibration-card";
import { DepartmentPill } from "@/components/maintenance/department-pill";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { FilterBar } from "@/components/ui/filter-pill";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { useDueCalibrations } from "@/hooks/assets/use-assets";

function DueCalibrationCard({ asset }: { asset: DueCalibration }): ReactElement {
  const navigation = useNavigation();
  const getState = useCalibrationState({ isShort: true });
  const { text, tone } = getState(asset.dueDate, asset.lastResult);
  return (
    <Card isPadded={false}>
      <AssetRow
        asset={asset}
        chips={<Chip label={text} tone={tone} />}
        onPress={() => navigation.navigate("AssetDetail", { assetId: asset.id })}
      />
    </Card>
  );
}

export function DueCalibrationsScreen({
  route,
}: StaticScreenProps<{ departmentId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const [departmentId, setDepartmentId] = useState(route.params?.departmentId);
  const assets = useDueCalibrations(departmentId);

  return (
    <Screen
      title={t("assets.calibration.dueTitle")}
      toolbar={
        <FilterBar>
          <DepartmentPill value={departmentId} onChange={setDepartmentId} />
        </FilterBar>
      }
    >
      <List
        query={assets}
        gap={8}
        renderItem={(asset) => <DueCalibrationCard asset={asset} />}
        estimatedItemSize={92}
        emptyState={
          <EmptyState
            icon="approval"
            tone="success"
            title={t("assets.calibration.noneDue")}
            message={t("assets.calibration.noneDueMessage")}
          />
        }
      />
    </Screen>
  );
}

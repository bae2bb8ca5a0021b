import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DepartmentTile, HomeSummary } from "@/api/generated/api.schemas";
import { DepartmentCard } from "@/components/home/department-card";
import { Button } from "@/components/ui/button";
import { SectionHeader } from "@/components/ui/section-header";
import { splitIntoChunks } from "@/lib/collections";
import { useDirectory } from "@/providers/directory-provider";

const COLLAPSED_TILE_COUNT = 6;
const TILES_PER_ROW = 2;

function hasFigures({ completion, maintenanceCost }: DepartmentTile): boolean {
  return completion.total > 0 || Number(maintenanceCost) > 0;
}

export function DepartmentsSection({ summary }: { summary: HomeSummary }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The directory's departments are sorted by name.
  const tiles = useDirectory().managedDepartments.flatMap(({ id }) =>
    summary.departments.filter((tile) => tile.departmentId === id && hasFigures(tile)),
  );
  const visibleTiles = isExpanded ? tiles : tiles.slice(0, COLLAPSED_TILE_COUNT);

  if (tiles.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("home.departments")} detail={t("reports.presets.thisMonth")} />
      <View className="gap-2">
        {splitIntoChunks(visibleTiles, TILES_PER_ROW).map((rowTiles, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2">
            {rowTiles.map((tile) => (
              <DepartmentCard key={tile.departmentId} tile={tile} month={summary.month} />
            ))}
          </View>
        ))}
      </View>
      {visibleTiles.length < tiles.length && (
        <Button
          label={t("home.showAllDepartments", { count: tiles.length })}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

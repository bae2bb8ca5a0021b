import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AssetFilterBar } from "@/components/assets/asset-filter-bar";
import { AssetRow } from "@/components/assets/asset-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CheckMark } from "@/components/ui/check-mark";
import { NoMatchesState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Footer, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAssetList, useShareLabels } from "@/hooks/assets/use-assets";
import { useHeaderSearch } from "@/hooks/use-header-search";
import type { AssetFilter } from "@/lib/assets/asset-rules";
import { toggleValue } from "@/lib/collections";

/** Prints the ticked assets, or with none ticked, every asset that the filter matches. */
export function AssetLabelsScreen({
  route,
}: StaticScreenProps<{ departmentId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const search = useHeaderSearch(t("assets.search"));
  const [filter, setFilter] = useState<AssetFilter>({ departmentId: route.params?.departmentId });
  const [assetIds, setAssetIds] = useState<string[]>([]);
  const assets = useAssetList(filter, search.text);
  const shareLabels = useShareLabels();
  const hasSelection = assetIds.length > 0;
  const selection = hasSelection
    ? { assetIds, includesRetired: true }
    : { ...filter, search: search.text.trim() || undefined };

  return (
    <Screen
      title={t("assets.labels.title")}
      actions={search.button}
      toolbar={
        <>
          {search.field}
          <AssetFilterBar filter={filter} onChange={setFilter} />
        </>
      }
    >
      <List
        query={assets}
        gap={8}
        header={
          <Text variant="caption" color="content-secondary">
            {t("assets.labels.hint")}
          </Text>
        }
        renderItem={(asset) => (
          <Card isPadded={false}>
            <AssetRow
              asset={asset}
              role="checkbox"
              aria-checked={assetIds.includes(asset.id)}
              trailing={<CheckMark isChecked={assetIds.includes(asset.id)} />}
              onPress={() => setAssetIds(toggleValue(assetIds, asset.id))}
            />
          </Card>
        )}
        estimatedItemSize={68}
        emptyState={<NoMatchesState />}
      />
      <Footer>
        <Button
          label={
            hasSelection
              ? t("assets.labels.printSelected", { count: assetIds.length })
              : t("assets.labels.printAll")
          }
          icon="qrCode"
          className="flex-1"
          isLoading={shareLabels.isRunning}
          isDisabled={!hasSelection && !assets.data?.length}
          onPress={() => shareLabels.runAction(selection)}
        />
      </Footer>
    </Screen>
  );
}

import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AssetRow } from "@/components/assets/asset-row";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { SearchField } from "@/components/ui/search-field";
import { ListSheet, type SheetVisibility } from "@/components/ui/sheet";
import { useAssetList } from "@/hooks/assets/use-assets";
import type { AssetLabel } from "@/lib/assets/asset-rules";

interface AssetOptionsProps {
  /** Listed first. A search covers every department that the user reads. */
  departmentId?: string | null;
  onSelect: (asset: AssetLabel) => void;
}

function AssetOptions({ departmentId, onSelect }: AssetOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const assets = useAssetList({ departmentId: (!search && departmentId) || undefined }, search);

  return (
    <>
      <SearchField value={search} onChange={setSearch} placeholder={t("assets.search")} />
      <QueryState query={assets}>
        {(data) => (
          <BottomSheetFlatList
            data={data}
            renderItem={({ item }: { item: AssetLabel }) => (
              <AssetRow asset={item} isPadded={false} onPress={() => onSelect(item)} />
            )}
            onEndReached={assets.loadNextPage}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              search ? (
                <NoMatchesState />
              ) : (
                <EmptyState icon="medicalDevice" title={t("assets.noneInDepartment")} />
              )
            }
          />
        )}
      </QueryState>
    </>
  );
}

export function AssetPickerSheet({
  departmentId,
  onSelect,
  ...visibility
}: AssetOptionsProps & SheetVisibility): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSheet {...visibility} title={t("assets.choose")}>
      <AssetOptions
        departmentId={departmentId}
        onSelect={(asset) => {
          visibility.onClose();
          onSelect(asset);
        }}
      />
    </ListSheet>
  );
}

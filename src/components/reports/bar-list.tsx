import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { NoMatchesState } from "@/components/ui/empty-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SearchField } from "@/components/ui/search-field";
import { ListSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useSheet } from "@/hooks/use-sheet";
import { matchesSearch } from "@/lib/text";

export interface Bar {
  id: string;
  label: string;
  value: string;
  detail: string;
  /** The filled part of the bar, from 0 to 1. */
  ratio: number;
}

const PREVIEW_BAR_COUNT = 5;

function BarRow({ bar }: { bar: Bar }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${bar.label}: ${bar.value}, ${bar.detail}`}
      className="gap-1.5"
    >
      <View className="flex-row items-end gap-3">
        <Text className="flex-1">{bar.label}</Text>
        <Text variant="strong">{bar.value}</Text>
      </View>
      <ProgressBar ratio={bar.ratio} />
      <Text variant="small" weight="regular" color="content-secondary">
        {bar.detail}
      </Text>
    </View>
  );
}

function SearchableBarList({ bars }: { bars: Bar[] }): ReactElement {
  const [search, setSearch] = useState("");
  return (
    <>
      <SearchField value={search} onChange={setSearch} />
      <BottomSheetFlatList
        data={bars.filter(({ label }) => matchesSearch(search, label))}
        renderItem={({ item }: { item: Bar }) => (
          <View className="py-2">
            <BarRow bar={item} />
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoMatchesState />}
      />
    </>
  );
}

interface BarListProps {
  /** The title of the sheet that holds every bar. */
  title: string;
  bars: Bar[];
  emptyMessage: string;
}

/** The first bars of a breakdown. The rest, which can be thousands, open in a sheet. */
export function BarList({ title, bars, emptyMessage }: BarListProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();

  if (bars.length === 0) {
    return (
      <Text color="content-secondary" className="py-3 text-center">
        {emptyMessage}
      </Text>
    );
  }
  return (
    <View className="gap-3.5">
      {bars.slice(0, PREVIEW_BAR_COUNT).map((bar) => (
        <BarRow key={bar.id} bar={bar} />
      ))}
      {bars.length > PREVIEW_BAR_COUNT && (
        <Button
          label={t("reports.showAll", { count: bars.length })}
          variant="secondary"
          size="small"
          onPress={sheet.open}
        />
      )}
      <ListSheet {...sheet.props} title={title}>
        <SearchableBarList bars={bars} />
      </ListSheet>
    </View>
  );
}

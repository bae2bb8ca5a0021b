import { LegendList } from "@legendapp/list/react-native";
import { type ReactElement, useState } from "react";
import { Keyboard, ScrollView, View } from "react-native";

import { getVisibleData, QueryPlaceholder, type QueryResult } from "@/components/ui/query-state";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useScrollProps } from "@/hooks/use-scroll-props";

interface ListProps<Item> {
  query: QueryResult<Item[]> & { loadNextPage?: () => void };
  renderItem: (item: Item) => ReactElement;
  estimatedItemSize: number;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  gap?: number;
}

/** A virtualised list with its loading, error and empty states and pull to refresh. */
export function List<Item extends { id: string }>({
  query,
  renderItem,
  estimatedItemSize,
  emptyState,
  skeleton,
  header,
  footer,
  gap = 12,
}: ListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(query.refetch);
  const items = getVisibleData(query);
  // Under `display: none` (a covered screen) every new row measures zero, and the list
  // would mount all of them. So it keeps its items until it is visible again.
  const [frozenItems, setFrozenItems] = useState<Item[] | null>(null);

  if (!items?.length) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        {header}
        {items ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} />}
      </ScrollContent>
    );
  }
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setFrozenItems(nativeEvent.layout.height === 0 ? items : null)}
    >
      <LegendList
        {...scrollProps}
        style={{ flex: 1 }}
        renderScrollComponent={(props) => <ScrollView {...props} />}
        data={frozenItems ?? items}
        keyExtractor={(item) => item.id}
        // Rows are rendered again only when their item or this value changes.
        extraData={renderItem}
        renderItem={({ item }) => <View style={{ paddingBottom: gap }}>{renderItem(item)}</View>}
        estimatedItemSize={estimatedItemSize + gap}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        recycleItems={false}
        onEndReached={query.loadNextPage}
        ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
        ListFooterComponent={footer}
      />
    </View>
  );
}

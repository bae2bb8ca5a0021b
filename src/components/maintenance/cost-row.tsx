import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";

interface CostRowProps extends Pick<ListRowProps, "title" | "description" | "onPress"> {
  amount: string;
}

export function CostRow({ amount, ...rowProps }: CostRowProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <View className="flex-row items-center gap-2">
          <Text>{formatMoney(amount)}</Text>
          {rowProps.onPress && <Icon name="edit" size={16} color="content-secondary" />}
        </View>
      }
    />
  );
}

interface TotalRowProps {
  title: string;
  /** Undefined while it cannot be calculated. */
  amount?: string;
  testID?: string;
}

export function TotalRow({ title, amount, testID }: TotalRowProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={title}
      trailing={
        <Text testID={testID} variant="heading">
          {amount ? formatMoney(amount) : "—"}
        </Text>
      }
    />
  );
}

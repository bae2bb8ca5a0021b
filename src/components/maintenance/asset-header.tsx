import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TicketRead } from "@/api/generated/api.schemas";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { CATEGORY_STYLES } from "@/constants/maintenance";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface AssetHeaderProps {
  record: Pick<TicketRead, "asset" | "category" | "departmentId">;
  /** Shown before the department, instead of the category. */
  detail?: string;
  /** True where the asset is the heading of a screen. */
  isHeading?: boolean;
  trailing?: ReactNode;
}

/** The first row of a ticket's or a plan's card. */
export function AssetHeader({
  record,
  detail,
  isHeading,
  trailing,
}: AssetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const department = useDirectory().getDepartment(record.departmentId);

  return (
    <View className={`flex-row gap-3 ${isHeading ? "items-start" : "items-center"}`}>
      <IconTile {...CATEGORY_STYLES[record.category]} />
      <View className="flex-1">
        {isHeading ? (
          <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2 gap-y-1 pb-0.5">
            <Text role="heading" variant="section" selectable className="max-w-full">
              {record.asset}
            </Text>
            {trailing}
          </View>
        ) : (
          <Text variant="strong" numberOfLines={3}>
            {record.asset}
          </Text>
        )}
        <Text variant="caption" color="content-secondary">
          {joinDetails(detail ?? t(`maintenance.categories.${record.category}`), department?.name)}
        </Text>
      </View>
      {!isHeading && trailing}
    </View>
  );
}

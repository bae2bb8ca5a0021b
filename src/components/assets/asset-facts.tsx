import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AssetDetail } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";

/** Offline, `asset` has only the fields that the phone keeps. */
export function AssetFacts({ asset }: { asset: Partial<AssetDetail> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { brand, model, serialNumber, supplier, warrantyEndDate } = asset;
  const warranty =
    warrantyEndDate &&
    t(warrantyEndDate >= today ? "assets.warrantyUntil" : "assets.warrantyEnded", {
      date: formatDate(warrantyEndDate),
    });
  const facts = [
    [t("assets.fields.brand"), brand],
    [t("assets.fields.model"), model],
    [t("assets.fields.serialNumber"), serialNumber],
    [t("assets.fields.supplier"), supplier],
    [t("assets.warranty"), warranty],
  ].filter(([, value]) => value);

  if (facts.length === 0) return null;
  return (
    <Card className="gap-2">
      {facts.map(([label, value]) => (
        <View key={label} accessible className="flex-row justify-between gap-4">
          <Text color="content-secondary">{label}</Text>
          <Text variant="strong" selectable className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";

export function ScanButton({ variant }: { variant?: "primary" }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="scan"
      variant={variant}
      label={t("assets.scan.title")}
      onPress={() => navigation.navigate("ScanAsset")}
    />
  );
}

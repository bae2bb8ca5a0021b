import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useSheet } from "@/hooks/use-sheet";

const FORMULA_NAMES = ["completion", "onTime", "fill", "cost", "median"] as const;

export function FormulasButton(): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();

  return (
    <>
      <Button
        label={t("reports.formulasTitle")}
        icon="info"
        variant="plain"
        size="small"
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t("reports.formulasTitle")}>
        <View>
          {FORMULA_NAMES.map((name) => (
            <ListRow
              key={name}
              isPadded={false}
              title={t(`reports.formulas.${name}.title`)}
              description={t(`reports.formulas.${name}.description`)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

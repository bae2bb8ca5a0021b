import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TotalRow } from "@/components/maintenance/cost-row";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { formatAmountInput } from "@/lib/maintenance/amount-input";
import { calculateLineCost } from "@/lib/maintenance/ticket-cost";
import { materialFormSchema, type MaterialFormValues } from "@/lib/maintenance/ticket-forms";
import { useDirectory } from "@/providers/directory-provider";

const amountsSchema = materialFormSchema.pick({ quantity: true, unitCost: true });

interface MaterialFormProps {
  title: string;
  material: MaterialFormValues;
  onSubmit: (material: MaterialFormValues) => Promise<void>;
}

export function MaterialForm({ title, material, onSubmit }: MaterialFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useDirectory().facility;
  const form = useForm({
    resolver: zodResolver(materialFormSchema),
    defaultValues: {
      ...material,
      quantity: formatAmountInput(material.quantity),
      unitCost: formatAmountInput(material.unitCost),
    },
  });
  const { control } = form;
  const amounts = amountsSchema.safeParse(useWatch({ control })).data;

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={(values) => onSubmit(values).then(navigation.goBack)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("maintenance.costs.material")}
        placeholder={t("maintenance.costs.materialPlaceholder")}
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="quantity"
          label={t("maintenance.costs.quantity")}
          inputMode="decimal"
          selectTextOnFocus
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="unit"
          label={t("maintenance.costs.unit")}
          autoCapitalize="none"
          selectTextOnFocus
          className="flex-1"
        />
      </View>
      <FormTextField
        control={control}
        name="unitCost"
        label={t("maintenance.costs.unitCost", { currency })}
        placeholder={formatAmountInput("0.00")}
        inputMode="decimal"
      />
      <Card isPadded={false}>
        <TotalRow
          title={t("maintenance.costs.lineCost")}
          amount={amounts && calculateLineCost(amounts)}
        />
      </Card>
    </FormScreen>
  );
}

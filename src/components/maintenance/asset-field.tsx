import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import type { TicketCreate } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { FilterBar, FilterPill } from "@/components/ui/filter-pill";
import { FormTextField } from "@/components/ui/form-fields";
import { useAssetMatches } from "@/hooks/maintenance/use-asset-matches";
import type { KnownAsset } from "@/lib/maintenance/asset-suggestions";
import type { TicketFormValues } from "@/lib/maintenance/ticket-forms";

function DuplicateBanner({
  ticket,
}: {
  ticket: NonNullable<KnownAsset["openTicket"]>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, number } = ticket;
  const status = t(`maintenance.statuses.${ticket.status}`);
  return (
    <Banner
      tone="warning"
      message={
        number === null
          ? t("maintenance.unsentDuplicate")
          : t("maintenance.duplicate", { number, status })
      }
      onPress={() => navigation.navigate("TicketDetail", { ticketId: id })}
    />
  );
}

interface AssetFieldProps {
  form: UseFormReturn<TicketFormValues, unknown, TicketCreate>;
}

/** The asset of a new report, with suggestions from the department's earlier tickets. */
export function AssetField({ form: { control, setValue } }: AssetFieldProps): ReactElement {
  const { t } = useTranslation();
  const [departmentId, text] = useWatch({ control, name: ["departmentId", "asset"] });
  const { suggestions, openTicket } = useAssetMatches(departmentId, text);

  function applySuggestion({ asset, category }: KnownAsset): void {
    setValue("asset", asset, { shouldDirty: true, shouldValidate: true });
    setValue("category", category, { shouldDirty: true, shouldValidate: true });
    Keyboard.dismiss();
  }

  return (
    <View className="gap-2.5">
      <FormTextField
        control={control}
        name="asset"
        label={t("maintenance.asset")}
        placeholder={t("maintenance.assetPlaceholder")}
      />
      {suggestions.length > 0 && (
        <FilterBar>
          {suggestions.map((suggestion) => (
            <FilterPill
              key={suggestion.asset}
              label={suggestion.asset}
              isSelected={false}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </FilterBar>
      )}
      {openTicket && <DuplicateBanner ticket={openTicket} />}
    </View>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { type UseFormReturn, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import type { TicketCreate } from "@/api/generated/api.schemas";
import { AssetPickerField } from "@/components/assets/asset-picker-field";
import { Banner } from "@/components/ui/banner";
import { FilterBar, FilterPill } from "@/components/ui/filter-pill";
import { FormTextField } from "@/components/ui/form-fields";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAssetLabel, useHasAssets, useOfflineAssets } from "@/hooks/assets/use-asset-labels";
import { useAssetMatches } from "@/hooks/maintenance/use-asset-matches";
import { useTicketList } from "@/hooks/maintenance/use-ticket-list";
import { type AssetLabel, filterAssets } from "@/lib/assets/asset-rules";
import type { KnownAsset } from "@/lib/maintenance/asset-suggestions";
import type { TicketFormValues } from "@/lib/maintenance/ticket-forms";
import { joinDetails } from "@/lib/text";

const MAX_REGISTER_MATCH_COUNT = 6;
const AS_EDIT = { shouldDirty: true, shouldValidate: true };

interface AssetFieldProps {
  form: UseFormReturn<TicketFormValues, unknown, TicketCreate>;
}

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

function RegisteredAssetFields({
  form: { control, setValue },
  assetId,
}: AssetFieldProps & { assetId: string }): ReactElement {
  const { t } = useTranslation();
  const asset = useAssetLabel(assetId).data;
  const isOutOfUse = useWatch({ control, name: "isAssetOutOfUse" });
  const canMarkOutOfUse = isOutOfUse || (asset?.status ?? "in_use") === "in_use";
  const { isSubmitting } = useFormState({ control });
  const openTickets = useTicketList({ status: "open", assetId }, "").data;
  // While the report is being sent, it is itself an open fault.
  const openFault = isSubmitting ? undefined : openTickets?.find(({ planId }) => planId === null);

  return (
    <>
      {openFault && <DuplicateBanner ticket={openFault} />}
      {!openFault && asset?.hasOpenFault && !isSubmitting && (
        <Banner tone="warning" message={t("assets.hasOpenFault")} />
      )}
      {!canMarkOutOfUse && !openFault && asset?.status === "out_of_use" && (
        <Banner tone="danger" icon="block" message={t("assets.isOutOfUse")} />
      )}
      {canMarkOutOfUse && (
        <SwitchRow
          isPadded={false}
          title={t("maintenance.markOutOfUse")}
          description={t("maintenance.markOutOfUseHint")}
          value={isOutOfUse}
          onChange={(value) => setValue("isAssetOutOfUse", value, AS_EDIT)}
        />
      )}
    </>
  );
}

/** Suggests the department's registered assets, then the texts of its earlier tickets. */
function FreeTextFields({
  form: { control, setValue },
  onSelectAsset,
}: AssetFieldProps & { onSelectAsset: (asset: AssetLabel) => void }): ReactElement {
  const { t } = useTranslation();
  const [departmentId, text] = useWatch({ control, name: ["departmentId", "asset"] });
  const { suggestions, openTicket } = useAssetMatches(departmentId, text);
  const offlineAssets = useOfflineAssets();
  const registerMatches = text.trim() ? filterAssets(offlineAssets, { departmentId }, text) : [];

  function applySuggestion({ asset, category }: KnownAsset): void {
    const [namedAsset, ...otherAssets] = offlineAssets.filter(
      (candidate) => candidate.departmentId === departmentId && candidate.name === asset,
    );
    if (namedAsset && otherAssets.length === 0) return onSelectAsset(namedAsset);
    setValue("asset", asset, AS_EDIT);
    setValue("category", category, AS_EDIT);
    Keyboard.dismiss();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="asset"
        label={t("maintenance.asset")}
        placeholder={t("maintenance.assetPlaceholder")}
      />
      {registerMatches.length + suggestions.length > 0 && (
        <FilterBar>
          {registerMatches.slice(0, MAX_REGISTER_MATCH_COUNT).map((asset) => (
            <FilterPill
              key={asset.id}
              label={joinDetails(asset.name, asset.assetNumber)}
              isSelected={false}
              onPress={() => onSelectAsset(asset)}
            />
          ))}
          {suggestions
            .filter(({ asset }) => !registerMatches.some(({ name }) => name === asset))
            .map((suggestion) => (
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
    </>
  );
}

/** The subject of a new report: a registered asset, or free text. */
export function AssetField({ form }: AssetFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [assetId, departmentId] = useWatch({ control, name: ["assetId", "departmentId"] });
  const hasAssets = useHasAssets();

  function selectAsset(asset: AssetLabel | null): void {
    setValue("assetId", asset?.id ?? null, AS_EDIT);
    setValue("isAssetOutOfUse", false);
    if (!asset) return;
    setValue("asset", asset.name, AS_EDIT);
    setValue("category", asset.category, AS_EDIT);
    setValue("departmentId", asset.departmentId, AS_EDIT);
    Keyboard.dismiss();
  }

  return (
    <View className="gap-2.5">
      {!assetId && <FreeTextFields form={form} onSelectAsset={selectAsset} />}
      {(hasAssets || assetId) && (
        <AssetPickerField
          label={t(assetId ? "assets.asset" : "assets.optionalAsset")}
          value={assetId}
          departmentId={departmentId}
          onChange={selectAsset}
        />
      )}
      {assetId && <RegisteredAssetFields form={form} assetId={assetId} />}
    </View>
  );
}

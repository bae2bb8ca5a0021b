import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssetPickerSheet } from "@/components/assets/asset-picker-sheet";
import type { FieldProps } from "@/components/ui/field";
import { PickerField } from "@/components/ui/picker-field";
import { useAssetLabel } from "@/hooks/assets/use-asset-labels";
import { useSheet } from "@/hooks/use-sheet";
import type { AssetLabel } from "@/lib/assets/asset-rules";
import { joinDetails } from "@/lib/text";

interface AssetPickerFieldProps extends FieldProps {
  /** The asset's id. */
  value: string | null;
  onChange: (asset: AssetLabel | null) => void;
  departmentId?: string | null;
}

export function AssetPickerField({
  value,
  onChange,
  departmentId,
  ...fieldProps
}: AssetPickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const asset = useAssetLabel(value).data;
  const text = asset ? joinDetails(asset.name, asset.assetNumber) : t("assets.asset");

  return (
    <PickerField
      {...fieldProps}
      text={value ? text : undefined}
      icon="chevronDown"
      onPress={sheet.open}
      onClear={() => onChange(null)}
    >
      <AssetPickerSheet {...sheet.props} departmentId={departmentId} onSelect={onChange} />
    </PickerField>
  );
}

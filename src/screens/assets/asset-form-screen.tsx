import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { AssetDetail } from "@/api/generated/api.schemas";
import { AssetForm } from "@/components/assets/asset-form";
import { NoDepartmentsState } from "@/components/directory/no-departments-state";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { useCreateAsset, useUpdateAsset } from "@/hooks/assets/use-asset-mutations";
import { useAssetDetail } from "@/hooks/assets/use-assets";
import type { AssetFormOutput } from "@/lib/assets/asset-forms";
import { canCreateAssets, canEditAsset, listEditableDepartments } from "@/lib/assets/asset-rules";
import { pickChangedFields } from "@/lib/collections";
import { useDirectory } from "@/providers/directory-provider";

export function NewAssetScreen({
  route,
}: StaticScreenProps<{ departmentId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const createAsset = useCreateAsset();
  const [assetId] = useState(randomUUID);
  const departments = listEditableDepartments(directory);
  const department = departments.find(
    ({ id }) => id === route.params?.departmentId || departments.length === 1,
  );
  const title = t("assets.new");

  async function submitForm(values: AssetFormOutput): Promise<void> {
    await createAsset({ ...values, id: assetId });
    navigation.dispatch(StackActions.replace("AssetDetail", { assetId }));
  }

  if (!canCreateAssets(directory)) return <NoAccessScreen title={title} />;
  if (departments.length === 0) {
    return (
      <Screen title={title}>
        <NoDepartmentsState />
      </Screen>
    );
  }
  return (
    <AssetForm
      title={title}
      isNew
      defaultValues={{
        name: "",
        assetNumber: "",
        category: "medical_device",
        departmentId: department?.id ?? "",
        location: "",
        brand: "",
        model: "",
        serialNumber: "",
        supplier: "",
        warrantyEndDate: "",
        status: "in_use",
        photoFileId: null,
      }}
      onSubmit={submitForm}
    />
  );
}

function EditAssetForm({ asset }: { asset: AssetDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateAsset = useUpdateAsset(asset.id);
  // Only the user's changes are sent, so that an open form cannot put a faulty asset back in use.
  const [initialAsset] = useState<AssetFormOutput>(asset);

  return (
    <AssetForm
      title={t("assets.edit")}
      defaultValues={{ ...initialAsset, warrantyEndDate: initialAsset.warrantyEndDate ?? "" }}
      onSubmit={(edited) =>
        updateAsset(pickChangedFields(initialAsset, edited)).then(navigation.goBack)
      }
    />
  );
}

export function EditAssetScreen({ route }: StaticScreenProps<{ assetId: string }>): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const query = useAssetDetail(route.params.assetId);
  const title = t("assets.edit");
  return (
    <QueryScreen title={title} query={query}>
      {(asset) =>
        canEditAsset(asset, directory) ? (
          <EditAssetForm asset={asset} />
        ) : (
          <NoAccessScreen title={title} />
        )
      }
    </QueryScreen>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AssetDetail, FileRead } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { useAddAssetDocument, useRemoveAssetDocument } from "@/hooks/assets/use-asset-mutations";
import { useFilePicker } from "@/hooks/files/use-file-picker";
import { useOpenFile } from "@/hooks/files/use-file-sharing";
import { useFileSummary } from "@/hooks/files/use-file-summary";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";

interface AssetDocumentsProps {
  asset: AssetDetail;
  canEdit: boolean;
}

export function AssetDocuments({ asset, canEdit }: AssetDocumentsProps): ReactElement | null {
  const { t } = useTranslation();
  const summarizeFile = useFileSummary();
  const openFile = useOpenFile();
  const addDocument = useAddAssetDocument(asset.id);
  const removeDocument = useRemoveAssetDocument(asset.id);
  const picker = useFilePicker({
    sources: ["documents", "camera", "library"],
    onPick: (files) => Promise.all(files.map(({ id }) => addDocument(id))),
  });
  const removal = useConfirmedAction(
    (file: FileRead) => removeDocument(file.id),
    ({ name }) => ({
      title: t("assets.documents.removeTitle"),
      message: name,
      confirmLabel: t("maintenance.removeConfirm"),
      isDestructive: true,
    }),
  );

  if (!canEdit && asset.documents.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t("assets.documents.title")}
        action={
          canEdit
            ? { label: t("assets.documents.add"), icon: "add", onPress: picker.open }
            : undefined
        }
      />
      <Card isPadded={false}>
        {asset.documents.map((file) => (
          <DocumentRow
            key={file.id}
            title={file.name}
            description={summarizeFile(file)}
            onOpen={() => openFile.runAction(file)}
            onRemove={canEdit ? () => removal.runAction(file) : undefined}
          />
        ))}
        {picker.isBusy && <ListRow icon="upload" title={t("files.uploading")} />}
        {!picker.isBusy && asset.documents.length === 0 && (
          <ListRow
            icon="document"
            title={t("assets.documents.emptyTitle")}
            description={t("assets.documents.emptyMessage")}
          />
        )}
      </Card>
      {picker.sheet}
    </>
  );
}

interface DocumentRowProps {
  title: string;
  description: string;
  onOpen: () => void;
  onRemove?: () => void;
}

function DocumentRow({ onOpen, onRemove, ...texts }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pe-1">
      <View className="flex-1">
        <ListRow {...texts} icon="document" tone="violet" trailing={null} onPress={onOpen} />
      </View>
      {onRemove && (
        <IconButton
          icon="delete"
          variant="plain"
          label={t("maintenance.photos.remove", { label: texts.title })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FileRead } from "@/api/generated/api.schemas";
import { StoredImage } from "@/components/files/stored-image";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useFileSummary } from "@/hooks/files/use-file-summary";
import { useUploadProgress } from "@/hooks/files/use-local-file";
import { useFormatters } from "@/hooks/use-formatters";
import { joinDetails } from "@/lib/text";

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

/** Its size is known before the image loads, so loading never moves the list. */
export function ImageAttachment({ file }: { file: FileRead }): ReactElement {
  const { t } = useTranslation();
  const ratio = (file.width ?? 1) / (file.height ?? 1);
  return (
    <StoredImage
      fileId={file.id}
      label={t("chat.photo")}
      className="w-full rounded-tile"
      style={{ aspectRatio: Math.min(Math.max(ratio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO) }}
    />
  );
}

interface DocumentAttachmentProps {
  file: FileRead;
  isOnBrand?: boolean;
  isOpening?: boolean;
}

export function DocumentAttachment({
  file,
  isOnBrand,
  isOpening,
}: DocumentAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const getFileSummary = useFileSummary();
  const uploadProgress = useUploadProgress(file.id);

  function getCaption(): string {
    if (uploadProgress !== null)
      return joinDetails(t("files.uploading"), formatPercent(uploadProgress));
    return isOpening ? t("chat.openingFile") : getFileSummary(file);
  }

  return (
    <View className="shrink flex-row items-center gap-2.5 py-0.5">
      <IconTile icon="document" tone={file.mimeType === "application/pdf" ? "danger" : "info"} />
      <View className="shrink">
        <Text variant="strong" color={isOnBrand ? "on-brand" : "content"} numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color={isOnBrand ? "on-brand" : "content-secondary"}>
          {getCaption()}
        </Text>
      </View>
    </View>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { convertToAppError, translateError } from "@/api/errors";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useShareFile } from "@/hooks/files/use-file-sharing";
import { useImageUri } from "@/hooks/files/use-image-uri";
import { JPEG_MIME_TYPE } from "@/lib/files/mime-types";

interface GalleryHeaderProps {
  fileId: string;
  title?: string;
  onClose: () => void;
}

export function GalleryHeader({ fileId, title, onClose }: GalleryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const shareFile = useShareFile();
  const file = { id: fileId, name: `koridor-${fileId.slice(0, 8)}.jpg`, mimeType: JPEG_MIME_TYPE };

  return (
    <View
      className="absolute inset-x-0 top-0 flex-row items-center gap-2.5 px-5 pb-3"
      style={{ paddingTop: insets.top + 12 }}
    >
      <View className="absolute inset-0 bg-hero opacity-70" />
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      <Text
        role="heading"
        variant="section"
        color="on-hero"
        numberOfLines={2}
        className="flex-1 text-center"
      >
        {title ?? t("files.photo")}
      </Text>
      <IconButton
        icon="share"
        variant="primary"
        label={t("files.share")}
        isDisabled={shareFile.isRunning}
        onPress={() => shareFile.runAction(file)}
      />
    </View>
  );
}

interface GalleryFooterProps {
  fileId: string;
  index: number;
  imageCount: number;
  onSelectIndex: (index: number) => void;
}

/** Why the original is missing, and buttons that do what a swipe does. */
export function GalleryFooter({
  fileId,
  index,
  imageCount,
  onSelectIndex,
}: GalleryFooterProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const original = useImageUri(fileId, "original");
  const error = original.error ? convertToAppError(original.error) : null;

  return (
    <View
      className="absolute w-full max-w-content gap-3 self-center px-5"
      style={{ bottom: insets.bottom + 20 }}
    >
      {error?.code === "offline" && (
        <Banner tone="warning" icon="offline" message={t("files.originalNeedsConnection")} />
      )}
      {error && error.code !== "offline" && (
        <Banner
          tone="danger"
          icon="error"
          message={translateError(error)}
          onPress={error.isRejection ? undefined : original.refetch}
        />
      )}
      {imageCount > 1 && (
        <View className="flex-row items-center gap-2 self-center rounded-full bg-surface-inset">
          <IconButton
            icon="back"
            label={t("files.previousPhoto")}
            isDisabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
          <Text variant="strong" aria-live="polite">{`${index + 1} / ${imageCount}`}</Text>
          <IconButton
            icon="chevronRight"
            label={t("files.nextPhoto")}
            isDisabled={index === imageCount - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";

import { StoredImage } from "@/components/files/stored-image";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useFilePicker } from "@/hooks/files/use-file-picker";
import { useImageViewer } from "@/hooks/files/use-image-viewer";
import { MAX_PHOTO_COUNT } from "@/lib/maintenance/ticket-rules";
import { useThemeColors } from "@/providers/theme-provider";

const CELL_CLASS = "aspect-[5/4] w-1/3 p-1";

interface PhotoTileProps {
  fileId: string;
  label: string;
  onOpen: () => void;
  onRemove: (() => void) | undefined;
}

function PhotoTile({ fileId, label, onOpen, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={CELL_CLASS}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onOpen}
        className="flex-1 active:opacity-70"
      >
        <StoredImage fileId={fileId} className="flex-1 rounded-control" />
      </Pressable>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={t("maintenance.photos.remove", { label })}
          onPress={onRemove}
          className="absolute end-0 top-0 h-11 w-11 items-center justify-center active:opacity-70"
        >
          <View className="h-6 w-6 items-center justify-center rounded-full bg-hero">
            <Icon name="close" size={16} color="on-hero" />
          </View>
        </Pressable>
      )}
    </View>
  );
}

function AddPhotoTile({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className={CELL_CLASS}>
      <Pressable
        role="button"
        aria-label={t("maintenance.photos.add")}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={onPress}
        className="flex-1 items-center justify-center rounded-control border-2 border-dashed border-content-secondary active:opacity-60"
      >
        {isBusy ? (
          <ActivityIndicator color={colors.content} />
        ) : (
          <Icon name="cameraAdd" size={26} />
        )}
      </Pressable>
    </View>
  );
}

interface PhotoGridProps {
  fileIds: string[];
  removableFileIds: string[];
  canAdd: boolean;
  onAdd: (fileIds: string[]) => unknown;
  onRemove: (fileId: string) => void;
}

export function PhotoGrid({
  fileIds,
  removableFileIds,
  canAdd,
  onAdd,
  onRemove,
}: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const openViewer = useImageViewer();
  const remainingCount = MAX_PHOTO_COUNT - fileIds.length;
  const picker = useFilePicker({
    sources: ["camera", "library"],
    maxCount: remainingCount,
    onPick: (files) => onAdd(files.map(({ id }) => id)),
  });

  return (
    <View className="gap-2">
      <View className="-m-1 flex-row flex-wrap">
        {fileIds.map((fileId, index) => (
          <PhotoTile
            key={fileId}
            fileId={fileId}
            label={t("maintenance.photos.photo", { position: index + 1 })}
            onOpen={() => openViewer({ fileIds, index })}
            onRemove={removableFileIds.includes(fileId) ? () => onRemove(fileId) : undefined}
          />
        ))}
        {canAdd && remainingCount > 0 && (
          <AddPhotoTile isBusy={picker.isBusy} onPress={() => picker.open()} />
        )}
      </View>
      {canAdd && (
        <Text variant="caption" color="content-secondary">
          {remainingCount > 0
            ? t("maintenance.photos.privacyHint")
            : t("maintenance.photos.limitHint", { maxCount: MAX_PHOTO_COUNT })}
        </Text>
      )}
      {picker.sheet}
    </View>
  );
}

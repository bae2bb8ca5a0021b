import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";

import type { FileRead } from "@/api/generated/api.schemas";
import { DocumentAttachment } from "@/components/chat/message-attachment";
import { StoredImage } from "@/components/files/stored-image";
import { IconButton } from "@/components/ui/icon-button";
import { useThemeColors } from "@/providers/theme-provider";

interface ComposerFilesProps {
  files: FileRead[];
  isImporting: boolean;
  onRemove: (file: FileRead) => void;
}

/** The picked files, which the user can check and remove before sending. */
export function ComposerFiles({ files, isImporting, onRemove }: ComposerFilesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="-mx-5 mb-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {files.map((file) => (
          <View
            key={file.id}
            className="max-w-72 flex-row items-center rounded-control bg-surface-inset py-1.5 ps-2"
          >
            {file.width === null ? (
              <DocumentAttachment file={file} />
            ) : (
              <StoredImage
                fileId={file.id}
                label={t("chat.photo")}
                className="h-14 w-14 rounded-tile"
              />
            )}
            <IconButton
              icon="close"
              variant="plain"
              label={t("chat.removeFile", { name: file.name })}
              onPress={() => onRemove(file)}
            />
          </View>
        ))}
        {isImporting && (
          <View className="h-[68px] w-[68px] items-center justify-center rounded-control bg-surface-inset">
            <ActivityIndicator aria-label={t("files.preparing")} color={colors.content} />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

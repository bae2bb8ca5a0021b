import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { FileRead } from "@/api/generated/api.schemas";
import { DocumentAttachment } from "@/components/chat/message-attachment";
import { StoredImage } from "@/components/files/stored-image";
import { IconButton } from "@/components/ui/icon-button";

interface ComposerFilesProps {
  files: FileRead[];
  onRemove: (file: FileRead) => void;
}

/** The picked files, which the user can check and remove before sending. */
export function ComposerFiles({ files, onRemove }: ComposerFilesProps): ReactElement {
  const { t } = useTranslation();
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
      </ScrollView>
    </View>
  );
}

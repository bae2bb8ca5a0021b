import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import { convertToAppError } from "@/api/errors";
import type { FileVariant } from "@/api/generated/api.schemas";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import type { IconName } from "@/constants/icons";
import { useImageUri } from "@/hooks/files/use-image-uri";
import { useUploadProgress } from "@/hooks/files/use-local-file";

interface StoredImageProps extends Pick<ViewProps, "className" | "style"> {
  fileId: string;
  variant?: FileVariant;
  /** Omitted for a decorative image. */
  label?: string;
  contentFit?: "cover" | "contain";
  /** Replaces the placeholder while the image is loading or unavailable. */
  fallback?: ReactNode;
}

function getPlaceholderIcon(error: unknown): IconName {
  if (!error) return "image";
  return convertToAppError(error).code === "offline" ? "offline" : "error";
}

function ImagePlaceholder({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t(error ? "files.photoUnavailable" : "common.loading")}
      className="h-full w-full items-center justify-center bg-surface-inset"
    >
      <Icon name={getPlaceholderIcon(error)} color="content-secondary" />
    </View>
  );
}

/** A picked or uploaded image. `className` or `style` gives it its size and corners. */
export function StoredImage({
  fileId,
  variant = "thumbnail",
  label,
  contentFit = "cover",
  fallback,
  className = "",
  style,
}: StoredImageProps): ReactElement {
  const { t } = useTranslation();
  const { data: uri, error } = useImageUri(fileId, variant);
  const uploadProgress = useUploadProgress(fileId);

  return (
    <View className={`items-center justify-center overflow-hidden ${className}`} style={style}>
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentFit={contentFit}
          accessible={!!label}
          accessibilityLabel={label ?? ""}
          style={[StyleSheet.absoluteFill, contentFit === "cover" && { backgroundColor: "white" }]}
        />
      ) : (
        (fallback ?? <ImagePlaceholder error={error} />)
      )}
      {uploadProgress !== null && (
        <View className="absolute inset-x-2 bottom-2 rounded-full bg-surface-raised p-1">
          <ProgressBar ratio={uploadProgress} label={t("files.uploading")} />
        </View>
      )}
    </View>
  );
}

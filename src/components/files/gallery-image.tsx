import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { fitContainer } from "react-native-zoom-toolkit";

import { Icon } from "@/components/ui/icon";
import { useImageUri } from "@/hooks/files/use-image-uri";
import { useThemeColors } from "@/providers/theme-provider";

/** Shows the thumbnail until the original loads. Its size is the image's, which bounds panning. */
export function GalleryImage({ fileId }: { fileId: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const frame = useSafeAreaFrame();
  const original = useImageUri(fileId, "original");
  const thumbnail = useImageUri(fileId, "thumbnail");
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const uri = original.data ?? thumbnail.data;

  if (!uri && original.error) return <Icon name="image" color="on-hero" size={56} />;
  if (!uri) return <ActivityIndicator color={colors.brand} aria-label={t("common.loading")} />;
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      contentFit="contain"
      // Zooming needs every pixel, not only those that fit the view.
      allowDownscaling={false}
      accessible
      accessibilityLabel={t("files.photo")}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[
        fitContainer(aspectRatio ?? frame.width / frame.height, frame),
        aspectRatio !== null && { backgroundColor: "white" },
      ]}
    />
  );
}

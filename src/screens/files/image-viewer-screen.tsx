import { type StaticScreenProps, useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { GalleryFooter, GalleryHeader } from "@/components/files/gallery-controls";
import { GalleryImage } from "@/components/files/gallery-image";
import { NotFoundScreen } from "@/components/ui/query-screen";
import type { ImageViewerParams } from "@/hooks/files/use-image-viewer";

export function ImageViewerScreen({ route }: StaticScreenProps<ImageViewerParams>): ReactElement {
  const { fileIds, index: initialIndex = 0, title } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const fileId = fileIds[index];

  if (!fileId) return <NotFoundScreen />;
  return (
    <View className="flex-1 bg-hero">
      {isFocused && <StatusBar style="light" />}
      <Gallery
        ref={galleryRef}
        data={fileIds}
        initialIndex={initialIndex}
        windowSize={3}
        gap={16}
        tapOnEdgeToItem={false}
        keyExtractor={(id) => id}
        renderItem={(id) => <GalleryImage fileId={id} />}
        onIndexChange={setIndex}
      />
      <GalleryHeader fileId={fileId} title={title} onClose={navigation.goBack} />
      <GalleryFooter
        fileId={fileId}
        index={index}
        imageCount={fileIds.length}
        onSelectIndex={(selectedIndex) => galleryRef.current?.setIndex(selectedIndex)}
      />
    </View>
  );
}

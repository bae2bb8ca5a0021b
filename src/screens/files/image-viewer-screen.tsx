import { type StaticScreenProps, useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { scheduleOnRN } from "react-native-worklets";
import { Gallery, type GalleryRefType, type VerticalPullOptions } from "react-native-zoom-toolkit";

import { GalleryFooter, GalleryHeader } from "@/components/files/gallery-controls";
import { GalleryImage } from "@/components/files/gallery-image";
import { NotFoundScreen } from "@/components/ui/query-screen";
import type { ImageViewerParams } from "@/hooks/files/use-image-viewer";

const CLOSE_PULL_DISTANCE = 140;

export function ImageViewerScreen({ route }: StaticScreenProps<ImageViewerParams>): ReactElement {
  const { fileIds, index: initialIndex = 0, title } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const fileId = fileIds[index];

  function closeViewer(): void {
    // A pull is reported on every frame.
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleVerticalPull({ translateY }: VerticalPullOptions): void {
    "worklet";
    // The release is not awaited, since the library reports it only during an animation.
    if (translateY > CLOSE_PULL_DISTANCE) scheduleOnRN(closeViewer);
  }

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
        onVerticalPull={handleVerticalPull}
      />
      <GalleryHeader fileId={fileId} title={title} onClose={closeViewer} />
      <GalleryFooter
        fileId={fileId}
        index={index}
        imageCount={fileIds.length}
        onSelectIndex={(selectedIndex) => galleryRef.current?.setIndex(selectedIndex)}
      />
    </View>
  );
}

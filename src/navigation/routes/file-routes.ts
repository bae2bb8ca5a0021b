import { ImageViewerScreen } from "@/screens/files/image-viewer-screen";

export const fileRoutes = {
  // A card and not a modal, which iOS would present above the lock screen and the toasts. The
  // swipe-back gesture is off because a swipe shows the previous image.
  ImageViewer: {
    screen: ImageViewerScreen,
    options: { animation: "fade", gestureEnabled: false } as const,
  },
};

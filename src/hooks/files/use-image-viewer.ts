import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

export type ImageViewerParams = {
  fileIds: string[];
  /** The image to show first. */
  index?: number;
  title?: string;
};

export function useImageViewer(): (params: ImageViewerParams) => void {
  const navigation = useNavigation();
  return (params) => {
    Keyboard.dismiss();
    navigation.navigate("ImageViewer", params);
  };
}

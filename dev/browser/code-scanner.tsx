import type { CodeScanner, ScannerViewProps } from "@/device/adapters";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { getPermissionStatus } from "./permissions";

/** Pasting a label's link or a barcode's text stands in for pointing the camera at it. */
function BrowserCameraView({ onScan }: ScannerViewProps): ReactElement {
  useEffect(() => {
    const handlePaste = (event: ClipboardEvent): void =>
      onScan(event.clipboardData?.getData("text") ?? "");
    document.addEventListener("paste", handlePaste);
    return () => document.removeEventListener("paste", handlePaste);
  }, [onScan]);
  return <View testID="camera" style={{ position: "absolute", inset: 0 }} />;
}

const hasPermission = async (): Promise<boolean> => getPermissionStatus("camera") === "granted";

export const browserCodeScanner: CodeScanner = {
  hasPermission,
  requestPermission: hasPermission,
  CameraView: BrowserCameraView,
};

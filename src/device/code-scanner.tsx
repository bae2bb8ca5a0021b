import { type BarcodeType, Camera, CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { CodeScanner, ScannerViewProps } from "@/device/adapters";

// Koridor's labels, and the symbologies of inventory tags and manufacturers' labels.
const BARCODE_TYPES: BarcodeType[] = [
  "qr",
  "datamatrix",
  "code128",
  "code39",
  "code93",
  "codabar",
  "itf14",
  "ean13",
  "ean8",
];

function PhoneCameraView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      // On Android `data` is a display text, which may lack a part of the code's content.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
    />
  );
}

export const phoneCodeScanner: CodeScanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  CameraView: PhoneCameraView,
};

import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useIsForeground } from "@/hooks/use-is-foreground";
import { useDevice } from "@/providers/device-provider";

const CORNER_CLASSES = [
  "left-0 top-0 rounded-tl-card border-l-4 border-t-4",
  "right-0 top-0 rounded-tr-card border-r-4 border-t-4",
  "bottom-0 left-0 rounded-bl-card border-b-4 border-l-4",
  "bottom-0 right-0 rounded-br-card border-b-4 border-r-4",
];

/** Asks once, and checks again on each return from the system settings. */
function useCameraPermission(): boolean | undefined {
  const { codeScanner } = useDevice();
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState<boolean>();
  const hasAnswer = isGranted !== undefined;

  useEffect(() => {
    codeScanner.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [codeScanner]);
  useEffect(() => {
    if (isForeground && hasAnswer) void codeScanner.hasPermission().then(setIsGranted);
  }, [codeScanner, isForeground, hasAnswer]);
  return isGranted;
}

export function Viewfinder({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { codeScanner, openSystemSettings } = useDevice();
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (isGranted === false) {
    return (
      <Card>
        <EmptyState
          icon="camera"
          tone="neutral"
          title={t("files.cameraDeniedTitle")}
          message={t("assets.scan.deniedMessage")}
          action={{
            label: t("files.openSettings"),
            variant: "secondary",
            onPress: openSystemSettings,
          }}
        />
      </Card>
    );
  }
  return (
    <View className="aspect-square items-center justify-center gap-4 overflow-hidden rounded-card border border-outline bg-hero">
      {isGranted && isFocused && <codeScanner.CameraView isTorchOn={isTorchOn} onScan={onScan} />}
      <View aria-hidden className="aspect-square w-3/5">
        {CORNER_CLASSES.map((className) => (
          <View key={className} className={`absolute h-10 w-10 border-brand ${className}`} />
        ))}
      </View>
      <View className="mx-4 rounded-full bg-hero px-3 py-1">
        <Text variant="label" color="on-hero" className="text-center">
          {t("assets.scan.hint")}
        </Text>
      </View>
      <View className="absolute end-3 top-3">
        <IconButton
          icon="torch"
          variant={isTorchOn ? "primary" : "secondary"}
          label={t(isTorchOn ? "assets.scan.torchOff" : "assets.scan.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

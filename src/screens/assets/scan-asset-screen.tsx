import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { convertToAppError, translateError } from "@/api/errors";
import { AssetRow } from "@/components/assets/asset-row";
import { Viewfinder } from "@/components/assets/viewfinder";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { TextField } from "@/components/ui/text-field";
import { useFindAssets } from "@/hooks/assets/use-asset-labels";
import { useAction } from "@/hooks/use-action";
import { parseAssetReference } from "@/lib/assets/asset-codes";
import type { AssetLabel } from "@/lib/assets/asset-rules";

export function ScanAssetScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findAssets = useFindAssets();
  const [typedCode, setTypedCode] = useState("");
  const [result, setResult] = useState<{ matches?: AssetLabel[]; failure?: string }>({});
  // The camera reports a code many times a second for as long as it is in view.
  const lastScanRef = useRef<string>(null);

  function openAsset({ id }: AssetLabel): void {
    navigation.dispatch(StackActions.replace("AssetDetail", { assetId: id }));
  }

  function describeFailure(cause: unknown): string {
    const error = convertToAppError(cause);
    return error.code === "offline" ? t("assets.scan.notOnPhone") : translateError(error);
  }

  const lookUp = useAction(async (text: string) => {
    const matches = await findAssets(parseAssetReference(text)).catch(describeFailure);
    if (typeof matches === "string") {
      setResult({ failure: matches });
      return false;
    }
    const [firstMatch, ...otherMatches] = matches;
    if (!firstMatch) setResult({ failure: t("assets.scan.unknown") });
    else if (otherMatches.length > 0) setResult({ matches });
    else openAsset(firstMatch);
    return firstMatch !== undefined;
  });

  function handleScan(text: string): void {
    if (text === lastScanRef.current || lookUp.isRunning) return;
    lastScanRef.current = text;
    void lookUp.runAction(text);
  }

  return (
    <Screen title={t("assets.scan.title")}>
      <ScrollContent>
        <View className="flex-row items-end gap-2">
          <TextField
            className="flex-1"
            label={t("assets.scan.code")}
            placeholder={t("assets.scan.codePlaceholder")}
            value={typedCode}
            onChangeText={setTypedCode}
            onSubmitEditing={() => lookUp.runAction(typedCode)}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
          <IconButton
            icon="search"
            shape="square"
            variant="primary"
            label={t("assets.scan.find")}
            isDisabled={typedCode.trim() === "" || lookUp.isRunning}
            onPress={() => lookUp.runAction(typedCode)}
          />
        </View>
        {result.failure && (
          <Banner
            tone="warning"
            message={result.failure}
            onPress={() => navigation.dispatch(StackActions.replace("FaultReport"))}
          />
        )}
        {result.matches && (
          <Card isPadded={false}>
            {result.matches.map((asset) => (
              <AssetRow key={asset.id} asset={asset} onPress={() => openAsset(asset)} />
            ))}
          </Card>
        )}
        <Viewfinder onScan={handleScan} />
      </ScrollContent>
    </Screen>
  );
}

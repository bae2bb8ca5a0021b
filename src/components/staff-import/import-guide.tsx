import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { downloadStaffImportTemplate } from "@/api/generated/api";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import { useSettingsStore } from "@/stores/settings-store";

const RULE_KEYS = ["columns", "matching", "roles", "invites", "limits"] as const;

export function ImportGuide(): ReactElement {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  const shareExport = useShareExport();

  function shareTemplate(): void {
    void shareExport.runAction(t("staffImport.templateFileName"), (options) =>
      downloadStaffImportTemplate({ language }, options),
    );
  }

  return (
    <>
      <Card className="items-center gap-2">
        <IconTile icon="spreadsheet" tone="success" size={56} />
        <Text role="heading" variant="section" className="mt-1 text-center">
          {t("staffImport.guideTitle")}
        </Text>
        <Text color="content-secondary" className="text-center">
          {t("staffImport.guideMessage")}
        </Text>
        <Button
          label={t("staffImport.getTemplate")}
          icon="download"
          variant="secondary"
          size="small"
          className="mt-2"
          isLoading={shareExport.isRunning}
          onPress={shareTemplate}
        />
      </Card>
      <SectionHeader title={t("staffImport.rulesTitle")} />
      <Card className="gap-3">
        {RULE_KEYS.map((key) => (
          <View key={key} className="flex-row gap-2.5">
            <Icon name="checkCircle" color="success" size={18} />
            <Text variant="caption" className="flex-1">
              {t(`staffImport.rules.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

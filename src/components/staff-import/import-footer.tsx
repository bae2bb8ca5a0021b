import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Language, type StaffImportPreview } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { ListRow } from "@/components/ui/list-row";
import { Footer } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { IMPORT_OUTCOME_STYLES } from "@/constants/staff";
import type { ImportApproval } from "@/hooks/staff-import/use-import-preview";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import { countOutcomes, LISTED_OUTCOMES } from "@/lib/staff-import/import-rows";
import { useSettingsStore } from "@/stores/settings-store";

interface ImportFooterProps {
  preview: StaffImportPreview;
  isOutdated: boolean;
  onChooseFile: () => void;
  onConfirm: (approval: ImportApproval) => Promise<void>;
}

export function ImportFooter({
  preview,
  isOutdated,
  onChooseFile,
  onConfirm,
}: ImportFooterProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const appLanguage = useSettingsStore((state) => state.language);
  const [inviteLanguage, setInviteLanguage] = useState(appLanguage);
  const confirmImport = useAction(() => {
    sheet.close();
    return onConfirm({ digest: preview.digest, inviteLanguage });
  });
  const counts = countOutcomes(preview);
  const rowCount = preview.created.length + preview.updated.length;

  if (rowCount === 0) {
    return (
      <Footer>
        <Button
          label={t("staffImport.chooseAnotherFile")}
          className="flex-1"
          onPress={onChooseFile}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      <Button
        label={t("staffImport.importPeople", { count: rowCount })}
        className="flex-1"
        isLoading={isOutdated || confirmImport.isRunning}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t("staffImport.confirmTitle")}>
        <View>
          {LISTED_OUTCOMES.filter((outcome) => counts[`${outcome}Count`] > 0).map((outcome) => (
            <ListRow
              isPadded={false}
              key={outcome}
              {...IMPORT_OUTCOME_STYLES[outcome]}
              title={t(`staffImport.effects.${outcome}`, { count: counts[`${outcome}Count`] })}
            />
          ))}
        </View>
        {preview.created.length > 0 && (
          <Field label={t("staffImport.inviteLanguage")}>
            <SegmentedControl
              options={Object.values(Language).map((value) => ({
                value,
                label: t(`staffImport.languages.${value}`),
              }))}
              value={inviteLanguage}
              onChange={setInviteLanguage}
            />
          </Field>
        )}
        <Button
          label={t("staffImport.confirm")}
          className="mt-2"
          onPress={confirmImport.runAction}
        />
      </Sheet>
    </Footer>
  );
}

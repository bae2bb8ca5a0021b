import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AssetColumn, type AssetImportResult, type FileRead } from "@/api/generated/api.schemas";
import { AssetImportReview } from "@/components/assets/asset-import-review";
import { ColumnMappingForm } from "@/components/spreadsheets/column-mapping-form";
import { FilePlaceholder } from "@/components/spreadsheets/file-placeholder";
import { ImportCountsRow } from "@/components/spreadsheets/import-counts-row";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { getVisibleData } from "@/components/ui/query-state";
import { Footer, Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useShareRegister, useSheetLayout } from "@/hooks/assets/use-asset-import";
import { useFilePicker } from "@/hooks/files/use-file-picker";
import { useUploadFile } from "@/hooks/files/use-local-file";
import { useRefresh } from "@/hooks/use-refresh";
import { canCreateAssets } from "@/lib/assets/asset-rules";
import { SPREADSHEET_MIME_TYPES } from "@/lib/files/mime-types";
import type { ColumnMapping } from "@/lib/spreadsheets/column-mapping";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

interface StepProps {
  onChooseFile: () => void;
}

function GuideStep({ onChooseFile, isBusy }: StepProps & { isBusy: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareRegister = useShareRegister();
  return (
    <>
      <ScrollContent>
        {!isOnline && <Banner message={t("staffImport.needsConnection")} />}
        <Card className="items-center gap-2">
          <IconTile icon="spreadsheet" tone="success" size={56} />
          <Text role="heading" variant="section" className="mt-1 text-center">
            {t("assetImport.guideTitle")}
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
            isLoading={shareRegister.isRunning}
            onPress={() => shareRegister.runAction({})}
          />
        </Card>
        <SectionHeader title={t("staffImport.rulesTitle")} />
        <Card>
          <Text variant="caption">{t("assetImport.rules")}</Text>
        </Card>
      </ScrollContent>
      <Footer>
        <Button
          label={t("staffImport.chooseFile")}
          icon="upload"
          className="flex-1"
          isLoading={isBusy}
          onPress={onChooseFile}
        />
      </Footer>
    </>
  );
}

function ResultStep({
  result,
  onChooseFile,
}: StepProps & { result: AssetImportResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScrollContent>
        <EmptyState icon="checkCircle" tone="success" title={t("staffImport.done")} />
        <Card isPadded={false}>
          <ImportCountsRow counts={result} />
        </Card>
        {result.rejectedCount > 0 && (
          <Banner tone="warning" message={t("staffImport.correctRows")} onPress={onChooseFile} />
        )}
      </ScrollContent>
      <Footer>
        <Button
          label={t("assets.labels.title")}
          variant="secondary"
          className="grow"
          onPress={() => navigation.navigate("AssetLabels")}
        />
        <Button label={t("common.done")} className="grow" onPress={navigation.goBack} />
      </Footer>
    </>
  );
}

/** The columns of `file`, then the preview, then the result. */
function FileSteps({ file, onChooseFile }: StepProps & { file: FileRead }): ReactElement {
  const { t } = useTranslation();
  const query = useSheetLayout(file.id);
  const refreshAssets = useRefresh("assets");
  const [mapping, setMapping] = useState<ColumnMapping>();
  const [isMappingConfirmed, setIsMappingConfirmed] = useState(false);
  const [result, setResult] = useState<AssetImportResult>();
  const layout = getVisibleData(query);

  if (result) return <ResultStep result={result} onChooseFile={onChooseFile} />;
  if (!layout) return <FilePlaceholder file={file} query={query} onChooseFile={onChooseFile} />;
  if (mapping && isMappingConfirmed) {
    return (
      <AssetImportReview
        file={file}
        mapping={mapping}
        onChooseFile={onChooseFile}
        onChangeColumns={() => setIsMappingConfirmed(false)}
        onImported={(counts) => {
          setResult(counts);
          void refreshAssets();
        }}
      />
    );
  }
  return (
    <ColumnMappingForm
      layout={{ ...layout, mapping: mapping ?? layout.mapping }}
      fields={Object.values(AssetColumn).map((key) => ({
        key,
        label: t(`assetImport.columns.${key}`),
        isRequired: key === "asset_number",
      }))}
      onSubmit={(chosenMapping) => {
        setMapping(chosenMapping);
        setIsMappingConfirmed(true);
      }}
    >
      <Card isPadded={false}>
        <ListRow
          icon="spreadsheet"
          tone="success"
          title={file.name}
          description={t("staffImport.chooseAnotherFile")}
          onPress={onChooseFile}
        />
      </Card>
    </ColumnMappingForm>
  );
}

export function AssetImportScreen(): ReactElement {
  const { t } = useTranslation();
  const uploadFile = useUploadFile();
  const [file, setFile] = useState<FileRead>();
  const picker = useFilePicker({
    sources: ["documents"],
    mimeTypes: SPREADSHEET_MIME_TYPES,
    onPick: async ([pickedFile]) => pickedFile && setFile(await uploadFile(pickedFile.id)),
  });
  const title = t("assetImport.title");

  if (!canCreateAssets(useDirectory())) return <NoAccessScreen title={title} />;
  return (
    <Screen
      title={title}
      toolbar={
        picker.isBusy && file && <Banner icon="upload" message={t("staffImport.uploading")} />
      }
    >
      {file ? (
        <FileSteps key={file.id} file={file} onChooseFile={picker.open} />
      ) : (
        <GuideStep onChooseFile={picker.open} isBusy={picker.isBusy} />
      )}
      {picker.sheet}
    </Screen>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { FileRead, StaffImportResult } from "@/api/generated/api.schemas";
import { ImportGuide } from "@/components/staff-import/import-guide";
import { ImportMapping } from "@/components/staff-import/import-mapping";
import { ImportResult } from "@/components/staff-import/import-result";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Footer, Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useFilePicker } from "@/hooks/files/use-file-picker";
import { useUploadFile } from "@/hooks/files/use-local-file";
import { SPREADSHEET_MIME_TYPES } from "@/lib/files/mime-types";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

type ImportStep =
  | { name: "guide" }
  | { name: "review"; file: FileRead }
  | { name: "result"; result: StaffImportResult };

export function StaffImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useDirectory();
  const isOnline = useIsOnline();
  const uploadFile = useUploadFile();
  const [step, setStep] = useState<ImportStep>({ name: "guide" });
  const picker = useFilePicker({
    sources: ["documents"],
    mimeTypes: SPREADSHEET_MIME_TYPES,
    onPick: async ([file]) => {
      if (file) setStep({ name: "review", file: await uploadFile(file.id) });
    },
  });

  if (!isAdmin) return <NoAccessScreen title={t("staffImport.title")} />;
  return (
    <Screen
      title={t("staffImport.title")}
      toolbar={
        picker.isBusy &&
        step.name !== "guide" && <Banner icon="upload" message={t("staffImport.uploading")} />
      }
    >
      {step.name === "guide" && (
        <>
          <ScrollContent>
            {!isOnline && <Banner message={t("staffImport.needsConnection")} />}
            <ImportGuide />
          </ScrollContent>
          <Footer>
            <Button
              label={t("staffImport.chooseFile")}
              icon="upload"
              className="flex-1"
              isLoading={picker.isBusy}
              onPress={picker.open}
            />
          </Footer>
        </>
      )}
      {step.name === "review" && (
        <ImportMapping
          key={step.file.id}
          file={step.file}
          onChooseFile={picker.open}
          onImported={(result) => setStep({ name: "result", result })}
        />
      )}
      {step.name === "result" && <ImportResult result={step.result} onChooseFile={picker.open} />}
      {picker.sheet}
    </Screen>
  );
}

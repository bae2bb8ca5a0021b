import { useTranslation } from "react-i18next";

import type { FileRead } from "@/api/generated/api.schemas";
import { splitFileName } from "@/lib/files/file-name";
import { formatFileSize } from "@/lib/files/file-size";
import { useSettingsStore } from "@/stores/settings-store";

/** Returns a function that gives a file's type and size: "PDF · 184 KB". */
export function useFileSummary(): (file: Pick<FileRead, "name" | "sizeBytes">) => string {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  return ({ name, sizeBytes }) => {
    const typeLabel = splitFileName(name).extension?.toUpperCase() ?? t("files.file");
    return `${typeLabel} · ${formatFileSize(sizeBytes, language)}`;
  };
}

import { useTranslation } from "react-i18next";

import { type ErrorDetails, translateError } from "@/api/errors";
import { formatFileSize } from "@/lib/files/file-size";
import { useSettingsStore } from "@/stores/settings-store";

/** Translates the rejection of a whole file, with the parameters that need formatting. */
export function useFileErrorMessage(): (error: ErrorDetails) => string {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);

  return (error) => {
    const { code, params } = error;
    switch (code) {
      case "not_found":
        return t("staffImport.uploadExpired");
      case "import_multiple_sheets":
        return t(`errors.${code}`, { sheetNames: (params.sheetNames as string[]).join(", ") });
      case "import_too_large_unpacked":
        return t(`errors.${code}`, { maxSize: formatFileSize(Number(params.maxBytes), language) });
      default:
        return translateError(error);
    }
  };
}

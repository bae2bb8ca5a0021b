import { useQuery } from "@tanstack/react-query";

import { convertToAppError } from "@/api/errors";
import {
  confirmAssetImport,
  exportAssets,
  getAssetImportColumns,
  previewAssetImport,
} from "@/api/generated/api";
import type {
  AssetImportOptions,
  AssetImportPreview,
  AssetImportResult,
  SheetLayout,
} from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import type { Action } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import type { AssetFilter } from "@/lib/assets/asset-rules";
import { i18n } from "@/locales/i18n";
import { defineQuery } from "@/offline/queries";
import { useSettingsStore } from "@/stores/settings-store";

// A file of 10,000 rows can take longer than the default request timeout.
const REQUEST_OPTIONS = { timeout: 60_000 };

interface ImportPreview extends QueryResult<AssetImportPreview> {
  confirmImport: (digest: string) => Promise<AssetImportResult>;
}

export function useSheetLayout(fileId: string): QueryResult<SheetLayout> {
  return useQuery(
    defineQuery(["files", "asset-import-columns", fileId], () =>
      getAssetImportColumns({ fileId }, REQUEST_OPTIONS),
    ),
  );
}

export function useAssetImportPreview(options: AssetImportOptions): ImportPreview {
  const { data, error, refetch } = useQuery(
    defineQuery(["files", "asset-import-preview", options], () =>
      previewAssetImport(options, REQUEST_OPTIONS),
    ),
  );
  const sendConfirmation = useServerMutation(
    (digest: string) => confirmAssetImport({ ...options, digest }, REQUEST_OPTIONS),
    [],
  );

  async function refetchIfOutdated(cause: unknown): Promise<never> {
    if (convertToAppError(cause).code === "import_preview_outdated") await refetch();
    throw cause;
  }

  return {
    data,
    error,
    refetch,
    confirmImport: (digest) => sendConfirmation(digest).catch(refetchIfOutdated),
  };
}

/** The export has the columns that an import reads, so an empty one is the template. */
export function useShareRegister(): Action<[filter: AssetFilter]> {
  const language = useSettingsStore((state) => state.language);
  const { runAction, isRunning } = useShareExport();
  return {
    isRunning,
    runAction: (filter) =>
      runAction(i18n.t("assetImport.fileName"), (options) =>
        exportAssets({ ...filter, includesRetired: true, language }, options),
      ),
  };
}

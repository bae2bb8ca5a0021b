import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { convertToAppError } from "@/api/errors";
import { confirmStaffImport, getStaffImportColumns, previewStaffImport } from "@/api/generated/api";
import type {
  SheetLayout,
  StaffImportConfirmation,
  StaffImportOptions,
  StaffImportPreview,
  StaffImportResult,
} from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

// A file of 10,000 rows can take longer than the default request timeout.
const REQUEST_OPTIONS = { timeout: 60_000 };

export type ImportApproval = Pick<StaffImportConfirmation, "digest" | "inviteLanguage">;

interface ImportPreview extends QueryResult<StaffImportPreview> {
  /** True while `data` still belongs to the previous options. */
  isOutdated: boolean;
  confirmImport: (approval: ImportApproval) => Promise<StaffImportResult>;
}

export function getLayoutQuery(fileId: string): QueryDefinition<SheetLayout> {
  return defineQuery(["files", "staff-import-columns", fileId], () =>
    getStaffImportColumns({ fileId }, REQUEST_OPTIONS),
  );
}

export function useImportPreview(options: StaffImportOptions): ImportPreview {
  const { data, error, refetch, isPlaceholderData } = useQuery({
    ...defineQuery(["staff", "import-preview", options], () =>
      previewStaffImport(options, REQUEST_OPTIONS),
    ),
    placeholderData: keepPreviousData,
  });
  const sendConfirmation = useServerMutation(
    (approval: ImportApproval) => confirmStaffImport({ ...options, ...approval }, REQUEST_OPTIONS),
    ["directory"],
  );

  async function refetchIfOutdated(cause: unknown): Promise<never> {
    if (convertToAppError(cause).code === "import_preview_outdated") await refetch();
    throw cause;
  }

  return {
    data,
    error,
    refetch,
    isOutdated: isPlaceholderData,
    confirmImport: (approval) => sendConfirmation(approval).catch(refetchIfOutdated),
  };
}

import { useQuery } from "@tanstack/react-query";

import type { FileVariant } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { buildDataUri } from "@/lib/files/data-uri";
import { JPEG_MIME_TYPE } from "@/lib/files/mime-types";
import { loadFileBytes } from "@/offline/files/file-access";
import { useUserSession } from "@/providers/user-session-provider";

const MEMORY_RETENTION_MS = 60_000;

/** A data URI, so that the decrypted image never reaches the disk. */
export function useImageUri(fileId: string, variant: FileVariant): QueryResult<string> {
  const session = useUserSession();
  return useQuery({
    queryKey: ["files", "image", fileId, variant],
    // Decoders detect the format from the bytes, so the declared type also serves PNG and WebP.
    queryFn: async () =>
      buildDataUri(await loadFileBytes(session, fileId, variant), JPEG_MIME_TYPE),
    // A file never changes, so a reconnect refetches only the images that failed.
    staleTime: ({ state }) => (state.data ? "static" : 0),
    gcTime: MEMORY_RETENTION_MS,
  });
}

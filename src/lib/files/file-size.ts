import type { Language } from "@/api/generated/api.schemas";

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const MAX_FILE_BYTES = 20 * MEGABYTE;

/** "184 KB" or "1.2 MB". */
export function formatFileSize(sizeBytes: number, language: Language): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${(sizeBytes / MEGABYTE).toLocaleString(language, { maximumFractionDigits: 1 })} MB`;
}

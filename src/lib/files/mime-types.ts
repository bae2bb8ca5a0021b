import { splitFileName } from "@/lib/files/file-name";

export const DEFAULT_MIME_TYPE = "application/octet-stream";
export const JPEG_MIME_TYPE = "image/jpeg";

// File providers disagree on the type of a CSV file. The server checks the content.
export const SPREADSHEET_MIME_TYPES = [
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "application/vnd.ms-excel",
  "application/csv",
  "text/*",
];

const EXPORT_MIME_TYPES: Record<string, string> = {
  csv: "text/csv",
  json: "application/json",
  pdf: "application/pdf",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

/** False for the image types that a phone cannot decode, such as SVG and CAD drawings. */
export function isPhotoMimeType(mimeType: string | undefined): boolean {
  return /^image\/(jpeg|png|webp|heic|heif|avif|gif|bmp)$/.test(mimeType ?? "");
}

export function getExportMimeType(fileName: string): string {
  return EXPORT_MIME_TYPES[splitFileName(fileName).extension ?? ""] ?? DEFAULT_MIME_TYPE;
}

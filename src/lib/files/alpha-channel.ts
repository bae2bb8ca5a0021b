import { decodeLatin1 } from "@/lib/files/data-uri";

// A PNG declares a transparent colour after its palette and metadata, and before its pixels.
const HEADER_BYTES = 32_768;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_ALPHA_FLAG = 4;

/** Reads from the header of a PNG or WebP file whether it can have transparent pixels. */
export function hasAlphaChannel(bytes: Uint8Array): boolean {
  const text = decodeLatin1(bytes.subarray(0, HEADER_BYTES));
  if (text.startsWith("RIFF")) return /VP8L|ALPH/.test(text);
  return ((bytes[PNG_COLOR_TYPE_OFFSET] ?? 0) & PNG_ALPHA_FLAG) !== 0 || text.includes("tRNS");
}

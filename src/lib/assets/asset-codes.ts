import { z } from "zod";

import type { AssetSummary } from "@/api/generated/api.schemas";
import { getLinkPath } from "@/lib/links";
import { normalizeSearchText } from "@/lib/text";

export type AssetReference = { assetId: string } | { code: string };

// A manufacturer's GS1 barcode: the product (01), optional dates and lot (10), the serial (21).
const GS1_SERIAL_PATTERNS = [
  /^(?:\]\w\d|\u001d)?01\d{14}(?:1[1357]\d{6}\u001d?|10[^\u001d]+\u001d)*21([^\u001d]+)/,
  /^\(01\)\d{14}.*\(21\)([^(]+)/,
];

/** Reads a label's link, a barcode or a typed number. */
export function parseAssetReference(text: string): AssetReference {
  const [, linkedId] = /^assets\/([^/?#]+)/.exec(getLinkPath(text) ?? "") ?? [];
  const assetId = z.guid().safeParse(linkedId).data;
  if (assetId) return { assetId: assetId.toLowerCase() };
  const serialNumber = GS1_SERIAL_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return { code: (serialNumber ?? text).replace(/[\u0000-\u001f]/g, "").trim() };
}

/** Manufacturers number independently, so a code can match several assets. */
export function findAssets(
  assets: readonly AssetSummary[],
  reference: AssetReference,
): AssetSummary[] {
  if ("assetId" in reference) return assets.filter(({ id }) => id === reference.assetId);
  const code = normalizeSearchText(reference.code);
  const isMatch = (text: string): boolean =>
    text !== "" && text.length === reference.code.length && normalizeSearchText(text) === code;
  return assets.filter(({ assetNumber, serialNumber }) =>
    [assetNumber, serialNumber].some(isMatch),
  );
}

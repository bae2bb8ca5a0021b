import { findAssets, parseAssetReference } from "@/lib/assets/asset-codes";

import { buildAsset } from "../../support/assets";

const ASSET_ID = "0b1c7a52-3d0e-4f6a-9a55-0c2f4d8e7b11";

test.each([
  [`https://koridor.example.org/open/assets/${ASSET_ID}`, { assetId: ASSET_ID }],
  [`koridor://assets/${ASSET_ID.toUpperCase()}`, { assetId: ASSET_ID }],
  ["koridor://tasks/1", { code: "koridor://tasks/1" }],
  [" 00412\r\n", { code: "00412" }],
  ["01040462412345671122031421VP7-220431", { code: "VP7-220431" }],
  ["]d2010404624123456710LOT7\u001d21VP7-220431", { code: "VP7-220431" }],
  ["(01)04046241234567(11)220314(21)VP7-220431", { code: "VP7-220431" }],
])("%j is read as %j", (text, expectedReference) => {
  expect(parseAssetReference(text)).toEqual(expectedReference);
});

test.each([
  ["00412", ["pump"]],
  ["vp7-220431", ["pump"]],
  ["412", []],
  ["", []],
])("the code %j finds %j", (code, expectedIds) => {
  const assets = [buildAsset(), buildAsset({ id: "bed", assetNumber: "7", serialNumber: "" })];

  expect(findAssets(assets, { code }).map(({ id }) => id)).toEqual(expectedIds);
});

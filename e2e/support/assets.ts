import { randomUUID } from "node:crypto";

import type { AssetCreate } from "@/api/generated/api.schemas";

import type { TestFile } from "./files";
import type { Hospital } from "./hospital";
import type { Phone } from "./phone";

/** Registers an asset in the nurse's department, and returns its id. */
export async function createAsset(hospital: Hospital, overrides: Partial<AssetCreate> = {}) {
  const body: AssetCreate = {
    id: randomUUID(),
    departmentId: hospital.departmentId,
    name: "Infusion pump 5",
    assetNumber: "00412",
    category: "medical_device",
    ...overrides,
  };
  await hospital.admin.callApi("POST", "/assets", body);
  return body.id;
}

/** The browser's stand-in for the camera reads pasted text. */
export async function scanCode(phone: Phone, text: string) {
  await phone.page.getByTestId("camera").waitFor();
  await phone.page.evaluate((code) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData("text", code);
    document.dispatchEvent(new ClipboardEvent("paste", { clipboardData }));
  }, text);
}

export function createAssetFile(...lines: string[]): TestFile {
  return { name: "envanter.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

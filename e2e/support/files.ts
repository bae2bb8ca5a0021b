import { readFile } from "node:fs/promises";
import { crc32, deflateSync } from "node:zlib";

import type { Locator, Page } from "@playwright/test";

import type { FileSource } from "@/device/adapters";
import { files as englishTexts } from "@/locales/en/files";
import { files as turkishTexts } from "@/locales/tr/files";

import type { Phone } from "./phone";
import type { PermissionName } from "../../dev/browser/permissions";

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
const PNG_8_BIT_RGB = Buffer.from([8, 2, 0, 0, 0]);

function encodeUint32(value: number) {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

function encodePngChunk(type: string, data: Buffer) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** A PNG gradient. */
export function createTestPhoto({ name = "photo.png", width = 400, height = 300 } = {}): TestFile {
  // Each row starts with its filter type, which is 0.
  const rowLength = 1 + width * 3;
  const rows = Buffer.alloc(rowLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const pixel = [40 + (150 * x) / width, 110 + (110 * y) / height, 190];
      rows.set(pixel, y * rowLength + 1 + x * 3);
    }
  }
  const header = Buffer.concat([encodeUint32(width), encodeUint32(height), PNG_8_BIT_RGB]);
  const buffer = Buffer.concat([
    PNG_SIGNATURE,
    encodePngChunk("IHDR", header),
    encodePngChunk("IDAT", deflateSync(rows)),
    encodePngChunk("IEND", Buffer.alloc(0)),
  ]);
  return { name, mimeType: "image/png", buffer };
}

export function createTestDocument({
  name = "Nöbet listesi (Şubat).pdf",
  sizeBytes = 2048,
} = {}): TestFile {
  return {
    name,
    mimeType: "application/pdf",
    buffer: Buffer.alloc(sizeBytes, "%PDF-1.4 roster\n"),
  };
}

/** Presses `trigger` and answers the system picker that it opens. */
export async function chooseFiles(trigger: Locator, files: TestFile[]) {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent("filechooser"),
    trigger.click(),
  ]);
  await chooser.setFiles(files);
}

/** Picks `files` from the open source sheet, in either language. */
export function pickFiles(page: Page, source: FileSource, files: TestFile[]) {
  const name = new RegExp(`^(${englishTexts.sources[source]}|${turkishTexts.sources[source]})`);
  return chooseFiles(page.getByRole("dialog").getByRole("button", { name }).last(), files);
}

export function denyPermission(page: Page, name: PermissionName) {
  return page.evaluate(
    (statuses) => sessionStorage.setItem("dev-permissions", JSON.stringify(statuses)),
    { [name]: "denied" },
  );
}

/** Presses `trigger` and returns the file that the app opens or shares: a download in a browser. */
export async function readSharedFile(trigger: Locator) {
  const [download] = await Promise.all([trigger.page().waitForEvent("download"), trigger.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Adds `files` to the composer of the open conversation. */
export async function attachFiles(phone: Phone, source: FileSource, files: TestFile[]) {
  await phone.pressButton(new RegExp(`^(${englishTexts.attach}|${turkishTexts.attach})$`));
  await pickFiles(phone.page, source, files);
}

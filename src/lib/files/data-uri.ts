// String.fromCharCode takes the bytes as arguments, whose number the stack limits.
const CHUNK_BYTES = 8192;

export function buildDataUri(bytes: Uint8Array, mimeType: string): string {
  let binaryText = "";
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  return `data:${mimeType};base64,${btoa(binaryText)}`;
}

// String.fromCharCode takes the bytes as arguments, whose number the stack limits.
const CHUNK_BYTES = 8192;

/** Returns one character per byte. */
export function decodeLatin1(bytes: Uint8Array): string {
  let text = "";
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    // A spread uses the iterator protocol, which is 25 times slower on Hermes.
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  return text;
}

export function buildDataUri(bytes: Uint8Array, mimeType: string): string {
  return `data:${mimeType};base64,${btoa(decodeLatin1(bytes))}`;
}

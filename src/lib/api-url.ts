/** Validates the compiled-in API address. Tokens and personal data never travel without TLS. */
export function parseApiUrl(value: string | undefined): string | undefined {
  if (!value) return undefined;
  if (!/^https:\/\/[^\s/]+\/?$/.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// origin without a path, received "${value}"`,
    );
  }
  return value.replace(/\/$/, "");
}

const SERVER_ADDRESS_PATTERN =
  /^(?:https:\/\/)?([a-z0-9][a-z0-9.-]{0,252}(?::\d{1,5})?)(?:[/?#]\S*)?$/;

/** Returns the https origin of a typed host or a pasted link, or null if it is neither. */
export function parseServerAddress(text: string): string | null {
  const host = SERVER_ADDRESS_PATTERN.exec(text.trim().toLowerCase())?.[1];
  return host ? `https://${host}` : null;
}

/** Validates the production API address. Tokens and personal data never travel without TLS. */
export function parseApiUrl(value: string | undefined): string {
  if (!value?.match(/^https:\/\/[^\s/]+\/?$/)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// origin without a path, received "${value}"`,
    );
  }
  return value.replace(/\/$/, "");
}

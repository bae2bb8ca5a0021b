const LINK_PATTERN = /^(?:koridor:\/\/|https?:\/\/[^/?#]+\/open\/)(.*)$/i;

/**
 * Returns the screen path of a `koridor://` or `https://<server>/open/` link, with its query and
 * fragment, or null for any other text. The host is ignored: a link never selects the server.
 */
export function getLinkPath(url: string): string | null {
  return LINK_PATTERN.exec(url.trim())?.[1] ?? null;
}

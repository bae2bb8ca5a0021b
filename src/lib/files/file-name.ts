// A file system allows 255 bytes, which include the extension.
const MAX_STEM_BYTES = 240;
const UNSAFE_CHARACTERS = /[/\\:*?"<>|[\]^]|^\.+/g;

/** "Plan.final.PDF" gives the stem "Plan.final" and the extension "PDF". */
export function splitFileName(name: string): { stem: string; extension: string | null } {
  const [, stem = name, extension = null] = /^(.+)\.([a-z0-9]{1,8})$/i.exec(name) ?? [];
  return { stem, extension };
}

/** Returns a name that is one valid path segment on both platforms, with the same extension. */
export function sanitizeFileName(name: string): string {
  const { stem, extension } = splitFileName(name.replace(UNSAFE_CHARACTERS, "_"));
  const characters = [...stem];
  while (new TextEncoder().encode(characters.join("")).length > MAX_STEM_BYTES) characters.pop();
  return characters.join("") + (extension ? `.${extension}` : "");
}

import { hasAlphaChannel } from "@/lib/files/alpha-channel";

const PNG_START = "\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\x01\0\0\0\x01\x08";

test.each([
  ["an RGB PNG", `${PNG_START}\x02`, false],
  ["an RGBA PNG", `${PNG_START}\x06`, true],
  ["a grey PNG with alpha", `${PNG_START}\x04`, true],
  ["a palette PNG with a transparent colour", `${PNG_START}\x03 PLTE tRNS`, true],
  ["a lossy WebP", "RIFF    WEBPVP8 ", false],
  ["a lossy WebP with alpha", "RIFF    WEBPVP8X ALPH", true],
])("the alpha channel of %s", (_, header, expected) => {
  expect(hasAlphaChannel(Buffer.from(header, "latin1"))).toBe(expected);
});

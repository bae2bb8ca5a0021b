import { parseApiUrl, parseServerAddress } from "@/lib/api-url";

test("an https origin is accepted without its trailing slash", () => {
  expect(parseApiUrl("https://koridor.example.org/")).toBe("https://koridor.example.org");
});

test.each([undefined, ""])("%p leaves the address to the user", (value) => {
  expect(parseApiUrl(value)).toBeUndefined();
});

test.each(["http://koridor.example.org", "https://example.org/api"])("%p is rejected", (value) => {
  expect(() => parseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL");
});

test.each([
  [" Koridor.Example.org ", "https://koridor.example.org"],
  ["https://koridor.example.org:8443/open/tasks?x=1", "https://koridor.example.org:8443"],
  ["http://koridor.example.org", null],
  ["nurse@example.org", null],
  ["https://example.org@other.example", null],
  ["", null],
])("the typed address %p is %p", (text, expectedUrl) => {
  expect(parseServerAddress(text)).toBe(expectedUrl);
});

import { parseApiUrl } from "@/lib/api-url";

test("an https origin is accepted without its trailing slash", () => {
  expect(parseApiUrl("https://koridor.example.org/")).toBe("https://koridor.example.org");
});

test.each([undefined, "", "http://koridor.example.org", "https://example.org/api"])(
  "%p is refused",
  (value) => {
    expect(() => parseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL");
  },
);

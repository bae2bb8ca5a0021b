import { formatFileSize } from "@/lib/files/file-size";

test.each([
  [1, "en", "1 KB"],
  [188_416, "en", "184 KB"],
  [1_048_575, "en", "1 MB"],
  [1_258_291, "tr", "1,2 MB"],
] as const)("%d bytes in %s is %s", (sizeBytes, language, expectedText) => {
  expect(formatFileSize(sizeBytes, language)).toBe(expectedText);
});

import { sanitizeFileName } from "@/lib/files/file-name";

test.each([
  ["Nöbet listesi (Şubat).pdf", "Nöbet listesi (Şubat).pdf"],
  ["../plans/1:2.pdf", "__plans_1_2.pdf"],
  ["README", "README"],
  [`${"ş".repeat(250)}.xlsx`, `${"ş".repeat(120)}.xlsx`],
])("sanitizeFileName case %#", (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

import { readFileSync } from "node:fs";

import { AMOUNT_PRECISIONS, formatAmountInput } from "@/lib/maintenance/amount-input";
import { materialFormSchema } from "@/lib/maintenance/ticket-forms";
import { i18n } from "@/locales/i18n";

const { quantity: quantitySchema, unitCost: unitCostSchema } = materialFormSchema.shape;

beforeEach(() => i18n.changeLanguage("en"));

test.each([
  ["75,50", "75.50"],
  ["75.50", "75.50"],
  [" 500 ", "500"],
  [",5", "0.5"],
  ["5.", "5"],
  ["0,125", "0.125"],
  ["0", "0"],
])("the amount %p is read as %p", (text, expectedAmount) => {
  expect(unitCostSchema.parse(text)).toBe(expectedAmount);
});

test.each([
  ["", "Fill in this field."],
  ["-5", "This cannot be negative."],
  ["abc", "Enter a number such as 1250.50."],
  ["1e3", "Enter a number such as 1250.50."],
  [",", "Enter a number such as 1250.50."],
  ["1.250,50", "Enter a number such as 1250.50."],
  ["1,500", "Write either 1500 or 1.500."],
  ["123456789", "This number is too large."],
  ["1.00001", "Use at most 4 decimal places."],
])("the amount %p is rejected with %p", (text, expectedMessage) => {
  expect(unitCostSchema.safeParse(text).error?.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});

test.each(["0", "0,000"])("the quantity %p is refused", (text) => {
  expect(quantitySchema.safeParse(text).error?.issues).toMatchObject([
    { message: "Enter more than zero." },
  ]);
});

test("in Turkish, a point before three digits is not taken for a decimal separator", async () => {
  await i18n.changeLanguage("tr");

  expect(unitCostSchema.safeParse("1.500").error?.issues).toMatchObject([
    { message: "1500 ya da 1,500 biçiminde yazın." },
  ]);
});

test.each(["en", "tr"])("a stored amount is read back unchanged in %s", async (language) => {
  await i18n.changeLanguage(language);

  expect(unitCostSchema.parse(formatAmountInput("1.005"))).toBe("1.005");
});

test.each([
  ["TicketLabourCostUpdate", "labourCost"],
  ["TicketMaterialCreate", "quantity"],
  ["TicketMaterialCreate", "unitCost"],
] as const)("%s.%s has the precision that the API accepts", (schemaName, field) => {
  const { schemas } = JSON.parse(readFileSync("server/openapi.json", "utf8")).components;
  const { integerDigits, fractionDigits } = AMOUNT_PRECISIONS[field];

  expect(schemas[schemaName].properties[field].pattern).toBe(
    `^[0-9]{1,${integerDigits}}(\\.[0-9]{1,${fractionDigits}})?$`,
  );
});

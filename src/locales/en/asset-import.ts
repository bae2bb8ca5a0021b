import { staffImport } from "@/locales/en/staff-import";

const sharedCauses = staffImport.causes;

export const assetImport = {
  title: "Import devices",
  export: "Export as a spreadsheet",
  fileName: "koridor-devices.xlsx",
  guideTitle: "Add every device from one spreadsheet",
  rules:
    "A new device needs an asset number, a name and a department. Devices are matched by asset number, and an empty cell keeps what is saved. An .xlsx or .csv file may hold up to 10,000 rows.",
  noChangesMessage: "Every device in this file is already up to date.",
  confirm_one: "Import {{count}} device",
  confirm_other: "Import {{count}} devices",
  unlisted_one: "{{count}} more row is counted above but not listed.",
  unlisted_other: "{{count}} more rows are counted above but not listed.",
  columns: {
    asset_number: "Asset number",
    name: "Name",
    category: "Category",
    department: "Department",
    location: "Location",
    brand: "Brand",
    model: "Model",
    serial_number: "Serial number",
    supplier: "Supplier",
    warranty_end_date: "Warranty ends",
    status: "Status",
  },
  causes: {
    ambiguous_date: sharedCauses.ambiguous_date,
    extra_cells: sharedCauses.extra_cells,
    formula_error: sharedCauses.formula_error,
    invalid_date: sharedCauses.invalid_date,
    missing_value: sharedCauses.missing_value,
    too_long: sharedCauses.too_long,
    unreadable_characters: sharedCauses.unreadable_characters,
    number_truncated: sharedCauses.phone_truncated,
    department_not_editable: "“{{value}}” is archived, or you do not manage it.",
    duplicate_number: "Row {{otherRowNumber}} has the same number.",
    leading_zeros_lost:
      "{{value}} looks like {{savedValue}} without its zeros. Format the column as text.",
    number_taken: "A device of another department has this number.",
    unknown_category:
      "“{{value}}” is not a category. Use one such as Medical device, or leave the column out.",
    unknown_department: "“{{value}}” does not exist. Correct the name, or ask an admin to add it.",
    unknown_status: "“{{value}}” is not a status. Use In use, Out of use or Retired.",
  },
};

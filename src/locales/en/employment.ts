export const employment = {
  rules: "Employment and leave",
  rulesSaved: "The rules are saved.",
  rulesHint: "Usual type and leave carry-over",
  setupTitle: "Choose your rules",
  setupMessage: "You can change them later.",
  type: "Employment type",
  types: { civil_servant: "Civil servant", worker: "Worker" },
  typeDescriptions: {
    civil_servant: "Law 657: 40 hours a week, at least 20 days of leave",
    worker: "Labour Law 4857: 45 hours a week, at least 14 days of leave",
  },
  defaultType: "Usual employment type",
  defaultTypeHint:
    "Sets the hours and leave of everyone whose profile names no other type, from the start of this month.",
  facilityDefault: "Facility default ({{type}})",
  staffNumber: "Staff number",
  numberValue: "No. {{staffNumber}}",
  startDate: "Start date",
  startDateHint: "Required hours count from this day.",
  startValue: "Started {{date}}",
  history: "Employment history",
  historyHint: "Each timesheet uses the department and terms that applied at the time.",
  since: "Since {{date}}",
  carryOver: {
    title: "Unused annual leave",
    civilServant: "Civil servants’ unused leave",
    worker: "Workers’ unused leave",
    openingHint:
      "A person’s first year in Koridor carries nothing over until you confirm its opening balance, in their leave ledger or by import.",
  },
  fromYear: { civilServant: "First year for civil servants", worker: "First year for workers" },
  yearOption: "From {{previousYear}} into {{year}}",
  policies: {
    none: "Lapses at year end",
    one_year: "Carries over for one year",
    no_expiry: "Never lapses",
  },
  policyDescriptions: {
    none: "Each year starts with its entitlement",
    one_year: "Usual for civil servants",
    no_expiry: "Usual for workers",
  },
};

export const employmentErrors = {
  carry_over_year_out_of_range: "A carry-over rule can begin this year or next year.",
  effective_date_out_of_range: "Choose a day from the start of last month until today.",
  staff_number_taken: "Someone else has this staff number.",
};

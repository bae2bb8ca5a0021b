import { createFormatters } from "@/lib/formatters";
import { type AuditTextContext, describeAuditDetails } from "@/lib/privacy/audit-details";
import { i18n } from "@/locales/i18n";

const context: AuditTextContext = {
  t: i18n.getFixedT("en"),
  formatters: createFormatters("en", { timeZone: "Europe/Istanbul", currency: "TRY" }),
  getDepartment: () => ({
    id: "department",
    name: "Radiology",
    isArchived: false,
    isMaintenance: false,
    managerIds: [],
  }),
};

test.each([
  [
    { addedRoles: ["manager"], removedRoles: [], addedDepartmentIds: ["department"] },
    ["Role given: Manager", "Now manages: Radiology"],
  ],
  [{ changedFields: ["email", "phone", "unknownField"] }, ["Changed: e-mail, phone"]],
  [{ changedFields: ["isRosterShared"] }, ["Changed: roster sharing"]],
  [{ createdCount: 0, updatedCount: 2, refusedCount: 1 }, ["0 added, 2 updated, 1 refused"]],
  [{ requestId: "leave", startDate: "2027-03-01", endDate: "2027-03-05" }, ["1 – 5 Mar 2027"]],
  [{ weekId: "week", weekStart: "2026-12-28" }, ["28 Dec 2026 – 3 Jan 2027"]],
  [{ year: 2027, month: 2 }, ["February 2027"]],
  [{ recordName: "Night team", teamDepartmentId: "department" }, ["Night team · Radiology"]],
  [{ kind: "deletion" }, ["Account deletion"]],
  [{ addedRoles: "manager" }, []],
])("details %j read as %j", (details, expectedLines) => {
  expect(describeAuditDetails(details, context)).toEqual(expectedLines);
});

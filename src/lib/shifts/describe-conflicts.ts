import type { Language, ShiftOverlap, ShiftWarning } from "@/api/generated/api.schemas";
import { groupBy } from "@/lib/collections";
import type { Directory } from "@/lib/directory/directory";
import { createShiftFormatters } from "@/lib/shifts/shift-formatters";
import { getStaffName } from "@/lib/staff/staff-name";
import { joinDetails } from "@/lib/text";
import { i18n } from "@/locales/i18n";

type StaffDirectory = Pick<Directory, "facility" | "getStaff">;

interface CodedError {
  code: string;
  params: Record<string, unknown>;
}

/** Empty unless the server asks for warnings to be confirmed. */
export function getErrorWarnings({ code, params }: CodedError): ShiftWarning[] {
  return code === "shift_warnings_unconfirmed" ? (params.warnings as ShiftWarning[]) : [];
}

/** One line per person. */
export function describeWarnings(warnings: ShiftWarning[], directory: StaffDirectory): string {
  return Array.from(
    groupBy(warnings, ({ staffId }) => staffId),
    ([staffId, staffWarnings]) => {
      const labels = staffWarnings.map(({ kind }) => i18n.t(`shifts.conflicts.${kind}`));
      return `${getStaffName(directory, staffId)}: ${joinDetails(...labels)}`;
    },
  ).join("\n");
}

/** One line per person and shift that they already hold; undefined for any other error. */
export function describeOverlapError(
  { code, params }: CodedError,
  directory: StaffDirectory,
  language: Language,
): string | undefined {
  if (code !== "shift_clash") return undefined;
  const { formatShift } = createShiftFormatters(language, directory.facility);
  const lines = (params.clashes as ShiftOverlap[]).map((overlap) =>
    i18n.t("shifts.overlap", {
      name: getStaffName(directory, overlap.staffId),
      shift: formatShift(overlap),
    }),
  );
  return [...new Set(lines)].join("\n");
}

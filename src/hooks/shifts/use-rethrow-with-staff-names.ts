import { AppError, convertToAppError } from "@/api/errors";
import { useStaffName } from "@/hooks/use-staff-name";

/** Returns a rejection handler that names the deactivated staff who block a week, and rethrows. */
export function useRethrowWithStaffNames(): (cause: unknown) => never {
  const getStaffName = useStaffName();
  return (cause) => {
    const { status, code, message, params } = convertToAppError(cause);
    if (code !== "staff_inactive" || !Array.isArray(params.staffIds)) throw cause;
    const names = params.staffIds.map(getStaffName).join(", ");
    throw new AppError(status, { code: "shift_staff_inactive", message, params: { names } });
  };
}

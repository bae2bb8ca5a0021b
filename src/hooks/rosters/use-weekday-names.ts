import { useFormatters } from "@/hooks/use-formatters";
import { listWeekDates } from "@/lib/shifts/periods";

const ANY_MONDAY = "2024-01-01";

/** Short names, from Monday. */
export function useWeekdayNames(): string[] {
  const { formatDate } = useFormatters();
  return listWeekDates(ANY_MONDAY).map((date) => formatDate(date, "EEE"));
}

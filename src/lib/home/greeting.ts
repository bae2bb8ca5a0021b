type DayPeriod = "morning" | "afternoon" | "evening" | "night";

/** `localTime` is "HH:mm". */
export function getDayPeriod(localTime: string): DayPeriod {
  if (localTime < "05:00" || localTime >= "22:00") return "night";
  if (localTime < "12:00") return "morning";
  return localTime < "18:00" ? "afternoon" : "evening";
}

/** Skips abbreviated titles, as in "Uzm. Dr. Elif Kaya". */
export function getFirstName(fullName: string): string {
  return fullName.split(/\s+/).find((word) => !word.endsWith(".")) ?? fullName;
}

import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { ShiftRead, ShiftWeekRead, StaffRead } from "@/api/generated/api.schemas";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { buildCandidate, type Candidate, sortCandidates } from "@/lib/shifts/candidates";
import { listLeaderlessShifts } from "@/lib/shifts/week-rules";
import { matchesSearch } from "@/lib/text";
import { getAvailabilityQuery } from "@/offline/shifts/shift-queries";
import { useDirectory } from "@/providers/directory-provider";

const MAX_EXTERNAL_MATCHES = 20;
const MAX_STAFF_IDS_PER_REQUEST = 100;

/** The week's own people, then those from other departments who are selected or searched for. */
export function useCandidates(
  week: ShiftWeekRead,
  shifts: ShiftRead[],
  search: string,
  selectedIds: string[],
): Candidate[] {
  const { activeStaff, facility } = useDirectory();
  const externalSearch = useDebouncedValue(search).trim();
  const knownIds = new Set(week.availability.map(({ staffId }) => staffId));
  const isInternal = ({ id, departmentId }: StaffRead): boolean =>
    knownIds.has(id) || departmentId === week.departmentId;

  const otherStaff = activeStaff.filter((staff) => !isInternal(staff));
  const matches = otherStaff
    .filter(({ fullName }) => externalSearch !== "" && matchesSearch(externalSearch, fullName))
    .slice(0, MAX_EXTERNAL_MATCHES);
  const externalStaff = otherStaff.filter(
    (staff) => matches.includes(staff) || selectedIds.includes(staff.id),
  );
  // The week says whether borrowed people are available only for the shifts that they hold.
  const borrowedStaff = activeStaff.filter(
    ({ id, departmentId }) => knownIds.has(id) && departmentId !== week.departmentId,
  );
  const externalIds = [...borrowedStaff, ...externalStaff]
    .slice(0, MAX_STAFF_IDS_PER_REQUEST)
    .map(({ id }) => id);
  const { data: externalAvailability = [] } = useQuery({
    ...getAvailabilityQuery(
      week,
      externalIds,
      shifts.map(({ id }) => id),
    ),
    enabled: externalIds.length > 0,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

  const extendedWeek = { ...week, availability: [...externalAvailability, ...week.availability] };
  const buildCandidates = (staffList: StaffRead[]): Candidate[] =>
    staffList
      .filter(({ fullName }) => matchesSearch(search, fullName))
      .map((staff) => buildCandidate(extendedWeek, shifts, staff, facility.timeZone));
  const needsLeader = listLeaderlessShifts(shifts).length > 0;
  return [
    ...sortCandidates(buildCandidates(activeStaff.filter(isInternal)), needsLeader),
    ...buildCandidates(externalStaff),
  ];
}

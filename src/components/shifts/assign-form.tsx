import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { type ShiftMember, type ShiftRead, ShiftRole } from "@/api/generated/api.schemas";
import { CandidateRow } from "@/components/shifts/candidate-row";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { NoMatchesState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SelectSheet } from "@/components/ui/select-sheet";
import { useCandidates } from "@/hooks/shifts/use-candidates";
import { useAction } from "@/hooks/use-action";
import { useStaffName } from "@/hooks/use-staff-name";
import { useValueSheet } from "@/hooks/use-value-sheet";
import type { Candidate } from "@/lib/shifts/candidates";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { getLeaderId } from "@/lib/shifts/week-rules";

interface AssignFormProps {
  week: ShiftWeek;
  shifts: ShiftRead[];
  onSubmit: (members: ShiftMember[]) => Promise<unknown>;
}

export function AssignForm({ week, shifts, onSubmit }: AssignFormProps): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const [search, setSearch] = useState("");
  const [members, setMembers] = useState<ShiftMember[]>([]);
  const [nextRole, setNextRole] = useState<ShiftRole>(
    shifts.some(getLeaderId) ? "participant" : "leader",
  );
  // Above the keyboard, a small phone has room only for the search field and its results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const roleSheet = useValueSheet<string>();
  const selectedIds = members.map(({ staffId }) => staffId);
  const candidates = useCandidates(week, shifts, search, selectedIds);
  const submit = useAction(() => onSubmit(members));
  const roleOptions = Object.values(ShiftRole).map((role) => ({
    value: role,
    label: t(`shifts.roles.${role}`),
  }));

  function getRole(staffId: string): ShiftRole | undefined {
    return members.find((member) => member.staffId === staffId)?.role;
  }

  function setRole(staffId: string, role: ShiftRole | undefined): void {
    const others = members.filter((member) => member.staffId !== staffId);
    setMembers(role ? [...others, { staffId, role }] : others);
    // A shift has one leader, so the next person is a participant, or replaces a deselected leader.
    if (role === "leader") setNextRole("participant");
    else if (!role && getRole(staffId) === "leader") setNextRole("leader");
  }

  function renderCandidate({ item }: { item: Candidate }): ReactElement {
    const role = getRole(item.staff.id);
    return (
      <CandidateRow
        candidate={item}
        departmentId={week.departmentId}
        role={role}
        onToggle={() => {
          Keyboard.dismiss();
          setRole(item.staff.id, role ? undefined : nextRole);
        }}
        onPressRole={() => roleSheet.open(item.staff.id)}
      />
    );
  }

  const editedId = roleSheet.value;
  return (
    <>
      {!isKeyboardVisible && (
        <SegmentedControl options={roleOptions} value={nextRole} onChange={setNextRole} />
      )}
      <SearchField value={search} onChange={setSearch} placeholder={t("shifts.assign.search")} />
      <BottomSheetFlatList
        data={candidates}
        keyExtractor={({ staff }: Candidate) => staff.id}
        renderItem={renderCandidate}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={search ? <NoMatchesState /> : null}
        ListFooterComponent={
          search ? null : <Banner tone="neutral" message={t("shifts.assign.searchHint")} />
        }
      />
      {!isKeyboardVisible && (
        <Button
          label={t("shifts.assign.submit")}
          isDisabled={members.length === 0}
          isLoading={submit.isRunning}
          onPress={submit.runAction}
        />
      )}
      {editedId !== undefined && (
        <SelectSheet
          {...roleSheet.props}
          title={t("shifts.assign.roleOf", { name: getStaffName(editedId) })}
          options={roleOptions}
          value={getRole(editedId)}
          onChange={(role) => setRole(editedId, role)}
        />
      )}
    </>
  );
}

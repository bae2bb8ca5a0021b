import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { SelectSheet } from "@/components/ui/select-sheet";
import { useSheet } from "@/hooks/use-sheet";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface AddUnitButtonProps {
  /** Those who are already members, or already chosen. */
  excludedIds: string[];
  onAdd: (staffIds: string[]) => unknown;
}

/** Picks everyone in a department or a team at once. */
export function AddUnitButton({ excludedIds, onAdd }: AddUnitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { activeStaff, departments, teams } = useDirectory();
  const sheet = useSheet();
  const candidates = activeStaff.filter(({ id }) => !excludedIds.includes(id));
  const units = departments
    .flatMap(({ id, name, managerIds }) => [
      {
        id,
        name,
        icon: "building" as const,
        staffList: candidates.filter(
          (staff) => staff.departmentId === id || managerIds.includes(staff.id),
        ),
      },
      ...teams
        .filter((team) => team.departmentId === id)
        .map((team) => ({
          id: team.id,
          name: joinDetails(name, team.name),
          icon: "team" as const,
          staffList: candidates.filter((staff) => team.memberIds.includes(staff.id)),
        })),
    ])
    .filter(({ staffList }) => staffList.length > 0);

  return (
    <>
      {units.length > 0 && (
        <Button
          variant="secondary"
          icon="team"
          label={t("chat.group.addUnit")}
          onPress={sheet.open}
        />
      )}
      <SelectSheet
        {...sheet.props}
        title={t("chat.group.addUnit")}
        value=""
        options={units.map(({ id, name, icon, staffList }) => ({
          value: id,
          label: name,
          icon,
          description: t("chat.group.personCount", { count: staffList.length }),
        }))}
        onChange={(unitId) =>
          onAdd(units.find(({ id }) => id === unitId)?.staffList.map(({ id }) => id) ?? [])
        }
      />
    </>
  );
}

import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { UnsentInvitesBanner } from "@/components/invites/invite-banners";
import { AddStaffButton } from "@/components/staff/add-staff-button";
import { DirectoryListItem } from "@/components/staff/directory-list-item";
import { NoColleaguesState } from "@/components/staff/no-colleagues-state";
import { StaffFilterBar } from "@/components/staff/staff-filter-bar";
import { NoMatchesState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { useDirectoryRows } from "@/hooks/staff/use-directory-rows";
import type { StaffFilter } from "@/lib/staff/directory-rows";
import { useDirectory } from "@/providers/directory-provider";

// Below the real 56 points. The list sizes its container pool from this value when it mounts, and
// a list that mounts with a few matches needs spare containers to fill the screen later.
const ESTIMATED_ROW_HEIGHT = 30;

export function StaffDirectoryScreen({
  route,
}: StaticScreenProps<{ departmentId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, allStaff, getDepartment } = useDirectory();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<StaffFilter>({
    departmentId: getDepartment(route.params?.departmentId)?.id,
    status: "active",
  });
  const rows = useDirectoryRows(filter, search);

  function clearFilters(): void {
    setSearch("");
    setFilter({ status: "active" });
  }

  return (
    <Screen
      title={t("staff.title")}
      actions={isAdmin && <AddStaffButton />}
      toolbar={
        <>
          <SearchField
            value={search}
            onChange={setSearch}
            placeholder={t("staff.searchPlaceholder")}
          />
          <StaffFilterBar filter={filter} onChange={setFilter} />
          <UnsentInvitesBanner />
        </>
      }
    >
      <List
        // A new filter or search starts at the top of the list.
        key={JSON.stringify([filter, search === ""])}
        query={rows}
        renderItem={(row) => <DirectoryListItem row={row} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        gap={0}
        footer={allStaff.length === 1 ? <NoColleaguesState /> : undefined}
        emptyState={<NoMatchesState onClear={clearFilters} />}
      />
    </Screen>
  );
}

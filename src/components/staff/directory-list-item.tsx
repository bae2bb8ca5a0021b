import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StaffRow } from "@/components/staff/staff-row";
import { SectionHeader } from "@/components/ui/section-header";
import type { DirectoryRow } from "@/lib/staff/directory-rows";
import { useDirectory } from "@/providers/directory-provider";

/** Each person is a list item, so that a large department is virtualised and still looks like one card. */
export function DirectoryListItem({ row }: { row: DirectoryRow }): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();

  if (row.kind === "department") {
    return (
      <View className="pb-3">
        <SectionHeader
          title={getDepartment(row.departmentId)?.name ?? t("directory.noDepartment")}
          detail={t("common.people", { count: row.staffCount })}
        />
      </View>
    );
  }
  return (
    <View
      className={`bg-surface-raised ${row.isFirst ? "rounded-t-card pt-1" : ""} ${row.isLast ? "mb-3 rounded-b-card pb-1" : ""}`}
    >
      <StaffRow staff={row.staff} />
    </View>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { StaffRow } from "@/components/staff/staff-row";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader, type SectionHeaderProps } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";

interface StaffSectionProps {
  title: string;
  staffList: StaffRead[];
  emptyMessage: string;
  /** Replaces the count in the header. */
  action?: SectionHeaderProps["action"];
  /** Truncates a long list, which is not virtualised here, and adds a row that opens all of it. */
  onShowAll?: () => void;
}

const MAX_ROW_COUNT = 20;

export function StaffSection({
  title,
  staffList,
  emptyMessage,
  action,
  onShowAll,
}: StaffSectionProps): ReactElement {
  const { t } = useTranslation();
  const visibleStaff = onShowAll ? staffList.slice(0, MAX_ROW_COUNT) : staffList;
  return (
    <>
      <SectionHeader
        title={title}
        detail={action ? undefined : t("common.people", { count: staffList.length })}
        action={action}
      />
      <Card isPadded={staffList.length === 0}>
        {staffList.length === 0 && <Text color="content-secondary">{emptyMessage}</Text>}
        {visibleStaff.map((staff) => (
          <StaffRow key={staff.id} staff={staff} />
        ))}
        {visibleStaff.length < staffList.length && (
          <ListRow icon="people" title={t("directory.showAllStaff")} onPress={onShowAll} />
        )}
      </Card>
    </>
  );
}

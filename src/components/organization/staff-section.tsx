import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";

interface StaffSectionProps {
  title: string;
  staffList: StaffRead[];
  emptyMessage: string;
}

export function StaffSection({ title, staffList, emptyMessage }: StaffSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={title} detail={t("common.people", { count: staffList.length })} />
      <Card isPadded={staffList.length === 0}>
        {staffList.length === 0 && <Text color="content-secondary">{emptyMessage}</Text>}
        {staffList.map((staff) => (
          <ListRow
            key={staff.id}
            leading={<Avatar staffId={staff.id} />}
            title={staff.fullName}
            description={staff.title}
            trailing={
              staff.joinedAt ? undefined : <Chip tone="warning" label={t("organization.invited")} />
            }
          />
        ))}
      </Card>
    </>
  );
}

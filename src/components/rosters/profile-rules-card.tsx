import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useDirectory } from "@/providers/directory-provider";

/** Renders nothing for a viewer who may not read the person's rules. */
export function ProfileRulesCard({ staffId }: { staffId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff, getStaff, isManagerOf } = useDirectory();
  const departmentId = getStaff(staffId)?.departmentId;
  if (!departmentId || !(staffId === currentStaff.id || isManagerOf(departmentId))) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon="badge"
        tone="violet"
        title={t("rosters.staffRules.title")}
        onPress={() => navigation.navigate("StaffRules", { staffId })}
      />
    </Card>
  );
}

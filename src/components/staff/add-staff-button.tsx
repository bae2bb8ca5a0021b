import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddStaffSheet } from "@/components/staff/add-staff-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { useSheet } from "@/hooks/use-sheet";

export function AddStaffButton(): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="add" variant="primary" label={t("staff.add")} onPress={sheet.open} />
      <AddStaffSheet {...sheet.props} />
    </>
  );
}

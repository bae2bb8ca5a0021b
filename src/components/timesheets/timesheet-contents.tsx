import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";

const CONTENTS = [
  { name: "days", icon: "calendar", tone: "info" },
  { name: "totals", icon: "moon", tone: "violet" },
  { name: "leave", icon: "leave", tone: "success" },
] as const;

export function TimesheetContents(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("timesheets.contentsTitle")} detail={t("timesheets.format")} />
      <Card isPadded={false}>
        {CONTENTS.map(({ name, ...style }) => (
          <ListRow
            key={name}
            {...style}
            title={t(`timesheets.contents.${name}.title`)}
            description={t(`timesheets.contents.${name}.description`)}
          />
        ))}
      </Card>
      <Text variant="caption" color="content-secondary">
        {t("timesheets.auditNotice")}
      </Text>
    </>
  );
}

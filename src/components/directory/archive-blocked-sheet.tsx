import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ErrorDetails } from "@/api/errors";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";

const DEPENDENTS = [
  { kind: "staff", icon: "people", tone: "success" },
  { kind: "tasks", icon: "tasks", tone: "info" },
  { kind: "templates", icon: "repeat", tone: "info" },
  { kind: "tickets", icon: "maintenance", tone: "warning" },
  { kind: "plans", icon: "repeat", tone: "warning" },
  { kind: "assets", icon: "medicalDevice", tone: "violet" },
  { kind: "shifts", icon: "calendar", tone: "violet" },
] as const;

/** Lists the counts in the params of an `archive_blocked` error. */
export function ArchiveBlockedSheet({
  error: { params },
  ...visibility
}: SheetVisibility & { error: ErrorDetails }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...visibility}
      title={t("directory.archive.blockedTitle")}
      subtitle={t("errors.archive_blocked")}
    >
      <View>
        {DEPENDENTS.filter(({ kind }) => kind in params).map(({ kind, ...style }) => (
          <ListRow
            key={kind}
            {...style}
            isPadded={false}
            title={t(`directory.dependents.${kind}.count`, { count: Number(params[kind]) })}
            description={t(`directory.dependents.${kind}.hint`)}
          />
        ))}
      </View>
      <Button label={t("common.done")} onPress={visibility.onClose} />
    </Sheet>
  );
}

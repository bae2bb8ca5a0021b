import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { restoreDepartment, restoreTeam } from "@/api/generated/api";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { showToast } from "@/components/ui/toast";
import { useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";

const RESTORE_REQUESTS = { department: restoreDepartment, team: restoreTeam };

interface ArchivedRowProps {
  kind: keyof typeof RESTORE_REQUESTS;
  record: { id: string; name: string };
}

export function ArchivedRow({ kind, record: { id, name } }: ArchivedRowProps): ReactElement {
  const { t } = useTranslation();
  const restoreRecord = useServerMutation(() => RESTORE_REQUESTS[kind](id), ["directory"]);
  const restoration = useAction(async () => {
    await restoreRecord();
    showToast({ message: t(`directory.archive.${kind}.restored`, { name }) });
  });

  return (
    <ListRow
      icon="archive"
      title={name}
      description={t("directory.archive.status")}
      trailing={
        <Button
          label={t("directory.archive.restore")}
          variant="secondary"
          size="small"
          isLoading={restoration.isRunning}
          onPress={restoration.runAction}
        />
      }
    />
  );
}

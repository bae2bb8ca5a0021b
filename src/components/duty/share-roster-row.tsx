import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { setRosterSharing } from "@/api/generated/api";
import { SwitchRow } from "@/components/ui/switch-row";
import { useDutyBoard } from "@/hooks/duty/use-duty-board";
import { useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";

/** The facility setting. It saves at once, and shows only what the server has confirmed. */
export function ShareRosterRow(): ReactElement | null {
  const { t } = useTranslation();
  const board = useDutyBoard().data;
  const saving = useAction(
    useServerMutation(
      (isRosterShared: boolean) => setRosterSharing({ isRosterShared }),
      ["shifts"],
    ),
  );

  if (!board) return null;
  return (
    <SwitchRow
      icon="people"
      tone="violet"
      title={t("duty.sharing.title")}
      description={t("duty.sharing.hint")}
      value={board.isRosterShared}
      onChange={saving.runAction}
    />
  );
}

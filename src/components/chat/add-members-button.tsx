import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { useAddGroupMembers } from "@/hooks/chat/use-group-mutations";
import { useStaffOptions } from "@/hooks/directory/use-options";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import { toggleValue } from "@/lib/collections";
import { useDirectory } from "@/providers/directory-provider";

export function AddMembersButton({ group }: { group: ConversationRead }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const memberIds = new Set(group.members.map(({ staffId }) => staffId));
  const options = useStaffOptions(
    useDirectory().activeStaff.filter(({ id }) => !memberIds.has(id)),
  );
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addGroupMembers = useAddGroupMembers(group.id);
  const addSelected = useAction(async () => {
    await addGroupMembers(selectedIds);
    sheet.close();
  });

  function openSheet(): void {
    setSelectedIds([]);
    sheet.open();
  }

  return (
    <>
      <Button
        label={t("chat.group.addMembers")}
        icon="assignPerson"
        className="flex-1"
        isDisabled={options.length === 0}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheet.props}
        title={t("chat.group.addMembers")}
        subtitle={t("chat.group.historyHint")}
        role="checkbox"
        options={options}
        selectedValues={selectedIds}
        onSelect={(staffId) => setSelectedIds(toggleValue(selectedIds, staffId))}
        footer={
          <Button
            label={t("chat.group.addSelected", { count: selectedIds.length })}
            isDisabled={selectedIds.length === 0}
            isLoading={addSelected.isRunning}
            onPress={addSelected.runAction}
          />
        }
      />
    </>
  );
}

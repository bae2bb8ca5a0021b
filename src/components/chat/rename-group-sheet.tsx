import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useRenameGroup } from "@/hooks/chat/use-group-mutations";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useSheetForm } from "@/hooks/use-sheet-form";
import { createTextSchema } from "@/lib/validation";

const schema = z.object({ name: createTextSchema(API_LIMITS.GroupUpdate.name) });

export function RenameGroupSheet({
  group,
  ...visibility
}: SheetVisibility & { group: ConversationRead }): ReactElement {
  const { t } = useTranslation();
  const renameGroup = useRenameGroup(group.id);
  const form = useSheetForm(visibility.isOpen, {
    resolver: zodResolver(schema),
    defaultValues: { name: group.name ?? "" },
  });
  const submit = useFormSubmit(form, ({ name }) => renameGroup(name).then(visibility.onClose));

  return (
    <Sheet {...visibility} title={t("chat.group.rename")}>
      <FormTextField
        control={form.control}
        name="name"
        label={t("chat.group.name")}
        enterKeyHint="done"
        onSubmitEditing={() => submit.runAction()}
      />
      <Button label={t("common.save")} isLoading={submit.isRunning} onPress={submit.runAction} />
    </Sheet>
  );
}

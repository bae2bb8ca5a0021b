import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { API_LIMITS } from "@/api/generated/limits";
import { AddUnitButton } from "@/components/chat/add-unit-button";
import { FormMultiSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { useCreateGroup } from "@/hooks/chat/use-group-mutations";
import { useStaffOptions } from "@/hooks/directory/use-options";
import { createTextSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";
import { useDirectory } from "@/providers/directory-provider";

const { minItems, maxItems } = API_LIMITS.GroupCreate.memberIds;

const schema = z.object({
  name: createTextSchema(API_LIMITS.GroupCreate.name),
  memberIds: z
    .array(z.string())
    .min(minItems, { error: () => i18n.t("chat.group.membersRequired") })
    // The creator is a member too.
    .max(maxItems - 1, {
      error: () => i18n.t("errors.group_too_large", { maxMemberCount: maxItems }),
    }),
});

export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeStaff, currentStaff } = useDirectory();
  const staffOptions = useStaffOptions(activeStaff.filter(({ id }) => id !== currentStaff.id));
  const createGroup = useCreateGroup();
  // One id for the form, so that a retry after a lost response creates no second group.
  const [conversationId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: "", memberIds: [] },
  });

  const membersField = useController({ control: form.control, name: "memberIds" }).field;

  async function submitGroup(values: z.output<typeof schema>): Promise<void> {
    await createGroup({ id: conversationId, ...values });
    navigation.dispatch(StackActions.replace("Conversation", { conversationId }));
  }

  return (
    <FormScreen
      title={t("chat.group.new")}
      form={form}
      onSubmit={submitGroup}
      submitLabel={t("chat.group.create")}
      needsConnection
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("chat.group.name")}
        placeholder={t("chat.group.namePlaceholder")}
      />
      <FormMultiSelectField
        control={form.control}
        name="memberIds"
        label={t("chat.members")}
        hint={t("chat.group.membersHint")}
        options={staffOptions}
      />
      <AddUnitButton
        excludedIds={[currentStaff.id, ...membersField.value]}
        onAdd={(staffIds) => membersField.onChange([...membersField.value, ...staffIds])}
      />
    </FormScreen>
  );
}

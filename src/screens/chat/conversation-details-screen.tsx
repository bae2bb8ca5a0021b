import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { AddMembersButton } from "@/components/chat/add-members-button";
import { AddUnitButton } from "@/components/chat/add-unit-button";
import { ConversationAvatar } from "@/components/chat/conversation-avatar";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { GroupMenu } from "@/components/chat/group-menu";
import { MemberCard } from "@/components/chat/member-card";
import { MuteCard } from "@/components/chat/mute-card";
import { List } from "@/components/ui/list";
import { Footer, Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useConversationSubtitle } from "@/hooks/chat/use-conversation-subtitle";
import { useAddGroupMembers } from "@/hooks/chat/use-group-mutations";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useRefresh } from "@/hooks/use-refresh";
import { getConversationTitle } from "@/lib/chat/conversation-rules";
import { useDirectory } from "@/providers/directory-provider";

function ConversationDetails({ conversation }: { conversation: ConversationRead }): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const refetch = useRefresh("chat", "directory");
  const subtitle = useConversationSubtitle(conversation);
  const memberIds = new Set(conversation.members.map(({ staffId }) => staffId));
  const members = directory.allStaff.filter(({ id }) => memberIds.has(id));
  const isGroup = conversation.kind === "group";

  const unitAddition = useConfirmedAction(useAddGroupMembers(conversation.id), (staffIds) => ({
    title: t("chat.group.addMembers"),
    message: t("chat.group.historyHint"),
    confirmLabel: t("chat.group.addSelected", { count: staffIds.length }),
  }));

  const header = (
    <>
      <View className="flex-row items-center gap-3.5 py-1">
        <ConversationAvatar conversation={conversation} size={60} />
        <View className="flex-1">
          <Text variant="heading">{getConversationTitle(conversation, directory)}</Text>
          <Text color="content-secondary">{subtitle}</Text>
        </View>
      </View>
      <MuteCard conversation={conversation} />
      <SectionHeader title={t("chat.members")} />
      {isGroup && <AddUnitButton excludedIds={[...memberIds]} onAdd={unitAddition.runAction} />}
    </>
  );
  const footer = (
    <View className="px-1 pt-1">
      <Text variant="caption" color="content-secondary">
        {t(`chat.kindDescriptions.${conversation.kind}`)}
      </Text>
    </View>
  );

  return (
    <Screen title={t("chat.details")} actions={isGroup && <GroupMenu group={conversation} />}>
      <List
        query={{ data: members, error: null, refetch }}
        renderItem={(staff) => <MemberCard conversation={conversation} staff={staff} />}
        estimatedItemSize={64}
        gap={8}
        header={header}
        footer={footer}
        emptyState={<ListSkeleton />}
      />
      {isGroup && (
        <Footer>
          <AddMembersButton group={conversation} />
        </Footer>
      )}
    </Screen>
  );
}

export function ConversationDetailsScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactElement {
  return (
    <ConversationGate conversationId={route.params.conversationId}>
      {(conversation) => <ConversationDetails conversation={conversation} />}
    </ConversationGate>
  );
}

import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { SearchExcerpt } from "@/components/ui/marked-text";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { MIN_SEARCH_LENGTH, useMessageSearch } from "@/hooks/chat/use-message-search";
import { useShowMessage } from "@/hooks/chat/use-show-message";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { getConversationTitle } from "@/lib/chat/conversation-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

const SEARCH_DELAY_MS = 300;

function MatchCard({ message, search }: { message: MessageRead; search: string }): ReactElement {
  const getStaffName = useStaffName();
  const sentTime = useFormatters().formatDateTime(message.sentAt, useNow());
  const showMessage = useShowMessage(message.conversationId);

  return (
    <Card className="flex-row gap-3 py-3" onPress={() => showMessage(message.sequenceNumber)}>
      <Avatar staffId={message.senderId} size={36} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{getStaffName(message.senderId)}</Text>
          <Text variant="small" weight="regular" color="content-secondary">
            {sentTime}
          </Text>
        </View>
        <Text numberOfLines={3}>
          <SearchExcerpt
            text={joinDetails(message.attachment?.name, message.body)}
            search={search}
          />
        </Text>
      </View>
    </Card>
  );
}

function ConversationSearch({ conversation }: { conversation: ConversationRead }): ReactElement {
  const { t } = useTranslation();
  const title = getConversationTitle(conversation, useDirectory());
  const [text, setText] = useState("");
  const searchText = useDebouncedValue(
    text.trim().slice(0, API_LIMITS.MessageSearch.text.maxLength),
    SEARCH_DELAY_MS,
  );
  const search = useMessageSearch(conversation, searchText);
  const { coverage, searchFurther } = search;
  const coverageText = t(`chat.search.coverage.${coverage}`);
  const furtherAction =
    coverage === "latest" ? { label: t("chat.search.further"), onPress: searchFurther } : undefined;

  return (
    <Screen
      title={title}
      toolbar={
        <SearchField
          autoFocus
          value={text}
          onChange={setText}
          placeholder={t("chat.search.title")}
        />
      }
    >
      {searchText.length < MIN_SEARCH_LENGTH ? (
        <ScrollContent>
          <EmptyState
            icon="search"
            title={t("chat.search.title")}
            message={t("chat.search.hint")}
          />
        </ScrollContent>
      ) : (
        <List
          query={{ ...search, loadNextPage: searchFurther }}
          renderItem={(message) => <MatchCard message={message} search={searchText} />}
          estimatedItemSize={76}
          gap={8}
          header={
            coverage === "phone" && search.data?.length ? (
              <Banner tone="warning" icon="offline" message={coverageText} />
            ) : undefined
          }
          footer={furtherAction && <Banner message={coverageText} action={furtherAction} />}
          emptyState={
            <EmptyState
              icon="searchOff"
              title={t(
                coverage === "whole" ? "chat.search.noMatches" : "chat.search.noRecentMatches",
              )}
              message={coverageText}
              action={furtherAction}
            />
          }
        />
      )}
    </Screen>
  );
}

export function MessageSearchScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactElement {
  return (
    <ConversationGate conversationId={route.params.conversationId}>
      {(conversation) => <ConversationSearch conversation={conversation} />}
    </ConversationGate>
  );
}

import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChatCard } from "@/components/chat/chat-card";
import { ConversationSheet } from "@/components/chat/conversation-sheet";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { FilterBar, FilterPill } from "@/components/ui/filter-pill";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { TabScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useUnconfirmedAnnouncements } from "@/hooks/announcements/use-announcements";
import { useChatList } from "@/hooks/chat/use-chat-list";
import { useConversations, useUnreadMessageCount } from "@/hooks/chat/use-conversations";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useHeaderSearch } from "@/hooks/use-header-search";
import { CHAT_FILTERS, type ChatFilter } from "@/lib/chat/chat-list";
import { useDirectory } from "@/providers/directory-provider";

const SEARCH_DELAY_MS = 150;

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facility } = useDirectory();
  const search = useHeaderSearch(t("chat.searchPlaceholder"));
  const searchText = useDebouncedValue(search.text, SEARCH_DELAY_MS);
  const [filter, setFilter] = useState<ChatFilter>("all");
  const chatList = useChatList(filter, searchText);
  const unreadCount = useUnreadMessageCount();
  const announcementCount = useUnconfirmedAnnouncements().length;
  // The sheet belongs to the screen, because a new message can move its row out of the list's window.
  const [selection, setSelection] = useState({ conversationId: "", isOpen: false });
  const selectedConversation = useConversations().data?.find(
    ({ id }) => id === selection.conversationId,
  );
  const showActions = (conversationId: string): void =>
    setSelection({ conversationId, isOpen: true });
  const startChat = (): void => navigation.navigate("NewChat");

  function clearFilters(): void {
    search.clear();
    setFilter("all");
  }

  const noMatchesState = searchText ? (
    <EmptyState
      icon="searchOff"
      title={t("chat.search.noRecentMatches")}
      message={t("chat.searchScope")}
      action={{ label: t("chat.search.clear"), variant: "secondary", onPress: clearFilters }}
    />
  ) : (
    <NoMatchesState onClear={clearFilters} />
  );
  const emptyState =
    searchText || filter !== "all" ? (
      noMatchesState
    ) : (
      <EmptyState
        icon="chat"
        title={t("chat.emptyTitle")}
        message={t("chat.emptyMessage")}
        action={{ label: t("chat.start"), icon: "add", onPress: startChat }}
      />
    );

  return (
    <TabScreen
      title={t("common.tabs.Chat")}
      subtitle={chatList.data ? t("chat.unreadSummary", { count: unreadCount }) : facility.name}
      actions={
        <>
          {search.button}
          <IconButton
            icon="announcement"
            label={t("announcements.title")}
            badgeCount={announcementCount}
            onPress={() => navigation.navigate("Announcements")}
          />
          <IconButton icon="add" variant="primary" label={t("chat.new")} onPress={startChat} />
        </>
      }
      toolbar={
        <>
          {search.field}
          <FilterBar>
            {CHAT_FILTERS.map((value) => (
              <FilterPill
                key={value}
                label={t(`chat.filters.${value}`)}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </FilterBar>
        </>
      }
    >
      <List
        query={chatList}
        renderItem={(item) => <ChatCard {...item} onShowActions={showActions} />}
        estimatedItemSize={72}
        gap={8}
        emptyState={emptyState}
        footer={
          <View className="px-4 pt-2">
            <Text variant="caption" color="content-secondary" className="text-center">
              {searchText
                ? t("chat.searchScope")
                : `${t("chat.actionsHint")}\n${t("chat.privacyReminder")}`}
            </Text>
          </View>
        }
      />
      {selectedConversation && (
        <ConversationSheet
          key={selectedConversation.id}
          conversation={selectedConversation}
          isOpen={selection.isOpen}
          onClose={() => setSelection((current) => ({ ...current, isOpen: false }))}
        />
      )}
    </TabScreen>
  );
}

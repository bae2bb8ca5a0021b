import { ChatListScreen } from "@/screens/chat/chat-list-screen";
import { ConversationDetailsScreen } from "@/screens/chat/conversation-details-screen";
import { ConversationScreen } from "@/screens/chat/conversation-screen";
import { EarlierMessagesScreen } from "@/screens/chat/earlier-messages-screen";
import { MessageSearchScreen } from "@/screens/chat/message-search-screen";
import { NewChatScreen } from "@/screens/chat/new-chat-screen";
import { NewGroupScreen } from "@/screens/chat/new-group-screen";

export const chatTab = { Chat: { screen: ChatListScreen, linking: "chat" } };

export const chatRoutes = {
  NewChat: { screen: NewChatScreen, linking: "chat/new" },
  NewGroup: { screen: NewGroupScreen, linking: "chat/new-group" },
  Conversation: { screen: ConversationScreen, linking: "chat/:conversationId" },
  MessageSearch: { screen: MessageSearchScreen, linking: "chat/:conversationId/search" },
  EarlierMessages: { screen: EarlierMessagesScreen, linking: "chat/:conversationId/earlier" },
  ConversationDetails: {
    screen: ConversationDetailsScreen,
    linking: "chat/:conversationId/details",
  },
};

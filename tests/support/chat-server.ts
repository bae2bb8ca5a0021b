import { waitFor } from "@testing-library/react-native";

import type { MessageRead, MessageSyncRequest, OutboxItem } from "@/api/generated/api.schemas";
import { CONVERSATIONS_KEY, getCachedMessages } from "@/offline/chat/chat-cache";
import type { UserSession } from "@/offline/user-session";

import { buildConversation, buildMember, buildMessage, CHANNEL_ID } from "./chat";
import { DIRECTORY_ROUTES } from "./directory";
import { mockApi } from "./fake-api";
import { buildResult, parseItems } from "./outbox";
import { openTestSession } from "./user-session";

const PAGE_SIZE = 200;

/** The nurse's one channel. Like the real server, it stores each messageId once. */
export class FakeChatServer {
  readonly messages: MessageRead[] = [];
  readSequenceNumber = 0;
  isMember = true;
  deletedSequenceNumbers: number[] = [];

  readonly routes: Parameters<typeof mockApi>[0] = {
    ...DIRECTORY_ROUTES,
    "GET /conversations": () => ({
      items: this.isMember ? [this.getChannel()] : [],
      nextCursor: null,
    }),
    "POST /conversations/sync": (request) =>
      (JSON.parse(request.data) as MessageSyncRequest).cursors.map(({ afterSequenceNumber }) => ({
        conversationId: CHANNEL_ID,
        messages: this.messages.slice(afterSequenceNumber, afterSequenceNumber + PAGE_SIZE),
        hasMore: this.messages.length > afterSequenceNumber + PAGE_SIZE,
      })),
    [`GET /conversations/${CHANNEL_ID}/messages`]: ({ params }) => ({
      messages: this.messages.slice(0, params.beforeSequenceNumber - 1).slice(-params.limit),
    }),
    "POST /sync/outbox": (request) => ({
      results: parseItems(request).map((item) => this.applyItem(item)),
    }),
  };

  constructor() {
    mockApi(this.routes);
  }

  /** Adds a colleague's messages without emitting them. */
  addMessages(count: number) {
    for (let index = 0; index < count; index++) this.addMessage();
  }

  addMessage(overrides: Partial<MessageRead> = {}) {
    const message = buildMessage(this.messages.length + 1, overrides);
    this.messages.push(message);
    return message;
  }

  applyItem(item: OutboxItem) {
    if (item.kind === "conversation.mark_read") {
      this.readSequenceNumber = item.payload.sequenceNumber;
      const member = buildMember("nurse", this.readSequenceNumber);
      return buildResult(item, {
        record: { recordType: "read_mark", conversationId: CHANNEL_ID, member },
      });
    }
    if (item.kind !== "message.send") throw new Error(`unexpected item kind ${item.kind}`);
    const { messageId, body, mentionedStaffIds = [] } = item.payload;
    const message =
      this.messages.find(({ id }) => id === messageId) ??
      this.addMessage({ id: messageId, senderId: "nurse", body, mentionedStaffIds });
    return buildResult(item, { record: { recordType: "message", message } });
  }

  /** Opens the nurse's session, connects it, and waits until it has the channel's messages. */
  async connectSession() {
    const session = await openTestSession();
    session.socket.emitWithAck.mockImplementation(async (_, item) => this.applyItem(item));
    session.socket.acceptConnection();
    await waitFor(() => {
      expect(session.queryClient.getQueryData(CONVERSATIONS_KEY)).toHaveLength(1);
      expect(getCachedMessages(session, CHANNEL_ID).at(-1)).toEqual(this.messages.at(-1));
    });
    return session;
  }

  private getChannel() {
    const laterMessages = this.messages.slice(this.readSequenceNumber);
    return buildConversation({
      members: [buildMember("nurse", this.readSequenceNumber), buildMember("colleague")],
      lastSequenceNumber: this.messages.length,
      deletedSequenceNumbers: this.deletedSequenceNumbers,
      lastMessage: this.messages.at(-1) ?? null,
      unreadCount: laterMessages.filter(({ senderId }) => senderId !== "nurse").length,
    });
  }
}

export function listStoredSequenceNumbers(session: UserSession) {
  return getCachedMessages(session, CHANNEL_ID).map(({ sequenceNumber }) => sequenceNumber);
}

export function listStoredBodies(session: UserSession) {
  return getCachedMessages(session, CHANNEL_ID).map(({ body }) => body);
}

import { buildChatList, searchMessages } from "@/lib/chat/chat-list";

import {
  buildConversation,
  buildMessage,
  buildQueuedMessage,
  CHANNEL_ID,
} from "../../support/chat";

const CHANNEL = buildConversation({ lastMessage: buildMessage(1) });
const EMPTY_DIRECT_CHAT = buildConversation({ id: "direct", kind: "direct" });
const GROUP = buildConversation({
  id: "group",
  kind: "group",
  lastMessage: buildMessage(1, { sentAt: "2027-01-11T10:00:00Z" }),
});

test("the chat with the latest message is first", () => {
  expect(buildChatList([CHANNEL, GROUP], [], {})).toMatchObject([
    { id: "group" },
    { id: CHANNEL_ID },
  ]);
});

test("an unsent message moves its chat to the top", () => {
  const message = buildQueuedMessage("queued", { updatedAt: "2027-01-11T11:00:00Z" });

  expect(buildChatList([GROUP, CHANNEL], [message], {})[0]).toMatchObject({
    id: CHANNEL_ID,
    message: { body: "Queued" },
  });
});

test("an empty direct chat is hidden", () => {
  expect(buildChatList([EMPTY_DIRECT_CHAT], [], {})).toEqual([]);
});

test("an empty direct chat with a draft is listed", () => {
  expect(buildChatList([EMPTY_DIRECT_CHAT], [], { direct: "Hello" })).toMatchObject([
    { draft: "Hello" },
  ]);
});

test("search finds bodies and file names without case or diacritics", () => {
  const attachment = {
    id: "file",
    name: "Nöbet listesi.pdf",
    mimeType: "application/pdf",
    sizeBytes: 1,
    width: null,
    height: null,
  };
  const history = [
    buildMessage(1, { body: "NÖBET değişimi" }),
    buildMessage(2),
    buildMessage(3, { attachment }),
  ];

  expect(searchMessages([CHANNEL], [history], "nobet")).toMatchObject([
    { id: "message-1" },
    { id: "message-3" },
  ]);
});

test("a failed message does not hide a newer one", () => {
  const message = buildQueuedMessage("failed", {
    updatedAt: "2027-01-11T08:00:00Z",
    hasFailed: true,
  });

  expect(buildChatList([CHANNEL], [message], {})[0]?.message?.id).toBe("message-1");
});

import { appendUnsentMessages, type ChatMessage } from "@/lib/chat/chat-messages";
import { buildMessageRows } from "@/lib/chat/message-rows";

import { buildMessage, buildQueuedMessage } from "../../support/chat";

function buildRows(messages: ChatMessage[], unreadCursor: number | null = null) {
  return buildMessageRows(messages, {
    staffId: "nurse",
    timeZone: "Europe/Istanbul",
    unreadCursor,
  });
}

function listRowIds(messages: ChatMessage[], unreadCursor?: number) {
  return buildRows(messages, unreadCursor).map(({ id }) => id);
}

test("a day starts at the facility's midnight", () => {
  const messages = [
    buildMessage(1, { sentAt: "2027-01-11T20:59:00Z" }),
    buildMessage(2, { sentAt: "2027-01-11T21:00:00Z" }),
  ];

  expect(listRowIds(messages)).toEqual(["2027-01-11", "message-1", "2027-01-12", "message-2"]);
});

test("an unsent message from an earlier day adds no day separator", () => {
  const messages = [
    buildMessage(1),
    buildQueuedMessage("queued", { updatedAt: "2027-01-09T09:00:00Z" }),
  ];

  expect(listRowIds(messages)).toEqual(["2027-01-11", "message-1", "queued"]);
});

test("the new-messages marker skips the user's own messages", () => {
  const messages = [buildMessage(1), buildMessage(2, { senderId: "nurse" }), buildMessage(3)];

  expect(listRowIds(messages, 1)).toEqual([
    "2027-01-11",
    "message-1",
    "message-2",
    "unread-message-3",
    "message-3",
  ]);
});

test("missing sequence numbers are shown as a gap", () => {
  expect(listRowIds([buildMessage(1), buildMessage(4)])).toEqual([
    "2027-01-11",
    "message-1",
    "gap-message-4",
    "message-4",
  ]);
});

test("a message that is both stored and queued has one row", () => {
  const messages = appendUnsentMessages([buildMessage(1)], [buildQueuedMessage("message-1")]);

  expect(listRowIds(messages)).toEqual(["2027-01-11", "message-1"]);
});

test("one sender's consecutive messages form a group", () => {
  expect(buildRows([buildMessage(1), buildMessage(2), buildMessage(3)]).slice(1)).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: true },
  ]);
});

test.each([
  ["another sender", buildMessage(1), buildMessage(2, { senderId: "manager" })],
  ["five minutes", buildMessage(1), buildMessage(2, { sentAt: "2027-01-11T09:05:00Z" })],
  ["an unsent message", buildMessage(1, { senderId: "nurse" }), buildQueuedMessage("queued")],
  [
    "a failed message",
    buildQueuedMessage("failed", { hasFailed: true }),
    buildQueuedMessage("queued"),
  ],
])("a group ends at %s", (_, first, second) => {
  expect(buildRows([first, second]).slice(1)).toMatchObject([
    { isLastInGroup: true },
    { isFirstInGroup: true },
  ]);
});

import { getDelivery } from "@/lib/chat/conversation-rules";
import {
  applyMessage,
  applyPendingReadMarks,
  applyReadMark,
  mergeConversation,
} from "@/lib/chat/conversation-updates";
import { getRetentionCursor } from "@/lib/chat/message-history";

import { buildConversation, buildMember, buildMessage, CHANNEL_ID } from "../../support/chat";
import { buildStaff } from "../../support/directory";

const TWO_UNREAD = buildConversation({ lastSequenceNumber: 2, unreadCount: 2 });

test.each([
  ["a colleague's new message", buildMessage(3), 3],
  ["the user's own message", buildMessage(3, { senderId: "nurse" }), 2],
  ["a repeated message", buildMessage(2), 2],
])("the unread count after %s", (_, message, expectedCount) => {
  expect(applyMessage(TWO_UNREAD, message, "nurse").unreadCount).toBe(expectedCount);
});

test.each([
  ["a partial read mark", buildMember("nurse", 1), 1],
  ["a full read mark", buildMember("nurse", 2), 0],
  ["a colleague's read mark", buildMember("colleague", 2), 2],
])("the unread count after %s", (_, mark, expectedCount) => {
  expect(applyReadMark(TWO_UNREAD, mark, "nurse", []).unreadCount).toBe(expectedCount);
});

test("the user's own messages after a read mark are not unread", () => {
  const ownMessage = buildMessage(3, { senderId: "nurse" });
  const conversation = applyMessage(TWO_UNREAD, ownMessage, "nurse");

  expect(
    applyReadMark(conversation, buildMember("nurse", 2), "nurse", [ownMessage]).unreadCount,
  ).toBe(0);
});

test("a queued read mark clears the unread count", () => {
  const item = {
    id: "item",
    kind: "conversation.mark_read",
    recordId: CHANNEL_ID,
    updatedAt: "2027-01-11T09:00:00Z",
    payload: { sequenceNumber: 2 },
  } as const;

  expect(applyPendingReadMarks(TWO_UNREAD, [item], "nurse").unreadCount).toBe(0);
});

test("a slow response undoes neither a live message nor a read mark", () => {
  const cached = buildConversation({ lastSequenceNumber: 3, members: [buildMember("nurse", 2)] });

  expect(mergeConversation(TWO_UNREAD, cached, "nurse", [buildMessage(3)])).toMatchObject({
    lastSequenceNumber: 3,
    unreadCount: 1,
  });
});

const DIRECTORY = {
  getStaff: (id?: string | null) => buildStaff("", { isActive: id !== "former" }),
};
const OWN_MESSAGE = buildMessage(5, { senderId: "nurse" });

test.each([
  ["joined later", { ...buildMember("manager"), joinedSequenceNumber: 5 }],
  ["is deactivated", buildMember("former")],
])("a message does not wait for a member who %s", (_, member) => {
  const conversation = buildConversation({ members: [buildMember("colleague", 5), member] });

  expect(getDelivery(conversation, OWN_MESSAGE, DIRECTORY).status).toBe("readByAll");
});

test.each([
  [4, 4, { status: "sent", readerCount: 0 }],
  [5, 4, { status: "readBySome", readerCount: 1 }],
  [5, 9, { status: "readByAll", readerCount: 2 }],
])(
  "the delivery of message 5 when others have read to %i and %i",
  (colleagueMark, managerMark, expected) => {
    const members = [
      buildMember("nurse", 9),
      buildMember("colleague", colleagueMark),
      buildMember("manager", managerMark),
    ];

    expect(getDelivery(buildConversation({ members }), OWN_MESSAGE, DIRECTORY)).toEqual(expected);
  },
);

test.each([
  [1000, 800],
  [700, 700],
  [0, 500],
])("of 1000 messages read to %i, the phone retains those after %i", (readMark, expectedCursor) => {
  const conversation = buildConversation({
    lastSequenceNumber: 1000,
    members: [buildMember("nurse", readMark)],
  });

  expect(getRetentionCursor(conversation, "nurse")).toBe(expectedCursor);
});

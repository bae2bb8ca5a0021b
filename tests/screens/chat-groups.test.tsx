import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { ConversationRead } from "@/api/generated/api.schemas";

import { buildConversation, buildMember } from "../support/chat";
import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { findInList, renderApp } from "../support/render-app";

const PATH = "/conversations/group";
const OWNER = { ...buildMember("nurse"), isOwner: true };

let group: ConversationRead | null;

function updateGroup(changes: Partial<ConversationRead>) {
  group = { ...group!, ...changes };
  return group;
}

beforeEach(() => {
  group = buildConversation({
    id: "group",
    kind: "group",
    departmentId: null,
    name: "Night team",
    members: [OWNER, buildMember("colleague")],
  });
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /conversations": () => ({ items: group ? [group] : [], nextCursor: null }),
    "POST /conversations/sync": () => [],
    [`PATCH ${PATH}`]: ({ data }) => updateGroup(JSON.parse(data)),
    [`PUT ${PATH}/mute`]: ({ data }) => updateGroup(JSON.parse(data)),
    [`PUT ${PATH}/owners/colleague`]: () =>
      updateGroup({ members: [OWNER, { ...OWNER, staffId: "colleague" }] }),
    [`DELETE ${PATH}/members/nurse`]: () => (group = null),
  });
});

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

async function holdGroupRow() {
  await renderApp("chat");
  fireEvent(await findInList("Night team"), "longPress");
}

test("a held row mutes its chat", async () => {
  await holdGroupRow();

  await pressButton(/^Mute/);

  expect(await screen.findByLabelText("Muted")).toBeOnTheScreen();
});

test("a held row unmutes a muted chat", async () => {
  updateGroup({ isMuted: true });
  await holdGroupRow();

  await pressButton("Unmute");

  await waitFor(() => expect(screen.queryByLabelText("Muted")).toBeNull());
});

test("a held row renames its group", async () => {
  await holdGroupRow();

  await pressButton("Rename group");
  fireEvent.changeText(screen.getByLabelText("Group name"), "Weekend team");
  await pressButton("Save");

  expect(await findInList("Weekend team")).toBeOnTheScreen();
});

test("a held row leaves its group after a confirmation", async () => {
  await holdGroupRow();

  await pressButton("Leave group");
  await pressButton("Leave");

  expect(await screen.findByText("No chats yet")).toBeOnTheScreen();
});

test("a channel's row offers no way to leave", async () => {
  updateGroup({ kind: "department", departmentId: "department" });
  await renderApp("chat");

  fireEvent(await findInList("Intensive Care"), "longPress");

  await screen.findByRole("button", { name: /^Mute/ });
  expect(screen.queryByRole("button", { name: "Leave group" })).toBeNull();
});

test("a screen reader's action opens a row's actions", async () => {
  await renderApp("chat");

  fireEvent(await findInList("Night team"), "accessibilityAction", {
    nativeEvent: { actionName: "longpress" },
  });

  expect(await screen.findByRole("button", { name: "Rename group" })).toBeOnTheScreen();
});

test("an owner makes a member an owner after a confirmation", async () => {
  await renderApp("chat/group/details");

  fireEvent.press(await findInList("Mert Demir"));
  await pressButton("Make an owner");
  await pressButton("Make owner");

  await waitFor(() => expect(screen.getAllByText("Owner")).toHaveLength(2));
});

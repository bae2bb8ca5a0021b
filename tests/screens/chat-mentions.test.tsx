import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildConversation, buildMember, CHANNEL_ID } from "../support/chat";
import { FakeChatServer } from "../support/chat-server";
import { buildStaff, DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";

const NAMESAKE = {
  ...buildStaff("namesake", { fullName: "Mert Demir", title: "Porter" }),
  teamIds: ["team"],
};
const NAMESAKE_LABEL = "@Mert Demir · Porter · Day team";

async function typeAmongNamesakes(text: string) {
  const server = new FakeChatServer();
  const members = ["nurse", "colleague", "namesake"].map((id) => buildMember(id));
  const staff = [...DIRECTORY_ROUTES["GET /staff"]().items, NAMESAKE];
  mockApi({
    ...server.routes,
    "GET /staff": () => ({ items: staff, nextCursor: null }),
    "GET /conversations": () => ({ items: [buildConversation({ members })], nextCursor: null }),
  });
  await renderApp(`chat/${CHANNEL_ID}`);
  fireEvent.changeText(await screen.findByLabelText("Message"), text);
  return server;
}

async function sendAndListMentions(server: FakeChatServer) {
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await waitFor(() => expect(server.messages).toHaveLength(1));
  return server.messages[0]!.mentionedStaffIds;
}

test("a mention reaches only the selected namesake", async () => {
  const server = await typeAmongNamesakes("Please call, @me");

  fireEvent.press(screen.getByRole("button", { name: NAMESAKE_LABEL }));

  expect(await sendAndListMentions(server)).toEqual(["namesake"]);
});

test("a shared name that is typed in full asks who is meant", async () => {
  const server = await typeAmongNamesakes("@Mert Demir please call");
  await screen.findByText(/^Which Mert Demir\?/);

  fireEvent.press(screen.getByRole("button", { name: NAMESAKE_LABEL }));

  expect(await sendAndListMentions(server)).toEqual(["namesake"]);
});

test("selecting again replaces the first selection", async () => {
  const server = await typeAmongNamesakes("@me");
  fireEvent.press(screen.getByRole("button", { name: NAMESAKE_LABEL }));
  fireEvent.changeText(screen.getByLabelText("Message"), "@Mert Demir");

  fireEvent.press(screen.getByRole("button", { name: "@Mert Demir · Intensive Care" }));

  expect(await sendAndListMentions(server)).toEqual(["colleague"]);
});

test("a message that returns to the composer keeps its selection", async () => {
  const server = await typeAmongNamesakes("@me");
  fireEvent.press(screen.getByRole("button", { name: NAMESAKE_LABEL }));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk is full"));

  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await screen.findByText(/Free up some space/);

  expect(await sendAndListMentions(server)).toEqual(["namesake"]);
});

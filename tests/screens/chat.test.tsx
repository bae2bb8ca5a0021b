import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { CHANNEL_ID } from "../support/chat";
import { FakeChatServer } from "../support/chat-server";
import { mockApi } from "../support/fake-api";
import { layOutLists, renderApp } from "../support/render-app";

async function typeInChannel(text: string) {
  new FakeChatServer().addMessages(2);
  await renderApp(`chat/${CHANNEL_ID}`);
  await screen.findByTestId("message-list");
  layOutLists();
  fireEvent.changeText(screen.getByLabelText("Message"), text);
}

test("a sent message appears with its status", async () => {
  await typeInChannel("Pump 12 is out of use");

  fireEvent.press(screen.getByRole("button", { name: "Send" }));

  expect(await screen.findByText("12:00 · Sent")).toBeOnTheScreen();
});

test("a message that the phone cannot store returns to the composer", async () => {
  await typeInChannel("Pump 12 is out of use");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk is full"));

  fireEvent.press(screen.getByRole("button", { name: "Send" }));

  await screen.findByText(/Free up some space/);
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Pump 12 is out of use");
});

test("a message over 4000 characters names the limit and cannot be sent", async () => {
  await typeInChannel("a".repeat(4001));

  expect(screen.getByText("Use at most 4000 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("Mute mutes the conversation", async () => {
  const setMuted = jest.fn();
  mockApi({ ...new FakeChatServer().routes, [`PUT /conversations/${CHANNEL_ID}/mute`]: setMuted });
  await renderApp(`chat/${CHANNEL_ID}/details`);

  fireEvent.press(await screen.findByRole("switch", { name: /Mute/ }));

  await waitFor(() => expect(setMuted.mock.lastCall?.[0].data).toBe('{"isMuted":true}'));
});

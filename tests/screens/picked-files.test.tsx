import {
  act,
  cleanupAsync,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from "@testing-library/react-native";

import type { OutboxItem } from "@/api/generated/api.schemas";
import type { PickedFile } from "@/device/adapters";
import { convertImage } from "@/device/image-converter";

import { CHANNEL_ID } from "../support/chat";
import { FakeChatServer } from "../support/chat-server";
import { createFakeAdapters } from "../support/fake-adapters";
import { mockApi } from "../support/fake-api";
import { buildResult, parseItems } from "../support/outbox";
import { renderApp } from "../support/render-app";

jest.mock("@/device/image-converter");

const PHOTO: PickedFile = { uri: "photo", name: "IMG.jpg", mimeType: "image/jpeg", isImage: true };
const CONVERTED_PHOTO = { uri: "converted", width: 4, height: 3 };
const CHAT_PATH = `chat/${CHANNEL_ID}`;
let adapters: ReturnType<typeof createFakeAdapters>;
let sentItems: OutboxItem[];

beforeEach(() => {
  adapters = createFakeAdapters();
  sentItems = [];
  mockApi({
    ...new FakeChatServer().routes,
    "POST /files": () => ({}),
    "POST /sync/outbox": (request) => {
      sentItems.push(...parseItems(request));
      return { results: parseItems(request).map((item) => buildResult(item)) };
    },
  });
  jest.mocked(adapters.filePicker.pickFiles).mockResolvedValue([PHOTO]);
  jest.mocked(convertImage).mockImplementation(async () => {
    adapters.temporaryFilesByUri.set("converted", Uint8Array.of(1));
    return CONVERTED_PHOTO;
  });
});

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  // The handler's promise is not returned, since it may wait for a later step of the test.
  await act(async () => void fireEvent.press(button));
}

/** Holds the next conversion until the returned function is called. */
function delayConversion() {
  let finishConversion = () => {};
  const delay = new Promise<void>((resolve) => (finishConversion = resolve));
  const convert = jest.mocked(convertImage).getMockImplementation()!;
  jest.mocked(convertImage).mockImplementationOnce((...args) => delay.then(() => convert(...args)));
  return () => act(async () => finishConversion());
}

async function startFaultReport() {
  await renderApp("tickets/new", { adapters });
  await fireEventAsync.changeText(await screen.findByLabelText("Asset or location"), "Lift 2");
  await pressButton(/^Category/);
  await fireEventAsync.press(await screen.findByRole("radio", { name: "Electrical" }));
  await pressButton("Add a photo");
}

test("a fault report waits for a photo that is still being prepared", async () => {
  const finishConversion = delayConversion();
  await startFaultReport();
  await pressButton("Take photo");

  await pressButton("Send report");
  await finishConversion();

  await waitFor(() =>
    expect(sentItems).toMatchObject([{ payload: { photoFileIds: [expect.any(String)] } }]),
  );
});

test("a message waits for a photo that is still being prepared", async () => {
  const finishConversion = delayConversion();
  await renderApp(CHAT_PATH, { adapters });
  await fireEventAsync.changeText(await screen.findByLabelText("Message"), "Look");
  await pressButton("Attach");
  await pressButton("Take photo");

  await pressButton("Send");
  await finishConversion();

  await waitFor(() =>
    expect(sentItems).toMatchObject([{ payload: { body: "Look", fileId: expect.any(String) } }]),
  );
});

test("a form and its photo return after the system kills the app behind the camera", async () => {
  jest.mocked(adapters.filePicker.pickFiles).mockReturnValue(new Promise(() => undefined));
  jest.mocked(adapters.filePicker.getPendingFiles).mockResolvedValue([PHOTO]);
  await startFaultReport();
  await pressButton("Take photo");
  await waitFor(() => expect(adapters.filePicker.pickFiles).toHaveBeenCalled());
  await cleanupAsync();

  await renderApp("", { adapters });
  await screen.findByDisplayValue("Lift 2");
  await pressButton("Send report");

  await waitFor(() =>
    expect(sentItems).toMatchObject([
      { payload: { asset: "Lift 2", photoFileIds: [expect.any(String)] } },
    ]),
  );
});

test("every invalid file of a pick is named", async () => {
  const buildVideo = (name: string) => ({ ...PHOTO, name, isImage: false, sizeBytes: 3e7 });
  jest
    .mocked(adapters.filePicker.pickFiles)
    .mockResolvedValue([buildVideo("first.mp4"), PHOTO, buildVideo("second.mp4")]);
  await renderApp(CHAT_PATH, { adapters });
  await pressButton("Attach");

  await pressButton("Take photo");

  expect(await screen.findAllByText(/^(first|second)\.mp4$/)).toHaveLength(2);
});

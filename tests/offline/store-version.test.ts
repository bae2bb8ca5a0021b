import AsyncStorage from "@react-native-async-storage/async-storage";

import { getDrafts } from "@/offline/chat/chat-drafts";
import { isCategoryEnabled } from "@/offline/notifications/preferences";
import { taskQueries } from "@/offline/tasks/task-queries";

import RELEASED_ITEMS from "../../test-cases/outbox-items-v1.json";
import RELEASED_STORE from "../fixtures/phone-store-v1.json";
import { createFakeAdapters } from "../support/fake-adapters";
import { mockApi } from "../support/fake-api";
import { buildResult, parseItems } from "../support/outbox";
import { openTestSession, waitForEmptyOutbox } from "../support/user-session";

/** Release 0.1.0 wrote this store, with one pending item of each of its kinds. */
async function loadVersion1Store() {
  const adapters = createFakeAdapters();
  await AsyncStorage.multiSet(Object.entries(RELEASED_STORE.values));
  for (const [key, secret] of Object.entries(RELEASED_STORE.secrets)) {
    await adapters.secureStore.setItem(key, secret);
  }
  for (const [path, content] of Object.entries(RELEASED_STORE.files)) {
    adapters.files.set(path, Uint8Array.from(Buffer.from(content, "base64")));
  }
  return adapters;
}

beforeEach(() => mockApi({}));

test("every item of a version 1 store is sent", async () => {
  const sentItems: unknown[] = [];
  mockApi({
    "POST /files": () => ({}),
    "POST /sync/outbox": (request) => {
      sentItems.push(...parseItems(request));
      return { results: parseItems(request).map((item) => buildResult(item)) };
    },
  });

  await waitForEmptyOutbox(await openTestSession(await loadVersion1Store()));

  expect(new Set(sentItems)).toEqual(new Set(RELEASED_ITEMS));
});

test("the queued files of a version 1 store are uploaded intact", async () => {
  const adapters = await loadVersion1Store();
  const uploads: string[] = [];
  adapters.temporaryFiles.sendAsFormPart = ({ name, bytes }, send) => {
    uploads.push(`${name}: ${new TextDecoder().decode(bytes)}`);
    return send(new Blob([]));
  };
  mockApi({
    "POST /files": () => ({}),
    "POST /sync/outbox": (request) => ({
      results: parseItems(request).map((item) => buildResult(item)),
    }),
  });

  await waitForEmptyOutbox(await openTestSession(adapters));

  expect(uploads.sort()).toEqual(["IMG.jpg: photo", "IMG.jpg: photo", "Roster.pdf: roster"]);
});

test("a version 1 store keeps its draft", async () => {
  const session = await openTestSession(await loadVersion1Store());

  expect(Object.values(getDrafts(session))).toEqual(["Yarın görüşürüz"]);
});

test("a version 1 store keeps its unsent notification toggle", async () => {
  const session = await openTestSession(await loadVersion1Store());

  expect(isCategoryEnabled(session, "chat")).toBe(false);
});

test("the cache of a version 1 store is dropped", async () => {
  const { queryClient } = await openTestSession(await loadVersion1Store());

  expect(queryClient.getQueryData(taskQueries.offlineSet.queryKey)).toBeUndefined();
});

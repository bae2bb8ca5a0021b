import { waitFor } from "@testing-library/react-native";

import { getCachedConversations, getCachedMessages } from "@/offline/chat/chat-cache";
import { loadFileBytes } from "@/offline/files/file-access";
import { getStorageName } from "@/offline/files/file-cache";
import type { UserSession } from "@/offline/user-session";

import { CHANNEL_ID } from "../../support/chat";
import { FakeChatServer, listStoredBodies } from "../../support/chat-server";
import { openTestSession } from "../../support/user-session";

const SECRET = "Hasan Bey, room 412";
const ATTACHMENT = {
  id: "file",
  name: "Report.pdf",
  mimeType: "application/pdf",
  sizeBytes: 3,
  width: null,
  height: null,
};

let server: FakeChatServer;
let session: UserSession;

beforeEach(async () => {
  server = new FakeChatServer();
  server.addMessage({ body: SECRET, attachment: ATTACHMENT });
  const quote = { sequenceNumber: 1, senderId: "colleague", body: SECRET, isDeleted: false };
  server.addMessage({ body: "On my way", quote });
  session = await server.connectSession();
});

async function deleteWhileOffline() {
  server.deletedSequenceNumbers = [1];
  await session.refetchOfflineSet();
  await waitFor(() => expect(listStoredBodies(session)).toEqual(["", "On my way"]));
}

test("a message deleted while the phone was offline leaves its disk, with every quote", async () => {
  await deleteWhileOffline();

  await session.close();
  const restarted = await openTestSession(session.adapters);

  const stored = [getCachedConversations(restarted), getCachedMessages(restarted, CHANNEL_ID)];
  expect(JSON.stringify(stored)).not.toContain(SECRET);
});

test("a deleted message's downloaded file leaves the phone", async () => {
  server.routes["GET /files/file"] = () => new Uint8Array([1, 2, 3]).buffer;
  await loadFileBytes(session, "file", "original");

  await deleteWhileOffline();

  await waitFor(async () =>
    expect(await session.storage.readFile(getStorageName("file", "original"))).toBeNull(),
  );
});

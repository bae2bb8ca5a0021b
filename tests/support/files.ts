import { importPickedFile } from "@/offline/files/import-file";
import type { UserSession } from "@/offline/user-session";

import type { createFakeAdapters } from "./fake-adapters";

export function getFakeAdapters(session: UserSession) {
  return session.adapters as ReturnType<typeof createFakeAdapters>;
}

export function importDocument(session: UserSession, bytes = new TextEncoder().encode("roster")) {
  getFakeAdapters(session).temporaryFilesByUri.set("file:///picked", bytes);
  return importPickedFile(session, {
    uri: "file:///picked",
    name: "Roster.pdf",
    mimeType: "application/pdf",
    isImage: false,
  });
}

/** Picks a document and queues a message that names it. */
export async function enqueueAttachment(session: UserSession, conversationId = "conversation") {
  const { id: fileId } = await importDocument(session);
  const payload = { messageId: fileId, body: "", fileId };
  const entry = await session.outbox.enqueueItem(
    { kind: "message.send", recordId: conversationId, payload },
    { fileIds: [fileId] },
  );
  return { entry, fileId };
}

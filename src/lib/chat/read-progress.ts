import type { MessageRead } from "@/api/generated/api.schemas";

/**
 * A read mark covers every message before it, so it advances from `readCursor` only over an
 * unbroken run of messages that the user saw or wrote.
 */
export function advanceReadCursor(
  history: MessageRead[],
  readCursor: number,
  isSeen: (message: MessageRead) => boolean,
): number {
  return history.reduce(
    (cursor, message) =>
      message.sequenceNumber === cursor + 1 && isSeen(message) ? cursor + 1 : cursor,
    readCursor,
  );
}

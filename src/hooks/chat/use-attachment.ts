import type { FileRead } from "@/api/generated/api.schemas";
import { useOpenFile } from "@/hooks/files/use-file-sharing";
import { useImageViewer } from "@/hooks/files/use-image-viewer";
import { useLocalFile } from "@/hooks/files/use-local-file";
import { type ChatMessage, listImageIds } from "@/lib/chat/chat-messages";
import { getCachedMessages } from "@/offline/chat/chat-cache";
import { useUserSession } from "@/providers/user-session-provider";

interface AttachmentOpener {
  openAttachment: (file: FileRead) => void;
  isOpening: boolean;
}

export function useAttachment(message: ChatMessage): FileRead | undefined {
  const localFile = useLocalFile(message.sequenceNumber === null ? message.fileId : null);
  return message.attachment ?? localFile;
}

/** An image opens in the viewer, among the conversation's other images. */
export function useOpenAttachment(conversationId: string): AttachmentOpener {
  const session = useUserSession();
  const openFile = useOpenFile();
  const openViewer = useImageViewer();

  function openAttachment(file: FileRead): void {
    if (file.width === null) return void openFile.runAction(file);
    const fileIds = [
      ...new Set([...listImageIds(getCachedMessages(session, conversationId)), file.id]),
    ];
    openViewer({ fileIds, index: fileIds.indexOf(file.id) });
  }

  return { openAttachment, isOpening: openFile.isRunning };
}

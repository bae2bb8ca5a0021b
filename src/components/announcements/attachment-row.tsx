import type { ReactElement, ReactNode } from "react";

import type { FileRead } from "@/api/generated/api.schemas";
import { StoredImage } from "@/components/files/stored-image";
import { ListRow } from "@/components/ui/list-row";
import { useOpenFile } from "@/hooks/files/use-file-sharing";
import { useFileSummary } from "@/hooks/files/use-file-summary";
import { useImageViewer } from "@/hooks/files/use-image-viewer";

interface AttachmentRowProps {
  file: FileRead;
  /** A button at the end of the row, which then does not open the file. */
  trailing?: ReactNode;
}

export function AttachmentRow({ file, trailing }: AttachmentRowProps): ReactElement {
  const getFileSummary = useFileSummary();
  const openViewer = useImageViewer();
  const openDocument = useOpenFile().runAction;
  const isImage = file.width !== null;
  const openFile = (): unknown =>
    isImage ? openViewer({ fileIds: [file.id] }) : openDocument(file);

  return (
    <ListRow
      title={file.name}
      description={getFileSummary(file)}
      icon="document"
      tone="info"
      leading={
        isImage ? (
          <StoredImage fileId={file.id} label={file.name} className="h-10 w-10 rounded-tile" />
        ) : undefined
      }
      trailing={trailing}
      onPress={trailing ? undefined : openFile}
    />
  );
}

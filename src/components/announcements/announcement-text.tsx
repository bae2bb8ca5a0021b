import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { AnnouncementRead } from "@/api/generated/api.schemas";
import { AttachmentRow } from "@/components/announcements/attachment-row";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";

interface AnnouncementTextProps {
  text: Pick<AnnouncementRead, "title" | "body" | "attachments" | "authorId" | "createdAt">;
  chips: ReactNode;
  /** Follows the time under the author's name. */
  detail?: string;
}

/** One revision of an announcement, current or replaced. */
export function AnnouncementText({ text, chips, detail }: AnnouncementTextProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const getStaffName = useStaffName();
  const now = useNow();

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-1.5">{chips}</View>
      <Text variant="heading" role="heading">
        {text.title}
      </Text>
      <Text selectable>{text.body}</Text>
      {text.attachments.length > 0 && (
        <View className="rounded-control bg-surface">
          {text.attachments.map((file) => (
            <AttachmentRow key={file.id} file={file} />
          ))}
        </View>
      )}
      <View className="flex-row items-center gap-2.5">
        <Avatar staffId={text.authorId} size={32} />
        <View className="flex-1">
          <Text variant="label">{getStaffName(text.authorId)}</Text>
          <View className="flex-row flex-wrap gap-x-3">
            <Text variant="caption" color="content-secondary">
              {formatDateTime(text.createdAt, now)}
            </Text>
            {!!detail && (
              <Text variant="caption" color="content-secondary">
                {detail}
              </Text>
            )}
          </View>
        </View>
      </View>
    </Card>
  );
}

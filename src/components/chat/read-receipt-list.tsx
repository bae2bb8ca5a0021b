import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ConversationRead, MessageRead } from "@/api/generated/api.schemas";
import { PersonRow } from "@/components/ui/person-row";
import { SectionHeader } from "@/components/ui/section-header";
import { getReadReceipts } from "@/lib/chat/conversation-rules";
import { useDirectory } from "@/providers/directory-provider";

function ReceiptSection({
  title,
  staffIds,
}: {
  title: string;
  staffIds: string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const staffList = useDirectory().allStaff.filter(({ id }) => staffIds.includes(id));
  if (staffList.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title} detail={t("common.people", { count: staffList.length })} />
      {staffList.map((staff) => (
        <PersonRow
          key={staff.id}
          staffId={staff.id}
          avatarSize={38}
          description={staff.title}
          isPadded={false}
        />
      ))}
    </View>
  );
}

interface ReadReceiptListProps {
  conversation: ConversationRead;
  message: MessageRead;
}

export function ReadReceiptList({ conversation, message }: ReadReceiptListProps): ReactElement {
  const { t } = useTranslation();
  const { readerIds, nonReaderIds } = getReadReceipts(conversation, message, useDirectory());
  return (
    <>
      <ReceiptSection title={t("chat.readers")} staffIds={readerIds} />
      <ReceiptSection title={t("chat.nonReaders")} staffIds={nonReaderIds} />
    </>
  );
}

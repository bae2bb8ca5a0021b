import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AnnouncementRead } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { useQueueEdit } from "@/hooks/outbox/use-outbox";

export function ConfirmFooter({ announcement }: { announcement: AnnouncementRead }): ReactElement {
  const { t } = useTranslation();
  const queueEdit = useQueueEdit();
  const { id, revision } = announcement;

  return (
    <Footer>
      <Button
        icon="check"
        label={t("announcements.confirm")}
        className="flex-1"
        onPress={() =>
          queueEdit({ kind: "announcement.confirm", recordId: id, payload: { revision } })
        }
      />
    </Footer>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AnnouncementRevisionRead } from "@/api/generated/api.schemas";
import { AnnouncementText } from "@/components/announcements/announcement-text";
import { Chip } from "@/components/ui/chip";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { joinDetails } from "@/lib/text";

export function RevisionCard({ revision }: { revision: AnnouncementRevisionRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const { confirmedAt, confirmationCount } = revision;

  return (
    <AnnouncementText
      text={revision}
      chips={
        <>
          <Chip
            tone="warning"
            label={t("announcements.revisions.replaced", { revision: revision.revision })}
          />
          {confirmationCount !== null && (
            <Chip label={t("announcements.revisions.readerCount", { count: confirmationCount })} />
          )}
          {confirmedAt && (
            <Chip
              tone="success"
              icon="check"
              label={joinDetails(
                t("announcements.confirmedByMe"),
                formatDateTime(confirmedAt, now),
              )}
            />
          )}
        </>
      }
    />
  );
}

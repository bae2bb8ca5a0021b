import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AnnouncementRecipientRead } from "@/api/generated/api.schemas";
import { AnnouncementContent } from "@/components/announcements/announcement-content";
import { ConfirmFooter } from "@/components/announcements/confirm-footer";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { PersonRow } from "@/components/ui/person-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Footer } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useRemindRecipients } from "@/hooks/announcements/use-announcement-actions";
import { useAnnouncementRecipients } from "@/hooks/announcements/use-announcements";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import {
  type Announcement,
  isActiveAnnouncement,
  needsConfirmation,
} from "@/lib/announcements/announcement-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

function RecipientRow({ staffId, confirmedAt, isOnDuty }: AnnouncementRecipientRead): ReactElement {
  const { t } = useTranslation();
  const { getStaff, getDepartment, currentStaff } = useDirectory();
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const openChat = useOpenDirectChat().runAction;
  const staff = getStaff(staffId);
  const canMessage = staff?.isActive && staffId !== currentStaff.id;

  return (
    <Card isPadded={false}>
      <PersonRow
        staffId={staffId}
        description={joinDetails(
          getDepartment(staff?.departmentId)?.name,
          confirmedAt && formatRecentTime(confirmedAt, now),
        )}
        chips={
          isOnDuty && !confirmedAt ? (
            <Chip tone="lime" label={t("announcements.onDuty")} />
          ) : undefined
        }
        onPress={canMessage ? () => openChat(staffId) : undefined}
      />
    </Card>
  );
}

/** The announcement as its author and admins see it, above who has and has not confirmed. */
export function RecipientList({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation();
  const { allStaff } = useDirectory();
  const now = useNow();
  const query = useAnnouncementRecipients(announcement.id);
  const reminder = useRemindRecipients(announcement.id);
  const [showsConfirmed, setShowsConfirmed] = useState(false);

  const recipientsById = new Map(query.data?.map((recipient) => [recipient.staffId, recipient]));
  const recipients = allStaff.flatMap(({ id }) => {
    const recipient = recipientsById.get(id);
    return recipient ? [{ ...recipient, id }] : [];
  });
  const confirmed = recipients.filter(({ confirmedAt }) => confirmedAt);
  const unconfirmed = recipients
    .filter(({ confirmedAt }) => !confirmedAt)
    .sort((first, second) => Number(second.isOnDuty) - Number(first.isOnDuty));
  const emptyKey = showsConfirmed ? "nobodyConfirmed" : "everyoneConfirmed";

  const summary = recipients.length > 0 && (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="strong">{t("announcements.confirmed")}</Text>
          <Text variant="section">
            {t("announcements.confirmedCount", {
              count: confirmed.length,
              total: recipients.length,
            })}
          </Text>
        </View>
        <ProgressBar ratio={confirmed.length / recipients.length} />
      </Card>
      <SegmentedControl
        value={showsConfirmed}
        onChange={setShowsConfirmed}
        options={[
          { value: false, label: joinDetails(t("announcements.notYet"), `${unconfirmed.length}`) },
          { value: true, label: joinDetails(t("announcements.confirmed"), `${confirmed.length}`) },
        ]}
      />
    </>
  );

  function renderFooter(): ReactElement | null {
    if (needsConfirmation(announcement, now)) return <ConfirmFooter announcement={announcement} />;
    if (unconfirmed.length === 0 || !isActiveAnnouncement(announcement, now)) return null;
    return (
      <Footer>
        <Button
          icon="bell"
          label={t("announcements.remind", { count: unconfirmed.length })}
          className="flex-1"
          isLoading={reminder.isRunning}
          onPress={reminder.runAction}
        />
      </Footer>
    );
  }

  return (
    <>
      <List
        query={{
          data: query.data && (showsConfirmed ? confirmed : unconfirmed),
          error: query.error,
          refetch: query.refetch,
        }}
        header={
          <>
            <AnnouncementContent announcement={announcement} />
            {summary}
          </>
        }
        renderItem={(recipient) => <RecipientRow {...recipient} />}
        estimatedItemSize={68}
        gap={8}
        emptyState={
          <EmptyState
            icon="people"
            title={t(`announcements.${recipients.length > 0 ? emptyKey : "noRecipients"}`)}
          />
        }
      />
      {renderFooter()}
    </>
  );
}

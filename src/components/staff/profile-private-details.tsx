import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffProfileEntitlement } from "@/api/generated/api.schemas";
import { ProfileContactCard } from "@/components/staff/profile-contact-card";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { QueryState } from "@/components/ui/query-state";
import { SectionHeader } from "@/components/ui/section-header";
import { ListSkeleton } from "@/components/ui/skeleton";
import { getProfileQuery } from "@/offline/staff/staff-queries";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

function WorkingTerms({ annualLeaveDays, weeklyHours }: StaffProfileEntitlement): ReactElement {
  const { t } = useTranslation();
  const { facility } = useDirectory();
  return (
    <>
      <SectionHeader title={t("staff.workingTerms")} />
      <Card isPadded={false}>
        <ListRow
          icon="clock"
          tone="info"
          title={t("staff.weeklyHours")}
          value={t("common.hours", { count: weeklyHours ?? facility.weeklyHours })}
        />
        <ListRow
          icon="leave"
          tone="success"
          title={t("staff.annualLeave")}
          value={t("common.days", { count: annualLeaveDays })}
        />
      </Card>
    </>
  );
}

/** The part of a profile that is not in the directory, and so is not stored on the phone. */
export function ProfilePrivateDetails({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useQuery(getProfileQuery(staffId));

  return (
    <>
      <SectionHeader title={t("staff.contact")} />
      {!isOnline && !query.data ? (
        <Banner message={t("staff.contactNeedsConnection")} />
      ) : (
        <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {({ contact, entitlement }) => (
            <>
              {contact && <ProfileContactCard staffId={staffId} contact={contact} />}
              {entitlement && <WorkingTerms {...entitlement} />}
            </>
          )}
        </QueryState>
      )}
    </>
  );
}

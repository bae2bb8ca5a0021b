import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProfileContactCard } from "@/components/staff/profile-contact-card";
import { SectionHeader } from "@/components/ui/section-header";
import { SectionQueryState } from "@/components/ui/section-query-state";
import { getProfileQuery } from "@/offline/staff/staff-queries";

/** Contact details are not in the directory, so they are not stored on the phone. */
export function ProfileContactSection({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getProfileQuery(staffId));
  return (
    <>
      <SectionHeader title={t("staff.contact")} />
      <SectionQueryState query={query}>
        {({ contact }) => contact && <ProfileContactCard staffId={staffId} contact={contact} />}
      </SectionQueryState>
    </>
  );
}

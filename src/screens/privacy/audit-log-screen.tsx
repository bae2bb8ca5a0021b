import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AuditEventCard } from "@/components/privacy/audit-event-card";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { FilterBar, SelectPill } from "@/components/ui/filter-pill";
import { List } from "@/components/ui/list";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { AUDIT_CATEGORIES } from "@/constants/audit";
import { useStaffOptions } from "@/hooks/directory/use-options";
import { type AuditFilter, useAuditEvents } from "@/hooks/privacy/use-audit-events";
import { useDirectory } from "@/providers/directory-provider";

function AuditEventsScreen(): ReactElement {
  const { t } = useTranslation();
  const { allStaff } = useDirectory();
  const [filter, setFilter] = useState<AuditFilter>({});
  const events = useAuditEvents(filter);
  const staffOptions = useStaffOptions(allStaff.filter((staff) => !staff.isAnonymized));
  const categoryOptions = AUDIT_CATEGORIES.map((value) => ({
    value,
    label: t(`privacy.audit.categories.${value}`),
  }));

  const toolbar = (
    <FilterBar>
      <SelectPill
        title={t("privacy.audit.category")}
        options={[
          { value: undefined, label: t("privacy.audit.allCategories") },
          ...categoryOptions,
        ]}
        value={filter.category}
        onChange={(category) => setFilter({ ...filter, category })}
      />
      <SelectPill
        title={t("privacy.audit.person")}
        options={[
          { value: undefined, label: t("privacy.audit.everyone"), icon: "people" },
          ...staffOptions,
        ]}
        value={filter.staffId}
        onChange={(staffId) => setFilter({ ...filter, staffId })}
      />
    </FilterBar>
  );
  const emptyState =
    filter.category || filter.staffId ? (
      <NoMatchesState onClear={() => setFilter({})} />
    ) : (
      <EmptyState
        icon="history"
        title={t("privacy.audit.emptyTitle")}
        message={t("privacy.audit.emptyMessage")}
      />
    );

  return (
    <Screen title={t("privacy.audit.title")} toolbar={toolbar}>
      <List
        query={events}
        renderItem={(event) => <AuditEventCard event={event} />}
        estimatedItemSize={116}
        emptyState={emptyState}
      />
    </Screen>
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useDirectory();
  return isAdmin ? <AuditEventsScreen /> : <NoAccessScreen title={t("privacy.audit.title")} />;
}

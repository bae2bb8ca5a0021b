import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { QualificationRead, RestrictionRead } from "@/api/generated/api.schemas";
import {
  QualificationSheet,
  RestrictionSheet,
  type RuleTarget,
} from "@/components/rosters/rule-sheets";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { PersonRow } from "@/components/ui/person-row";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { useValueSheet } from "@/hooks/use-value-sheet";
import { addLocalDays } from "@/lib/dates/local-date";
import { getStaffRulesQuery } from "@/offline/rosters/roster-queries";
import { useDirectory } from "@/providers/directory-provider";

interface SectionProps<Rule> {
  staffId: string;
  rules: Rule[];
  canEdit: boolean;
}

const RESTRICTION_ICONS = {
  no_nights: "moon",
  no_weekends: "calendar",
  not_rostered: "calendarBusy",
} as const;
const EXPIRY_WARNING_DAYS = 30;

function RestrictionsSection({
  staffId,
  rules,
  canEdit,
}: SectionProps<RestrictionRead>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRangeWithYear } = useFormatters();
  const today = useToday();
  const sheet = useValueSheet<RuleTarget<RestrictionRead>>();
  const addRule = (): void =>
    sheet.open({
      isNew: true,
      rule: { id: randomUUID(), kind: "no_nights", startDate: today, endDate: null },
    });

  return (
    <>
      <SectionHeader title={t("rosters.restrictions.title")} />
      <Card isPadded={false}>
        {rules.map((rule) => (
          <ListRow
            key={rule.id}
            icon={RESTRICTION_ICONS[rule.kind]}
            tone={rule.endDate && rule.endDate < today ? "neutral" : "violet"}
            title={t(`rosters.restrictions.kinds.${rule.kind}`)}
            description={
              rule.endDate
                ? formatDateRangeWithYear(rule.startDate, rule.endDate)
                : t("rosters.restrictions.from", { date: formatDate(rule.startDate) })
            }
            onPress={canEdit ? () => sheet.open({ rule, isNew: false }) : undefined}
          />
        ))}
        {canEdit && (
          <ListRow icon="add" tone="lime" title={t("rosters.restrictions.add")} onPress={addRule} />
        )}
        {!canEdit && rules.length === 0 && <ListRow title={t("rosters.restrictions.empty")} />}
      </Card>
      {sheet.value && <RestrictionSheet {...sheet.props} {...sheet.value} staffId={staffId} />}
    </>
  );
}

function QualificationsSection({
  staffId,
  rules,
  canEdit,
}: SectionProps<QualificationRead>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const sheet = useValueSheet<RuleTarget<QualificationRead>>();
  const addRule = (): void =>
    sheet.open({ isNew: true, rule: { id: randomUUID(), name: "", expiresOn: null } });

  function renderExpiry({ expiresOn }: QualificationRead): ReactElement | undefined {
    if (!expiresOn || expiresOn > addLocalDays(today, EXPIRY_WARNING_DAYS)) return undefined;
    return expiresOn < today ? (
      <Chip tone="danger" label={t("rosters.qualifications.expired")} />
    ) : (
      <Chip tone="warning" label={t("rosters.qualifications.expiring")} />
    );
  }

  return (
    <>
      <SectionHeader title={t("rosters.qualifications.title")} />
      <Card isPadded={false}>
        {rules.map((rule) => (
          <ListRow
            key={rule.id}
            icon="badge"
            tone="info"
            title={rule.name}
            description={
              rule.expiresOn
                ? t("rosters.qualifications.until", { date: formatDate(rule.expiresOn) })
                : t("rosters.noEnd")
            }
            chips={renderExpiry(rule)}
            onPress={canEdit ? () => sheet.open({ rule, isNew: false }) : undefined}
          />
        ))}
        {canEdit && (
          <ListRow
            icon="add"
            tone="lime"
            title={t("rosters.qualifications.add")}
            onPress={addRule}
          />
        )}
        {!canEdit && rules.length === 0 && <ListRow title={t("rosters.qualifications.empty")} />}
      </Card>
      {sheet.value && <QualificationSheet {...sheet.props} {...sheet.value} staffId={staffId} />}
    </>
  );
}

export function StaffRulesScreen({ route }: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const { getStaff, isManagerOf } = useDirectory();
  const { staffId } = route.params;
  const query = useQuery(getStaffRulesQuery(staffId));
  const staff = getStaff(staffId);
  const canEdit = !!staff?.departmentId && isManagerOf(staff.departmentId);
  const title = t("rosters.staffRules.title");

  return (
    <QueryScreen title={title} query={query}>
      {({ restrictions, qualifications }) => (
        <Screen title={title}>
          <ScrollContent onRefresh={query.refetch}>
            <Card isPadded={false}>
              <PersonRow staffId={staffId} description={staff?.title} />
            </Card>
            <RestrictionsSection staffId={staffId} rules={restrictions} canEdit={canEdit} />
            <QualificationsSection staffId={staffId} rules={qualifications} canEdit={canEdit} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}

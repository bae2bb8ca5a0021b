import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MaintenancePlanRead } from "@/api/generated/api.schemas";
import { TicketCard } from "@/components/maintenance/ticket-card";
import { PlanSummaryCard } from "@/components/plans/plan-card";
import { PlanFooter } from "@/components/plans/plan-footer";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { useTicketPages } from "@/hooks/maintenance/use-ticket-list";
import { useDeletePlan, usePlan } from "@/hooks/plans/use-plans";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { canEditAsset } from "@/lib/assets/asset-rules";
import { useDirectory } from "@/providers/directory-provider";

function DeletePlanButton({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletePlan = useDeletePlan(planId);
  const deletion = useConfirmedAction(() => deletePlan().then(navigation.goBack), {
    title: t("plans.deleteTitle"),
    message: t("plans.deleteMessage"),
    confirmLabel: t("plans.deleteConfirm"),
    isDestructive: true,
  });
  return <IconButton icon="delete" label={t("plans.delete")} onPress={deletion.runAction} />;
}

function PlanDetail({ plan }: { plan: MaintenancePlanRead }): ReactElement {
  const { t } = useTranslation();
  const canEdit = canEditAsset(plan, useDirectory());
  const tickets = useTicketPages({ planId: plan.id, status: "all" });

  return (
    <Screen title={t("plans.plan")} actions={canEdit && <DeletePlanButton planId={plan.id} />}>
      <List
        query={tickets}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        estimatedItemSize={108}
        header={
          <>
            {!plan.isActive && (
              <Banner tone="warning" icon="pause" message={t("plans.pausedMessage")} />
            )}
            <PlanSummaryCard plan={plan} />
            <SectionHeader title={t("maintenance.segments.tickets")} />
          </>
        }
        emptyState={
          <EmptyState
            icon="history"
            tone="neutral"
            title={t("plans.noTickets")}
            message={t("plans.noTicketsMessage")}
          />
        }
      />
      {canEdit && <PlanFooter plan={plan} />}
    </Screen>
  );
}

export function PlanDetailScreen({ route }: StaticScreenProps<{ planId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = usePlan(route.params.planId);
  return (
    <QueryScreen title={t("plans.plan")} query={query}>
      {(plan) => <PlanDetail plan={plan} />}
    </QueryScreen>
  );
}

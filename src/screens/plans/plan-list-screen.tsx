import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DepartmentPill } from "@/components/maintenance/department-pill";
import { PlanCard } from "@/components/plans/plan-card";
import { EmptyState } from "@/components/ui/empty-state";
import { FilterBar } from "@/components/ui/filter-pill";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { useNewPlanAction } from "@/hooks/plans/use-new-plan-action";
import { usePlans } from "@/hooks/plans/use-plans";

export function PlanListScreen(): ReactElement {
  const { t } = useTranslation();
  const [departmentId, setDepartmentId] = useState<string>();
  const plans = usePlans(departmentId);
  const newPlanAction = useNewPlanAction({ departmentId });

  return (
    <Screen
      title={t("plans.title")}
      actions={newPlanAction && <IconButton variant="primary" {...newPlanAction} />}
      toolbar={
        <FilterBar>
          <DepartmentPill value={departmentId} onChange={setDepartmentId} />
        </FilterBar>
      }
    >
      <List
        query={plans}
        renderItem={(plan) => <PlanCard plan={plan} />}
        estimatedItemSize={108}
        emptyState={
          <EmptyState
            icon="repeat"
            title={t("plans.emptyTitle")}
            message={t("plans.emptyMessage")}
            action={newPlanAction}
          />
        }
      />
    </Screen>
  );
}

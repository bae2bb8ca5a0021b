import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UnconfirmedAnnouncements } from "@/components/announcements/unconfirmed-announcements";
import { ApprovalsCard } from "@/components/approvals/approvals-card";
import { OwnChecksSection } from "@/components/checks/own-checks-section";
import { AwaitingCoverSection } from "@/components/cover/awaiting-cover-section";
import { ShortUnitsCard } from "@/components/duty/short-units-card";
import { CountsCard, CountsSkeleton } from "@/components/home/counts-card";
import { DepartmentsSection } from "@/components/home/departments-section";
import { Greeting } from "@/components/home/greeting";
import { HomeHeader } from "@/components/home/home-header";
import { MaintenanceCostCard } from "@/components/home/maintenance-cost-card";
import { NextTicketsSection } from "@/components/home/next-tickets-section";
import { SetupCard } from "@/components/home/setup-card";
import { Shortcuts } from "@/components/home/shortcuts";
import { TaskSection, TeamTasksSection } from "@/components/home/task-sections";
import { NextShiftCard } from "@/components/shifts/next-shift-card";
import { ScreenFrame } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionQueryState } from "@/components/ui/section-query-state";
import { useHomeSummary } from "@/hooks/home/use-home-summary";
import { OWN_TASKS, useOwnTasks } from "@/hooks/home/use-own-tasks";
import { useRefresh } from "@/hooks/use-refresh";
import { useDirectory } from "@/providers/directory-provider";

/** What needs action comes first, and a card with nothing to say renders nothing. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { ownTeamIds } = useDirectory();
  const { urgentTasks, otherTasks } = useOwnTasks();
  const summary = useHomeSummary();
  const refreshHome = useRefresh(
    "home",
    "announcements",
    "approvals",
    "cover",
    "notifications",
    "shifts",
    "tasks",
    "tickets",
  );

  return (
    <ScreenFrame header={<HomeHeader />}>
      <ScrollContent onRefresh={refreshHome}>
        <Greeting />
        <UnconfirmedAnnouncements />
        <NextTicketsSection />
        <ApprovalsCard />
        <AwaitingCoverSection />
        <ShortUnitsCard />
        {summary.data?.setup && <SetupCard checklist={summary.data.setup} />}
        <NextShiftCard />
        <TaskSection title={t("home.urgentTasks")} tasks={urgentTasks} filter={OWN_TASKS} />
        <OwnChecksSection />
        <SectionQueryState query={summary} skeleton={<CountsSkeleton />}>
          {(data) => <CountsCard summary={data} />}
        </SectionQueryState>
        <Shortcuts />
        <TaskSection title={t("home.nextTasks")} tasks={otherTasks} filter={OWN_TASKS} />
        {ownTeamIds.length > 0 && <TeamTasksSection />}
        <MaintenanceCostCard />
        {summary.data && <DepartmentsSection summary={summary.data} />}
      </ScrollContent>
    </ScreenFrame>
  );
}

import type { ReactElement } from "react";

import { CountsCard, CountsSkeleton } from "@/components/home/counts-card";
import { Greeting } from "@/components/home/greeting";
import { HomeHeader } from "@/components/home/home-header";
import { QueryState } from "@/components/ui/query-state";
import { ScreenFrame } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useHomeSummary } from "@/hooks/home/use-home-summary";
import { useRefresh } from "@/hooks/use-refresh";

export function HomeScreen(): ReactElement {
  const summary = useHomeSummary();
  const refreshHome = useRefresh("home", "approvals", "notifications", "shifts", "tasks");

  return (
    <ScreenFrame header={<HomeHeader />}>
      <ScrollContent onRefresh={refreshHome}>
        <Greeting />
        <QueryState query={summary} skeleton={<CountsSkeleton />}>
          {(data) => <CountsCard summary={data} />}
        </QueryState>
      </ScrollContent>
    </ScreenFrame>
  );
}

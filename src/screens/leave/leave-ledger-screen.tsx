import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LedgerYearCard } from "@/components/leave/ledger-year-card";
import { OpeningBalanceRow } from "@/components/leave/opening-balance-row";
import { StaffRecordsScreen } from "@/components/staff/staff-records-screen";
import { Button } from "@/components/ui/button";
import { QueryState } from "@/components/ui/query-state";
import { Footer } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useToday } from "@/hooks/use-now";
import { getYear } from "@/lib/dates/local-date";
import { getLeaveLedgerQuery } from "@/offline/leave/leave-queries";
import { useDirectory } from "@/providers/directory-provider";

export function LeaveLedgerScreen({ route }: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staffId } = route.params;
  const { isAdmin, getStaff } = useDirectory();
  const currentYear = getYear(useToday());
  const query = useQuery(getLeaveLedgerQuery(staffId));
  const canEdit = isAdmin && !getStaff(staffId)?.isAnonymized;

  return (
    <StaffRecordsScreen title={t("leave.ledger.title")} staffId={staffId}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryState query={query}>
          {(ledger) => (
            <>
              <OpeningBalanceRow staffId={staffId} ledger={ledger} canEdit={canEdit} />
              {ledger.balances
                .filter(
                  ({ year, approvedDays, pendingDays, adjustedDays }) =>
                    year <= currentYear || approvedDays || pendingDays || adjustedDays,
                )
                .reverse()
                .map((balance) => (
                  <LedgerYearCard
                    key={balance.year}
                    balance={balance}
                    adjustments={ledger.adjustments.filter(
                      ({ year, kind }) => year === balance.year && kind === "manual",
                    )}
                  />
                ))}
            </>
          )}
        </QueryState>
      </ScrollContent>
      {canEdit && (
        <Footer>
          <Button
            label={t("leave.adjustment.title")}
            icon="edit"
            className="flex-1"
            onPress={() => navigation.navigate("NewLeaveAdjustment", { staffId })}
          />
        </Footer>
      )}
    </StaffRecordsScreen>
  );
}

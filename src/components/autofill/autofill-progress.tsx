import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RosterGridSkeleton } from "@/components/rosters/roster-grid";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";

const SOLVER_TIMEOUT_SECONDS = 10;

export function AutofillProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon="autoFill" tone="lime" size={48} />
          <Text role="heading" aria-live="polite" variant="section" className="flex-1">
            {t("autofill.solvingTitle")}
          </Text>
        </View>
        <ProgressBar ratio={fraction} label={t("autofill.solvingTitle")} />
        <Text variant="caption" color="content-secondary">
          {t("autofill.solvingMessage", { seconds: SOLVER_TIMEOUT_SECONDS })}
        </Text>
      </Card>
      <RosterGridSkeleton />
    </ScrollContent>
  );
}

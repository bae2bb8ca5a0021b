import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScrollContent } from "@/components/ui/scroll-content";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";

const SOLVER_TIMEOUT_SECONDS = 10;
const TICK_INTERVAL_MS = 100;

/** The solver reports no progress, so the bar shows how much of its timeout has elapsed. */
export function AutofillProgress(): ReactElement {
  const { t } = useTranslation();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(() => setElapsedMs(Date.now() - startedAt), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <ScrollContent>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon="autoFill" tone="lime" size={48} />
          <Text role="heading" aria-live="polite" variant="section" className="flex-1">
            {t("autofill.solvingTitle")}
          </Text>
        </View>
        <ProgressBar
          ratio={elapsedMs / (SOLVER_TIMEOUT_SECONDS * 1000)}
          label={t("autofill.solvingTitle")}
        />
        <Text variant="caption" color="content-secondary">
          {t("autofill.solvingMessage", { seconds: SOLVER_TIMEOUT_SECONDS })}
        </Text>
      </Card>
      <ListSkeleton />
    </ScrollContent>
  );
}

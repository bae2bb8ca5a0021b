import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { OwnLeaveView } from "@/components/leave/own-leave-view";
import { TimeOffView } from "@/components/leave/time-off-view";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useDirectory } from "@/providers/directory-provider";

const SEGMENTS = ["own", "timeOff"] as const;

export function LeaveScreen(): ReactElement {
  const { t } = useTranslation();
  const { isManagerOrAdmin } = useDirectory();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("own");
  const toolbar = isManagerOrAdmin && (
    <SegmentedControl
      options={SEGMENTS.map((value) => ({ value, label: t(`leave.segments.${value}`) }))}
      value={segment}
      onChange={setSegment}
    />
  );

  return (
    <Screen title={t("leave.title")} toolbar={toolbar}>
      {isManagerOrAdmin && segment === "timeOff" ? <TimeOffView /> : <OwnLeaveView />}
    </Screen>
  );
}

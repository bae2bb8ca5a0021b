import type { ReactElement } from "react";

import type { ShiftWarning } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { describeWarnings } from "@/lib/shifts/describe-conflicts";
import { useDirectory } from "@/providers/directory-provider";

export function WarningsBanner({ warnings }: { warnings: ShiftWarning[] }): ReactElement | null {
  const directory = useDirectory();
  if (warnings.length === 0) return null;
  return <Banner tone="warning" icon="error" message={describeWarnings(warnings, directory)} />;
}

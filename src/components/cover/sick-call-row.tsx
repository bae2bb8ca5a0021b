import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useSickCallAction } from "@/hooks/cover/use-sick-call-action";

/** For a sheet about one person. `onLeave` closes the sheet. */
export function SickCallRow(props: { staffId: string; onLeave: () => void }): ReactElement | null {
  const action = useSickCallAction()(props.staffId, props.onLeave);
  return action && <ListRow isPadded={false} {...action} />;
}

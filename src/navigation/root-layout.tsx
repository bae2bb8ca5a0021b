import type { PropsWithChildren, ReactElement } from "react";

import { useOutboxNotices } from "@/hooks/outbox/use-outbox-notices";
import { SheetProvider } from "@/providers/sheet-provider";

/** Surrounds every signed-in screen, inside the navigation container. */
export function RootLayout({ children }: PropsWithChildren): ReactElement {
  useOutboxNotices();
  return <SheetProvider>{children}</SheetProvider>;
}

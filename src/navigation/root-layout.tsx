import { type PropsWithChildren, type ReactElement, useEffect } from "react";

import { useInterruptedScreen } from "@/hooks/files/use-interrupted-pick";
import { usePushNotifications } from "@/hooks/notifications/use-push-notifications";
import { useOutboxNotices } from "@/hooks/outbox/use-outbox-notices";
import { useDevice } from "@/providers/device-provider";
import { SheetProvider } from "@/providers/sheet-provider";

/** A component of its own, since it needs the SheetProvider and renders on every navigation. */
function NavigationListeners(): null {
  usePushNotifications();
  useInterruptedScreen();
  return null;
}

/** Surrounds every signed-in screen, inside the navigation container. */
export function RootLayout({ children }: PropsWithChildren): ReactElement {
  const { hideInAppSwitcher } = useDevice();
  useEffect(() => hideInAppSwitcher(), [hideInAppSwitcher]);
  useOutboxNotices();

  return (
    <SheetProvider>
      <NavigationListeners />
      {children}
    </SheetProvider>
  );
}

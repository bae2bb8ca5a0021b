import { useEffect, useState } from "react";

import type { PermissionStatus } from "@/device/adapters";
import { type Action, useAction } from "@/hooks/use-action";
import { useIsForeground } from "@/hooks/use-is-foreground";
import { useDevice } from "@/providers/device-provider";

export interface NotificationPermission {
  /** `granted` until the system has answered, so that no warning flashes. */
  status: PermissionStatus;
  /** Shows the system's dialog, or its settings once it no longer shows the dialog. */
  requestPermission: Action<[]>;
}

export function useNotificationPermission(): NotificationPermission {
  const { pushGateway, openSystemSettings } = useDevice();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus>("granted");

  // Read again on each return to the app, which may be from the system settings.
  useEffect(() => {
    if (isForeground) void pushGateway.getPermission().then(setStatus);
  }, [pushGateway, isForeground]);

  const requestPermission = useAction(async () => {
    await (status === "denied" ? openSystemSettings() : pushGateway.requestPermission());
    setStatus(await pushGateway.getPermission());
  });

  return { status, requestPermission };
}

import { createContext } from "react";

import type { DeviceAdapters } from "@/device/adapters";
import { useRequiredContext } from "@/hooks/use-required-context";

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  return useRequiredContext(DeviceContext, "DeviceContext");
}

import type { OfflineModule } from "@/offline/offline-module";

export const leaveModule: OfflineModule = {};

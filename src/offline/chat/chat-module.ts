import type { OfflineModule } from "@/offline/offline-module";

export const chatModule: OfflineModule = {};

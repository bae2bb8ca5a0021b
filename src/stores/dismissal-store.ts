import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type DismissibleName = "privacyNotice" | "setupChecklist";

/** Staff ids by what they dismissed. Sign-out keeps it, since a shared phone has many users. */
type Dismissals = Record<DismissibleName, string[]>;

export const useDismissalStore = create<Dismissals>()(
  persist((): Dismissals => ({ privacyNotice: [], setupChecklist: [] }), {
    name: "dismissals",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

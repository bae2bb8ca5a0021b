import { useUserSession } from "@/providers/user-session-provider";
import { type DismissibleName, useDismissalStore } from "@/stores/dismissal-store";

interface Dismissal {
  isDismissed: boolean;
  recordDismissal: () => void;
}

/** Whether the signed-in person has dismissed `name` on this phone. */
export function useDismissal(name: DismissibleName): Dismissal {
  const { staffId } = useUserSession();
  const staffIds = useDismissalStore((state) => state[name]);
  return {
    isDismissed: staffIds.includes(staffId),
    recordDismissal: () => useDismissalStore.setState({ [name]: [...staffIds, staffId] }),
  };
}

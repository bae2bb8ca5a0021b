import { skipToken, useQuery } from "@tanstack/react-query";

import type { NotificationCategory } from "@/api/generated/api.schemas";
import { showErrorToast } from "@/components/ui/toast";
import { playCommitHaptic } from "@/device/haptics";
import {
  applyToggles,
  type CategoryToggles,
  type ToggleName,
} from "@/lib/notifications/category-toggles";
import {
  preferencesQuery,
  setCategoryEnabled,
  UNSENT_TOGGLES_KEY,
} from "@/offline/notifications/preferences";
import { useUserSession } from "@/providers/user-session-provider";

interface CategoryToggleControl {
  disabledCategories: NotificationCategory[];
  isMailEnabled: boolean;
  setEnabled: (name: ToggleName, isEnabled: boolean) => void;
}

export function useCategoryToggles(): CategoryToggleControl {
  const session = useUserSession();
  const confirmed = useQuery(preferencesQuery);
  const unsent = useQuery<CategoryToggles>({ queryKey: UNSENT_TOGGLES_KEY, queryFn: skipToken });

  return {
    disabledCategories: applyToggles(confirmed.data?.disabledCategories, unsent.data),
    isMailEnabled: unsent.data?.mail ?? confirmed.data?.isMailEnabled ?? true,
    setEnabled(name, isEnabled) {
      setCategoryEnabled(session, name, isEnabled).then(playCommitHaptic, showErrorToast);
    },
  };
}

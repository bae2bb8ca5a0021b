import { skipToken, useQuery } from "@tanstack/react-query";

import type { NotificationCategory } from "@/api/generated/api.schemas";
import { showErrorToast } from "@/components/ui/toast";
import { playCommitHaptic } from "@/device/haptics";
import { applyToggles, type CategoryToggles } from "@/lib/notifications/category-toggles";
import {
  preferencesQuery,
  setCategoryEnabled,
  UNSENT_TOGGLES_KEY,
} from "@/offline/notifications/preferences";
import { useUserSession } from "@/providers/user-session-provider";

interface CategoryToggleControl {
  disabledCategories: NotificationCategory[];
  setEnabled: (category: NotificationCategory, isEnabled: boolean) => void;
}

export function useCategoryToggles(): CategoryToggleControl {
  const session = useUserSession();
  const confirmed = useQuery(preferencesQuery);
  const unsent = useQuery<CategoryToggles>({ queryKey: UNSENT_TOGGLES_KEY, queryFn: skipToken });

  return {
    disabledCategories: applyToggles(confirmed.data?.disabledCategories, unsent.data),
    setEnabled(category, isEnabled) {
      setCategoryEnabled(session, category, isEnabled).then(playCommitHaptic, showErrorToast);
    },
  };
}

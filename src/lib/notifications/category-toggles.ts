import { NotificationCategory } from "@/api/generated/api.schemas";

export type ToggleName = NotificationCategory | "mail";

/** Whether each toggle is enabled, for those that were switched on this phone. */
export type CategoryToggles = Partial<Record<ToggleName, boolean>>;

/** Returns the disabled categories. One that `toggles` omits keeps what another phone chose. */
export function applyToggles(
  disabledCategories: NotificationCategory[] = [],
  toggles: CategoryToggles = {},
): NotificationCategory[] {
  return Object.values(NotificationCategory).filter((category) => {
    const isEnabled = toggles[category] ?? !disabledCategories.includes(category);
    return !isEnabled;
  });
}

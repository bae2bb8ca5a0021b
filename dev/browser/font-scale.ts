import { Dimensions } from "react-native";

/**
 * A browser has no system text size. A screenshot test sets `data-font-scale` on the root element
 * and fires a resize; this listener precedes those of the screens, which then read that scale.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}

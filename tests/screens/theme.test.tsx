import { updateSettings } from "@/stores/settings-store";

import { createFakeAdapters } from "../support/fake-adapters";
import { renderApp } from "../support/render-app";

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("the theme %s gives native dialogs the color scheme %s", async (theme, expected) => {
  const adapters = createFakeAdapters();
  updateSettings({ theme });

  await renderApp("", { adapters, tokens: null });

  expect(adapters.setNativeColorScheme).toHaveBeenLastCalledWith(expected);
});

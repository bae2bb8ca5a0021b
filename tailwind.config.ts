import path from "node:path";

// @ts-expect-error NativeWind ships an empty declaration file for its preset.
import nativewindPreset from "nativewind/preset";
import type { Config } from "tailwindcss";

import { MAX_CONTENT_WIDTH, RADII, THEME_COLORS } from "./src/constants/theme";

export default {
  content: [path.join(__dirname, "{src,dev}/**/*.tsx")],
  presets: [nativewindPreset],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(THEME_COLORS.light).map((token) => [token, `var(--${token})`]),
      ),
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
} satisfies Config;

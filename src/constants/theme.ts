const LIGHT_COLORS = {
  surface: "#f5f6f8",
  "surface-raised": "#ffffff",
  "surface-inset": "#ececef",
  outline: "#e4e4e7",
  /** The border of an unchecked control, which needs a contrast of 3:1. */
  "outline-strong": "#8c8c96",
  content: "#18181b",
  "content-secondary": "#62626b",
  brand: "#dbee69",
  "on-brand": "#18181b",
  /** Progress bars, steppers and sliders. Lime has too little contrast on a light surface. */
  indicator: "#18181b",
  hero: "#111113",
  "hero-raised": "#2e2e33",
  "on-hero": "#fafafa",
  neutral: "#5b5b64",
  "neutral-tint": "#ececef",
  danger: "#be123c",
  "danger-tint": "#ffe9ec",
  warning: "#92400e",
  "warning-tint": "#fef3c7",
  info: "#1d4ed8",
  "info-tint": "#e3edff",
  success: "#047857",
  "success-tint": "#dcf7ea",
  violet: "#6d28d9",
  "violet-tint": "#efe9fe",
  lime: "#4d5c0a",
  "lime-tint": "#f1f8cd",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;
export type ColorScheme = "light" | "dark";

/** A text colour that has a matching `${tone}-tint` background. */
export type Tone = "neutral" | "danger" | "warning" | "info" | "success" | "violet" | "lime";

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    surface: "#09090b",
    "surface-raised": "#18181b",
    "surface-inset": "#27272a",
    outline: "#2e2e33",
    "outline-strong": "#71717a",
    content: "#fafafa",
    "content-secondary": "#a1a1aa",
    indicator: "#dbee69",
    hero: "#09090b",
    neutral: "#a1a1aa",
    "neutral-tint": "#27272a",
    danger: "#fda4af",
    "danger-tint": "#3b141d",
    warning: "#fcd34d",
    "warning-tint": "#38270b",
    info: "#93c5fd",
    "info-tint": "#14254a",
    success: "#6ee7b7",
    "success-tint": "#0c2f24",
    violet: "#c4b5fd",
    "violet-tint": "#2a1b4d",
    lime: "#dbee69",
    "lime-tint": "#2a300f",
  },
};

/** One family per weight: on a phone, `fontWeight` does not select a font file. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TEXT_STYLES = {
  display: { fontSize: 34, lineHeight: 42, letterSpacing: -0.8, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 26, lineHeight: 32, letterSpacing: -0.6, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 21, lineHeight: 27, letterSpacing: -0.4, fontFamily: FONT_FAMILIES.bold },
  section: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, fontFamily: FONT_FAMILIES.bold },
  strong: { fontSize: 15, lineHeight: 21, letterSpacing: -0.1, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  small: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.semibold },
  tiny: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2, fontFamily: FONT_FAMILIES.semibold },
};

/** With large system text, body text doubles. Headings and chips grow less, to leave it room. */
export const MAX_FONT_SCALES: Record<keyof typeof TEXT_STYLES, number> = {
  display: 1,
  title: 1.15,
  heading: 1.3,
  section: 1.5,
  strong: 2,
  body: 2,
  label: 2,
  caption: 2,
  small: 1.3,
  tiny: 1.5,
};

/** Headers, toolbars and toasts do not scroll, so their text grows less than the content's. */
export const MAX_FIXED_FONT_SCALE = 1.25;

export const RADII = { tile: 13, control: 16, card: 18, sheet: 32 };
export const GUTTER = 20;
export const MAX_CONTENT_WIDTH = 640;
export const TAB_BAR_HEIGHT = 66;

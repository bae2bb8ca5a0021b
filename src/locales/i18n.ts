// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "@/locales/en";
import { tr } from "@/locales/tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, tr: { translation: tr } },
  lng: "en",
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

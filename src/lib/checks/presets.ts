import type { TFunction } from "i18next";

import type { ChecklistItem } from "@/api/generated/api.schemas";
import type { checks } from "@/locales/en/checks";

type PresetItem = Pick<ChecklistItem, "kind"> &
  Partial<Pick<ChecklistItem, "unit" | "minimum" | "maximum">> & {
    key: keyof typeof checks.presetItems;
  };

const FRIDGE_TEMPERATURE: PresetItem = {
  key: "temperature",
  kind: "number",
  unit: "°C",
  minimum: 2,
  maximum: 8,
};

const PRESET_ITEMS = {
  crashCart: [
    { key: "seal", kind: "pass_fail" },
    { key: "defibrillator", kind: "pass_fail" },
    { key: "oxygen", kind: "pass_fail" },
    { key: "suction", kind: "pass_fail" },
    { key: "laryngoscope", kind: "pass_fail" },
    { key: "expiryDates", kind: "tick" },
  ],
  medicineFridge: [
    FRIDGE_TEMPERATURE,
    { key: "door", kind: "pass_fail" },
    { key: "onlyMedicines", kind: "tick" },
  ],
  startOfShift: [
    { key: "handover", kind: "tick" },
    { key: "controlledDrugs", kind: "tick" },
    { key: "callBells", kind: "pass_fail" },
    { key: "oxygen", kind: "pass_fail" },
    { key: "handHygiene", kind: "tick" },
  ],
} satisfies Record<string, PresetItem[]>;

export type PresetName = keyof typeof PRESET_ITEMS;
export const PRESET_NAMES = Object.keys(PRESET_ITEMS) as PresetName[];

export function buildPresetChecklist(
  name: PresetName,
  t: TFunction,
  createId: () => string,
): ChecklistItem[] {
  const items: PresetItem[] = PRESET_ITEMS[name];
  return items.map(({ key, kind, unit = "", minimum = null, maximum = null }) => ({
    id: createId(),
    kind,
    label: t(`checks.presetItems.${key}`),
    unit,
    minimum,
    maximum,
    assetId: null,
  }));
}

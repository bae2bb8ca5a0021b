import { FONT_FAMILIES } from "@/constants/theme";
import type { DateTimePickerProps } from "@/device/adapters";
import { type ReactElement, useState } from "react";

export function BrowserDateTimePicker({
  mode,
  value,
  colorScheme,
  onConfirm,
  renderSheet,
}: DateTimePickerProps): ReactElement {
  const [draft, setDraft] = useState(value);

  return renderSheet(
    <input
      type={mode}
      value={draft}
      onChange={(event) => setDraft(event.target.value)}
      className="rounded-control bg-surface-inset p-4 text-content"
      style={{ colorScheme, fontFamily: FONT_FAMILIES.medium, fontSize: 20 }}
    />,
    () => onConfirm(draft || value),
  );
}

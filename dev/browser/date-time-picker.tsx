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
      style={{ colorScheme, color: "CanvasText", background: "none", fontSize: 22, padding: 16 }}
    />,
    () => onConfirm(draft || value),
  );
}

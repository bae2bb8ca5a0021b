import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "react-native";

import { PhoneDateTimePicker } from "@/device/date-time-picker";

import { describePlatform } from "../support/platform";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 2, 5, 14, 30);
const PICK_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };
const CASES = [
  { mode: "date", value: "2027-01-11", expectedValue: "2027-03-05" },
  { mode: "time", value: "08:00", expectedValue: "14:30" },
] as const;

function renderPicker(mode: "date" | "time", value: string) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <PhoneDateTimePicker
      {...callbacks}
      mode={mode}
      value={value}
      language="tr"
      colorScheme="light"
      renderSheet={(picker, confirmDraft) => (
        <>
          {picker}
          <Button title="Done" onPress={confirmDraft} />
        </>
      )}
    />,
  );
  return callbacks;
}

describePlatform("ios", () => {
  test.each(CASES)("a picked $mode is confirmed by the sheet", ({ mode, value, expectedValue }) => {
    const { onConfirm } = renderPicker(mode, value);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", PICK_EVENT, PICKED_DATE);
    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  });
});

describePlatform("android", () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

  test.each(CASES)(
    "a picked $mode is confirmed by the dialog",
    ({ mode, value, expectedValue }) => {
      const { onConfirm } = renderPicker(mode, value);

      getDialogOptions().onValueChange?.(PICK_EVENT, PICKED_DATE);

      expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
    },
  );

  test("dismissing the dialog cancels", () => {
    const { onCancel } = renderPicker("time", "08:00");

    getDialogOptions().onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

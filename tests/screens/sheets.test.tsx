import BottomSheet from "@gorhom/bottom-sheet";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";
import { BackHandler } from "react-native";

import { Button } from "@/components/ui/button";
import { ListSheet, Sheet } from "@/components/ui/sheet";
import { useCloseAllSheets } from "@/components/ui/sheet-stack";
import { Text } from "@/components/ui/text";
import { DeviceContext } from "@/providers/device-provider";
import { SheetProvider } from "@/providers/sheet-provider";
import { ThemeProvider } from "@/providers/theme-provider";

import { createFakeAdapters } from "../support/fake-adapters";

const adapters = createFakeAdapters();
const onClose = jest.fn();
const onSave = jest.fn();

function Providers({ children }: PropsWithChildren) {
  return (
    <DeviceContext value={adapters}>
      <ThemeProvider>
        <SheetProvider>{children}</SheetProvider>
      </ThemeProvider>
    </DeviceContext>
  );
}

function ScreenWithSheets({ openSheetCount }: { openSheetCount: number }) {
  const closeAllSheets = useCloseAllSheets();
  return (
    <>
      <Text role="heading">Screen</Text>
      <Sheet title="First sheet" isOpen={openSheetCount >= 1} onClose={() => onClose("first")}>
        <Button label="Save" onPress={onSave} />
      </Sheet>
      <ListSheet
        title="Second sheet"
        isOpen={openSheetCount >= 2}
        onClose={() => onClose("second")}
      >
        <Button label="Close all" onPress={closeAllSheets} />
      </ListSheet>
    </>
  );
}

function renderSheets(openSheetCount: number) {
  render(<ScreenWithSheets openSheetCount={openSheetCount} />, { wrapper: Providers });
}

/** The library reports no end of closing if the sheet had not started to open. */
function closeSheetWithoutCallback() {
  jest.spyOn(BottomSheet.prototype, "forceClose").mockImplementationOnce(() => undefined);
  screen.rerender(<ScreenWithSheets openSheetCount={0} />);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [0, 1, "First sheet"],
  [1, 2, "Second sheet"],
  [2, 1, "First sheet"],
  [1, 0, "Screen"],
])("from %d to %d open sheets, a screen reader reaches only: %s", (before, after, expected) => {
  renderSheets(before);

  screen.rerender(<ScreenWithSheets openSheetCount={after} />);

  expect(screen.getByRole("heading")).toHaveTextContent(expected);
});

test("a sheet is unmounted even if its closing animation never ends", async () => {
  renderSheets(1);

  closeSheetWithoutCallback();

  await waitFor(() =>
    expect(screen.queryByText("Save", { includeHiddenElements: true })).toBeNull(),
  );
});

test("a closing sheet ignores a press", () => {
  renderSheets(1);
  closeSheetWithoutCallback();

  fireEvent.press(screen.getByText("Save", { includeHiddenElements: true }));

  expect(onSave).not.toHaveBeenCalled();
});

test("Android's back button closes only the top sheet", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  renderSheets(2);
  const [, topListener] = addEventListener.mock.lastCall!;

  act(() => void topListener({ type: "hardwareBackPress", timeStamp: 0 }));

  expect(onClose.mock.calls).toEqual([["second"]]);
});

test("closeAllSheets closes each open sheet", () => {
  renderSheets(2);

  fireEvent.press(screen.getByRole("button", { name: "Close all" }));

  expect(onClose.mock.calls).toEqual([["first"], ["second"]]);
});

import { render, screen } from "@testing-library/react-native";

import { ListSheet, Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { DeviceContext } from "@/providers/device-provider";
import { SheetProvider } from "@/providers/sheet-provider";
import { ThemeProvider } from "@/providers/theme-provider";

import { createFakeAdapters } from "../support/fake-adapters";

const adapters = createFakeAdapters();

function ScreenWithSheets({ openSheetCount }: { openSheetCount: number }) {
  return (
    <DeviceContext value={adapters}>
      <ThemeProvider>
        <SheetProvider>
          <Text role="heading">Screen</Text>
          <Sheet title="First sheet" isOpen={openSheetCount >= 1} onClose={jest.fn()}>
            <Text>Form</Text>
          </Sheet>
          <ListSheet title="Second sheet" isOpen={openSheetCount >= 2} onClose={jest.fn()}>
            <Text>Options</Text>
          </ListSheet>
        </SheetProvider>
      </ThemeProvider>
    </DeviceContext>
  );
}

test.each([
  [0, 1, "First sheet"],
  [1, 2, "Second sheet"],
  [2, 1, "First sheet"],
  [1, 0, "Screen"],
])("from %d to %d open sheets, a screen reader reaches only: %s", (before, after, expected) => {
  render(<ScreenWithSheets openSheetCount={before} />);

  screen.rerender(<ScreenWithSheets openSheetCount={after} />);

  expect(screen.getByRole("heading")).toHaveTextContent(expected);
});

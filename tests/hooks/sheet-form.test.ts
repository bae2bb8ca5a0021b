import { act, renderHook } from "@testing-library/react-native";

import { useSheetForm } from "@/hooks/use-sheet-form";

test("a sheet that opens again does not show abandoned text", () => {
  const { result, rerender } = renderHook(
    (isOpen: boolean) => useSheetForm(isOpen, { defaultValues: { note: "" } }),
    { initialProps: true },
  );
  act(() => result.current.setValue("note", "Too few staff that week"));
  rerender(false);

  rerender(true);

  expect(result.current.getValues("note")).toBe("");
});

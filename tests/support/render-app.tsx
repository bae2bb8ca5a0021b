import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking, ScrollView, View } from "react-native";

import type { SessionTokens } from "@/api/generated/api.schemas";
import { App } from "@/app";
import type { DeviceAdapters } from "@/device/adapters";
import { saveAccount } from "@/offline/account-storage";
import { useDismissalStore } from "@/stores/dismissal-store";
import { updateSettings } from "@/stores/settings-store";

import { createFakeAdapters } from "./fake-adapters";

interface RenderOptions {
  adapters?: DeviceAdapters;
  /** Null renders a build without an address. */
  apiUrl?: string | null;
  /** Null renders a fresh install. The default is the nurse of DIRECTORY_ROUTES. */
  tokens?: SessionTokens | null;
}

const NURSE_TOKENS = { staffId: "nurse", accessToken: "access", refreshToken: "refresh" };

/** Starts the whole app at the deep link `path`. */
export async function renderApp(
  path: string,
  {
    adapters = createFakeAdapters(),
    apiUrl = "https://koridor.test",
    tokens = NURSE_TOKENS,
  }: RenderOptions = {},
) {
  if (tokens) {
    await saveAccount(adapters.secureStore, { email: "nurse@example.org", tokens });
    await AsyncStorage.setItem("last-active-at", String(Date.now()));
    updateSettings({ deviceType: "personal" });
    useDismissalStore.setState({ privacyNotice: [tokens.staffId] });
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`koridor://${path}`);
  render(<App apiUrl={apiUrl ?? undefined} adapters={adapters} />);
  await screen.findAllByRole("heading");
}

/** A virtualised list renders its rows only after it has been measured. */
export function layOutLists() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  for (const scrollView of screen.UNSAFE_queryAllByType(ScrollView)) {
    fireEvent(scrollView, "layout", { nativeEvent: { layout } });
  }
}

/** Finds a text in a virtualised list, whose rows take no press until each has been measured. */
export async function findInList(text: string) {
  await waitFor(() => {
    layOutLists();
    screen.getByText(text);
  });
  const layout = { x: 0, y: 0, width: 390, height: 70 };
  for (const scrollView of screen.UNSAFE_queryAllByType(ScrollView)) {
    for (const view of scrollView.findAllByType(View).filter(({ props }) => props.onLayout)) {
      fireEvent(view, "layout", { nativeEvent: { layout } });
    }
  }
  return screen.findByText(text);
}

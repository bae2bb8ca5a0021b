import type { ComponentType, ReactElement } from "react";
import type { TextInputProps } from "react-native";

import type { Language } from "@/api/generated/api.schemas";
import type { ColorScheme } from "@/constants/theme";

export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The app's private files, in flat directories. */
export interface FileStorage {
  listFiles: (directory: string) => Promise<string[]>;
  readFile: (directory: string, name: string) => Promise<Uint8Array | null>;
  writeFile: (directory: string, name: string, bytes: Uint8Array) => Promise<void>;
  deleteFile: (directory: string, name: string) => Promise<void>;
  deleteDirectory: (directory: string) => Promise<void>;
}

/** The phone's biometrics or passcode. */
export interface DeviceUnlock {
  isAvailable: () => Promise<boolean>;
  authenticateUser: (prompt: string) => Promise<boolean>;
}

/** A picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  /** "yyyy-MM-dd" or "HH:mm", by `mode`. */
  value: string;
  language: Language;
  colorScheme: ColorScheme;
  onConfirm: (value: string) => void;
  onCancel: () => void;
  /** Wraps a picker that has no dialog of its own in a sheet with a confirm button. */
  renderSheet: (picker: ReactElement, confirmDraft: () => void) => ReactElement;
}

/** The device features that an entry point passes to the root component. */
export interface DeviceAdapters {
  secureStore: SecureStore;
  fileStorage: FileStorage;
  deviceUnlock: DeviceUnlock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}

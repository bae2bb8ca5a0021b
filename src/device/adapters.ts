import type { ComponentType, ReactElement } from "react";
import type { TextInputProps } from "react-native";

import type { Language, NotificationCategory, Push } from "@/api/generated/api.schemas";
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

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The plaintext copies that pickers, uploads and other apps need. */
export interface TemporaryFiles {
  readFile: (uri: string) => Promise<Uint8Array>;
  deleteFile: (uri: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
  /** Calls `send` with `content` as a FormData value, which is valid until `send` settles. */
  sendAsFormPart: <T>(content: FileContent, send: (part: Blob) => Promise<T>) => Promise<T>;
}

export type FileSource = "camera" | "library" | "documents";

export interface PickOptions {
  maxCount: number;
  /** Applies to the source `documents`. */
  mimeTypes?: string[];
  /** Offers the system's square crop. It requires a `maxCount` of 1. */
  isSquare?: boolean;
}

/** `uri` is a temporary file, which the caller deletes. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  isImage: boolean;
  sizeBytes?: number;
}

export interface FilePicker {
  /** Resolves with an empty list if the user cancels. */
  pickFiles: (
    source: FileSource,
    options: PickOptions,
  ) => Promise<PickedFile[] | "permission_denied">;
  /** The photos that were picked after Android killed the app behind its picker. */
  getPendingFiles: () => Promise<PickedFile[]>;
}

export interface FileSharing {
  openFile: (content: FileContent) => Promise<void>;
  shareFile: (content: FileContent) => Promise<void>;
}

/** `undetermined` means that the system would still show its permission dialog. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

/** A shift reminder. The system shows it at `fireAt`, in epoch ms, even if the app is closed. */
export interface Reminder extends Pick<Push, "title" | "body" | "path"> {
  id: string;
  fireAt: number;
}

/** What a system notification opens, and for whom. */
export interface NotificationTarget extends Pick<Push, "path"> {
  staffId: string;
  /** Its inbox entry, if it has one. */
  notificationId?: string | null;
}

export interface PushGateway {
  /** Makes the server deliver the signed-in user's pushes to the device that `token` names. */
  register: (token: string) => Promise<void>;
  /** Shows `push` as a system notification. */
  send: (staffId: string, push: Push) => Promise<void>;
  replaceReminders: (staffId: string, reminders: Reminder[]) => Promise<void>;
  /** Schedules the notice of an unsent fault report. Null cancels it, also after it is shown. */
  replaceUnsentNotice: (staffId: string, notice: Omit<Reminder, "id"> | null) => Promise<void>;
  dismissNotifications: (isMatch: (target: NotificationTarget) => boolean) => Promise<void>;
  /** Also reports the last tap that no listener has received, such as one that started the app. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => () => void;
  /** Creates or renames the Android channels. */
  defineChannels: (names: Record<NotificationCategory, string>) => Promise<void>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<void>;
}

/** The phone's biometrics or passcode. */
export interface DeviceUnlock {
  isAvailable: () => Promise<boolean>;
  authenticateUser: (prompt: string) => Promise<boolean>;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
}

/** Reads QR codes and barcodes. */
export interface CodeScanner {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Fills its parent. The camera runs while it is mounted. */
  CameraView: ComponentType<ScannerViewProps>;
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
  temporaryFiles: TemporaryFiles;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  pushGateway: PushGateway;
  codeScanner: CodeScanner;
  deviceUnlock: DeviceUnlock;
  /** Lets the system call `runTask` while the app is closed. Call it as the entry module loads. */
  registerBackgroundTask: (runTask: () => Promise<void>) => void;
  /** Hides the app's content in the app switcher until the returned function is called. */
  hideInAppSwitcher: () => () => void;
  /** Themes the native dialogs and pickers. "unspecified" follows the phone's setting. */
  setNativeColorScheme: (colorScheme: ColorScheme | "unspecified") => void;
  /** Opens the app's page in the system settings, where a denied permission is granted. */
  openSystemSettings: () => Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}

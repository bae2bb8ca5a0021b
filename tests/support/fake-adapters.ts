import { TextInput } from "react-native";

import type { DeviceAdapters } from "@/device/adapters";

/** In-memory adapters. `files` maps "directory/name" to what the disk holds. */
export function createFakeAdapters() {
  const secrets = new Map<string, string>();
  const files = new Map<string, Uint8Array>();
  const temporaryFilesByUri = new Map<string, Uint8Array>();
  const listPaths = (directory: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  const adapters: DeviceAdapters = {
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    fileStorage: {
      listFiles: async (directory) =>
        listPaths(directory).map((path) => path.slice(directory.length + 1)),
      readFile: async (directory, name) => files.get(`${directory}/${name}`) ?? null,
      writeFile: async (directory, name, bytes) => void files.set(`${directory}/${name}`, bytes),
      deleteFile: async (directory, name) => void files.delete(`${directory}/${name}`),
      deleteDirectory: async (directory) =>
        listPaths(directory).forEach((path) => files.delete(path)),
    },
    temporaryFiles: {
      readFile: async (uri) => temporaryFilesByUri.get(uri)!,
      deleteFile: async (uri) => void temporaryFilesByUri.delete(uri),
      deleteAllFiles: async () => temporaryFilesByUri.clear(),
      sendAsFormPart: ({ bytes }, send) => send(new Blob([new Uint8Array(bytes)])),
    },
    filePicker: { pickFiles: jest.fn(), getPendingFiles: jest.fn(async () => []) },
    fileSharing: { openFile: jest.fn(), shareFile: jest.fn() },
    pushGateway: {
      register: jest.fn(async () => undefined),
      send: jest.fn(async () => undefined),
      replaceReminders: jest.fn(async () => undefined),
      replaceUnsentNotice: jest.fn(async () => undefined),
      dismissNotifications: jest.fn(async () => undefined),
      subscribeToTaps: () => () => undefined,
      defineChannels: async () => undefined,
      getPermission: async () => "granted",
      requestPermission: async () => undefined,
    },
    registerBackgroundTask: jest.fn(),
    hideInAppSwitcher: () => () => undefined,
    setNativeColorScheme: jest.fn(),
    openSystemSettings: jest.fn(),
    codeScanner: {
      hasPermission: async () => false,
      requestPermission: async () => false,
      CameraView: () => null,
    },
    deviceUnlock: { isAvailable: async () => true, authenticateUser: async () => true },
    DateTimePicker: () => null,
    SheetTextInput: TextInput,
  };
  return { ...adapters, files, temporaryFilesByUri };
}

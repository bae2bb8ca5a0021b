import AsyncStorage from "@react-native-async-storage/async-storage";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import { AppError } from "@/api/errors";
import type { DeviceAdapters } from "@/device/adapters";

type StorageAdapters = Pick<DeviceAdapters, "secureStore" | "fileStorage">;

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function decodeJson<T>(bytes: Uint8Array): T {
  return JSON.parse(new TextDecoder().decode(bytes));
}

function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

function throwStorageError(cause: unknown): never {
  throw new AppError(0, { code: "storage_full", message: `device write failed: ${cause}` });
}

/** One user's data on the phone, under AES-GCM: files, and small JSON values in AsyncStorage. */
export class EncryptedStorage {
  private isErased = false;

  private constructor(
    private readonly namespace: string,
    private readonly key: AESEncryptionKey,
    private readonly adapters: StorageAdapters,
  ) {}

  static async open(staffId: string, adapters: StorageAdapters): Promise<EncryptedStorage> {
    const namespace = `user-${staffId}`;
    let encodedKey = await adapters.secureStore.getItem(namespace);
    if (encodedKey === null) {
      encodedKey = await (await AESEncryptionKey.generate()).encoded("hex");
      await adapters.secureStore.setItem(namespace, encodedKey);
    }
    return new EncryptedStorage(
      namespace,
      await AESEncryptionKey.import(encodedKey, "hex"),
      adapters,
    );
  }

  async listFiles(prefix: string): Promise<string[]> {
    const names = await this.adapters.fileStorage.listFiles(this.namespace);
    return names.filter((name) => name.startsWith(prefix));
  }

  /** Returns null if the file is absent. A damaged file is deleted and counts as absent. */
  async readFile(name: string): Promise<Uint8Array | null> {
    const ciphertext = await this.adapters.fileStorage.readFile(this.namespace, name);
    try {
      return ciphertext && (await this.decryptBytes(ciphertext));
    } catch {
      await this.deleteFile(name);
      return null;
    }
  }

  async writeFile(name: string, bytes: Uint8Array): Promise<void> {
    const ciphertext = await (await aesEncryptAsync(bytes, this.key)).combined();
    if (this.isErased) return;
    await this.adapters.fileStorage
      .writeFile(this.namespace, name, ciphertext)
      .catch(throwStorageError);
  }

  deleteFile(name: string): Promise<void> {
    return this.adapters.fileStorage.deleteFile(this.namespace, name);
  }

  /** Returns every undamaged value whose key starts with `prefix`. */
  async readValues<T>(prefix: string): Promise<T[]> {
    const pairs = await AsyncStorage.multiGet(await this.listStorageKeys(prefix));
    const results = await Promise.allSettled(
      pairs.map(async ([, text]) => this.decryptBytes(decodeBase64(text ?? ""))),
    );
    return results.flatMap((result) =>
      result.status === "fulfilled" ? [decodeJson<T>(result.value)] : [],
    );
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    const text = await (await aesEncryptAsync(encodeJson(value), this.key)).combined("base64");
    if (this.isErased) return;
    await AsyncStorage.setItem(`${this.namespace}/${key}`, text).catch(throwStorageError);
  }

  async deleteValues(keys: string[]): Promise<void> {
    if (keys.length > 0)
      await AsyncStorage.multiRemove(keys.map((key) => `${this.namespace}/${key}`));
  }

  /** The key goes first, so that an interruption leaves nothing readable. */
  async eraseAll(): Promise<void> {
    this.isErased = true;
    await this.adapters.secureStore.removeItem(this.namespace);
    await this.adapters.fileStorage.deleteDirectory(this.namespace);
    await Promise.all((await this.listStorageKeys("")).map((key) => AsyncStorage.removeItem(key)));
  }

  private async listStorageKeys(prefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(`${this.namespace}/${prefix}`),
    );
  }

  private async decryptBytes(ciphertext: Uint8Array): Promise<Uint8Array> {
    // On Android, fromCombined accepts bytes but not base64.
    const sealedData = AESSealedData.fromCombined(ciphertext);
    const plaintext = await aesDecryptAsync(sealedData, this.key);
    // Before Android 10, the result ends with one extra zero for each byte of the tag.
    return plaintext.slice(0, ciphertext.length - sealedData.ivSize - sealedData.tagSize);
  }
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import { AppError } from "@/api/errors";
import {
  eraseStoredUser,
  getUserNamespace,
  listStorageKeys,
  registerStoredUser,
  type StorageAdapters,
} from "@/offline/stored-users";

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
  private readonly namespace: string;

  private constructor(
    private readonly staffId: string,
    private readonly key: AESEncryptionKey,
    private readonly adapters: StorageAdapters,
  ) {
    this.namespace = getUserNamespace(staffId);
  }

  static async open(staffId: string, adapters: StorageAdapters): Promise<EncryptedStorage> {
    await registerStoredUser(staffId);
    const namespace = getUserNamespace(staffId);
    let encodedKey = await adapters.secureStore.getItem(namespace);
    if (encodedKey === null) {
      encodedKey = await (await AESEncryptionKey.generate()).encoded("hex");
      await adapters.secureStore.setItem(namespace, encodedKey);
    }
    return new EncryptedStorage(
      staffId,
      await AESEncryptionKey.import(encodedKey, "hex"),
      adapters,
    );
  }

  async listFiles(prefix: string): Promise<string[]> {
    const names = await this.adapters.fileStorage.listFiles(this.namespace);
    return names.filter((name) => name.startsWith(prefix));
  }

  /** Returns null if the file is absent. A file that fails to decrypt is kept. */
  async readFile(name: string): Promise<Uint8Array | null> {
    try {
      const ciphertext = await this.adapters.fileStorage.readFile(this.namespace, name);
      return ciphertext && (await this.decryptBytes(ciphertext));
    } catch (cause) {
      throw new AppError(0, {
        code: "local_file_unreadable",
        message: `reading ${name}: ${cause}`,
      });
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

  /** Returns the values whose key starts with `prefix`, and the keys of the unreadable ones. */
  async readValues<T>(prefix: string): Promise<{ values: T[]; unreadableKeys: string[] }> {
    const pairs = await AsyncStorage.multiGet(await listStorageKeys(`${this.namespace}/${prefix}`));
    const values: T[] = [];
    const unreadableKeys: string[] = [];
    await Promise.all(
      pairs.map(async ([storageKey, text]) => {
        try {
          values.push(decodeJson<T>(await this.decryptBytes(decodeBase64(text ?? ""))));
        } catch {
          unreadableKeys.push(storageKey.slice(`${this.namespace}/`.length));
        }
      }),
    );
    return { values, unreadableKeys };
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

  eraseAll(): Promise<void> {
    this.isErased = true;
    return eraseStoredUser(this.staffId, this.adapters);
  }

  private async decryptBytes(ciphertext: Uint8Array): Promise<Uint8Array> {
    // On Android, fromCombined accepts bytes but not base64.
    const sealedData = AESSealedData.fromCombined(ciphertext);
    const decrypt = (): Promise<Uint8Array> => aesDecryptAsync(sealedData, this.key);
    // expo-crypto reports a lack of memory like a wrong tag, so one failure proves nothing.
    const plaintext = await decrypt().catch(decrypt);
    // Before Android 10, the result ends with one extra zero for each byte of the tag.
    return plaintext.slice(0, ciphertext.length - sealedData.ivSize - sealedData.tagSize);
  }
}

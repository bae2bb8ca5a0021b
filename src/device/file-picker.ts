import { getDocumentAsync } from "expo-document-picker";
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { FilePicker, PickedFile, PickOptions } from "@/device/adapters";
import { DEFAULT_MIME_TYPE, isPhotoMimeType, JPEG_MIME_TYPE } from "@/lib/files/mime-types";

function buildImageOptions({ isSquare = false }: PickOptions): ImagePickerOptions {
  return { mediaTypes: ["images"], allowsEditing: isSquare, aspect: [1, 1] };
}

function listPickedImages({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName || "photo.jpg",
    mimeType: mimeType || JPEG_MIME_TYPE,
    isImage: true,
  }));
}

async function takePhoto(options: PickOptions): Promise<PickedFile[] | "permission_denied"> {
  if (!(await requestCameraPermissionsAsync()).granted) return "permission_denied";
  try {
    return listPickedImages(await launchCameraAsync(buildImageOptions(options)));
  } catch (error) {
    // Before Android 10, launching the camera also asks for the storage permission.
    if ((error as { code?: string }).code !== "ERR_USER_REJECTED_PERMISSIONS") throw error;
    return "permission_denied";
  }
}

/** The system's photo picker runs outside the app, so it needs no permission. */
async function pickPhotos(options: PickOptions): Promise<PickedFile[]> {
  return listPickedImages(
    await launchImageLibraryAsync({
      ...buildImageOptions(options),
      allowsMultipleSelection: options.maxCount > 1,
      selectionLimit: options.maxCount,
      orderedSelection: true,
    }),
  );
}

async function pickDocuments({ maxCount, mimeTypes }: PickOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple: maxCount > 1,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType || DEFAULT_MIME_TYPE,
    isImage: isPhotoMimeType(mimeType),
    sizeBytes: size,
  }));
}

const PICKERS_BY_SOURCE = { camera: takePhoto, library: pickPhotos, documents: pickDocuments };

export const phoneFilePicker: FilePicker = {
  pickFiles: (source, options) => PICKERS_BY_SOURCE[source](options),
  async getPendingFiles() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? listPickedImages(result) : [];
  },
};

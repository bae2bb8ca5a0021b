import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/**
 * Writes the image at `uri` to a temporary file whose long edge is at most 1600 px. Decoding applies
 * the EXIF orientation, and encoding writes only pixels, so the result has no location.
 */
export async function convertImage(uri: string, format: "jpeg" | "png"): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The size is read from the decoded image, since a picker may report it before rotation.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_EDGE_PX) {
      const fullSizeImage = image;
      context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
      image = await context.renderAsync();
      fullSizeImage.release();
    }
    return await image.saveAsync({
      format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } finally {
    image?.release();
    context.release();
  }
}

"""Decodes and re-encodes raster images. CPU-bound: call it in a thread."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from koridor.core.errors import InvalidInputError
from koridor.files.errors import FileErrorCode

MIME_TYPES_BY_FORMAT = {"JPEG": "image/jpeg", "PNG": "image/png", "WEBP": "image/webp"}
THUMBNAIL_MIME_TYPE = "image/jpeg"
MAX_DECODED_PIXEL_COUNT = 25_000_000
MAX_IMAGE_SIZE = (1600, 1600)
MAX_THUMBNAIL_SIZE = (640, 640)
IMAGE_QUALITY = 85
THUMBNAIL_QUALITY = 70


@dataclass(frozen=True)
class NormalizedImage:
    content: bytes
    thumbnail: bytes
    mime_type: str
    width: int
    height: int


def normalize_image(content: bytes) -> NormalizedImage | None:
    """Return an upright copy without metadata, or None if `content` is not JPEG, PNG or WebP."""
    try:
        image, image_format = decode_image(content)
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            FileErrorCode.IMAGE_TOO_LARGE,
            f"image exceeds {MAX_DECODED_PIXEL_COUNT} pixels",
            maxPixels=MAX_DECODED_PIXEL_COUNT,
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            FileErrorCode.IMAGE_UNREADABLE, f"image cannot be decoded: {type(error).__name__}"
        ) from error
    return NormalizedImage(
        content=encode_image(image, image_format, quality=IMAGE_QUALITY),
        thumbnail=create_thumbnail(image),
        mime_type=MIME_TYPES_BY_FORMAT[image_format],
        width=image.width,
        height=image.height,
    )


def decode_image(content: bytes) -> tuple[Image.Image, str]:
    with Image.open(BytesIO(content), formats=list(MIME_TYPES_BY_FORMAT)) as source:
        # A JPEG decodes at a reduced scale, so a 50-megapixel photo stays within the limit.
        source.draft(None, MAX_IMAGE_SIZE)
        if source.width * source.height > MAX_DECODED_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image = source.convert("RGBA" if source.has_transparency_data else "RGB")
        # Pillow reports a JPEG with embedded previews as MPO.
        image_format = source.format if source.format in MIME_TYPES_BY_FORMAT else "JPEG"
        color_profile = source.info.get("icc_profile") if source.mode == image.mode else None
    image.thumbnail(MAX_IMAGE_SIZE)
    ImageOps.exif_transpose(image, in_place=True)
    # Encoders copy entries of `info`, which holds EXIF, XMP and comments, into their output.
    image.info = {"icc_profile": color_profile}
    return image, image_format


def create_thumbnail(image: Image.Image) -> bytes:
    foreground = image.convert("RGBA")
    foreground.thumbnail(MAX_THUMBNAIL_SIZE)
    thumbnail = Image.new("RGB", foreground.size, "white")
    thumbnail.paste(foreground, mask=foreground)
    thumbnail.info = image.info
    return encode_image(thumbnail, "JPEG", quality=THUMBNAIL_QUALITY)


def encode_image(image: Image.Image, image_format: str, *, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=quality, icc_profile=image.info["icc_profile"])
    return output.getvalue()

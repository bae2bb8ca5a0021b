"""Decodes and re-encodes raster images. CPU-bound: run it on the images executor."""

import re
import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image

from koridor.core.errors import InvalidInputError
from koridor.files.errors import FileErrorCode

MIME_TYPES_BY_FORMAT = {"JPEG": "image/jpeg", "PNG": "image/png", "WEBP": "image/webp"}
SIGNATURE_PATTERN = re.compile(rb"\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP", re.DOTALL)
THUMBNAIL_MIME_TYPE = "image/jpeg"
MAX_DECODED_PIXEL_COUNT = 25_000_000
# A baseline JPEG decodes at a reduced scale, so a 64-megapixel camera's original is accepted.
MAX_CAMERA_PIXEL_COUNT = 65_000_000
JPEG_SCAN_MARKER = b"\xff\xda"
# An encoder writes about ten scans. The video of a motion photo holds the marker by chance.
MAX_JPEG_SCAN_COUNT = 500
MAX_IMAGE_EDGE = 1600
MAX_THUMBNAIL_EDGE = 640
IMAGE_QUALITY = 85
THUMBNAIL_QUALITY = 70

# ImageOps.exif_transpose also rewrites the EXIF block, and fails on any malformed tag in it.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class NormalizedImage:
    content: bytes
    thumbnail: bytes
    mime_type: str
    width: int
    height: int


def is_image(content: bytes) -> bool:
    """Return True if `content` starts as a JPEG, PNG or WebP file does."""
    return SIGNATURE_PATTERN.match(content) is not None


def normalize_image(content: bytes) -> NormalizedImage:
    """Return an upright copy without metadata."""
    try:
        image, image_format = decode_image(content)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            FileErrorCode.IMAGE_TOO_LARGE,
            f"image exceeds {MAX_DECODED_PIXEL_COUNT} pixels",
            maxPixels=MAX_DECODED_PIXEL_COUNT,
        ) from error
    except (LookupError, OSError, SyntaxError, ValueError, struct.error) as error:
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
        require_bounded_decoding(source, content)
        source.draft(None, (MAX_IMAGE_EDGE, MAX_IMAGE_EDGE))
        if source.width * source.height > MAX_DECODED_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image = limit_long_edge(convert_to_rgb(source), MAX_IMAGE_EDGE)
        # Pillow reports a JPEG with embedded previews as MPO.
        image_format = source.format if source.format in MIME_TYPES_BY_FORMAT else "JPEG"
        color_profile = source.info.get("icc_profile") if source.mode == image.mode else None
        orientation = source.getexif().get(ExifTags.Base.Orientation)
    image = flatten_on_white(image)
    if orientation in TRANSPOSITIONS_BY_ORIENTATION:
        image = image.transpose(TRANSPOSITIONS_BY_ORIENTATION[orientation])
    # Encoders copy entries of `info`, which holds EXIF, XMP and comments, into their output.
    image.info = {"icc_profile": color_profile}
    return image, image_format


def require_bounded_decoding(source: Image.Image, content: bytes) -> None:
    """Check the size in the header. `draft` reduces a JPEG's output, but not the coefficients
    that the decoder keeps at full size, and visits once for each scan."""
    is_jpeg = source.format in ("JPEG", "MPO")
    is_camera_jpeg = is_jpeg and source.mode != "CMYK" and not source.info.get("progressive")
    max_pixel_count = MAX_CAMERA_PIXEL_COUNT if is_camera_jpeg else MAX_DECODED_PIXEL_COUNT
    if source.width * source.height > max_pixel_count:
        raise Image.DecompressionBombError
    if is_jpeg and content.count(JPEG_SCAN_MARKER) > MAX_JPEG_SCAN_COUNT:
        raise ValueError(f"JPEG has more than {MAX_JPEG_SCAN_COUNT} scans")


def convert_to_rgb(image: Image.Image) -> Image.Image:
    # Image.convert clips 16-bit grayscale values instead of scaling them.
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("RGB")
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def flatten_on_white(image: Image.Image) -> Image.Image:
    """Dark text on a transparent background would be invisible in a dark viewer."""
    if image.mode != "RGBA":
        return image
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(image, mask=image)
    return flattened_image


def limit_long_edge(image: Image.Image, max_edge: int) -> Image.Image:
    scale = min(1, max_edge / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return image.resize((width, height))


def create_thumbnail(image: Image.Image) -> bytes:
    thumbnail = limit_long_edge(image, MAX_THUMBNAIL_EDGE)
    thumbnail.info = image.info
    return encode_image(thumbnail, "JPEG", quality=THUMBNAIL_QUALITY)


def encode_image(image: Image.Image, image_format: str, *, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=quality, icc_profile=image.info["icc_profile"])
    return output.getvalue()

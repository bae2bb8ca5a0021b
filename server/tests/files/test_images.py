from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.files import build_image, post_file, upload_image


async def download_image(user, file_id, **params):
    response = await user.get(f"/files/{file_id}", params=params)
    return Image.open(BytesIO(response.raise_for_status().content))


@pytest.mark.parametrize(
    ("image_format", "mode", "expected_mime_type"),
    [
        ("JPEG", "RGB", "image/jpeg"),
        ("JPEG", "CMYK", "image/jpeg"),
        ("PNG", "RGBA", "image/png"),
        ("PNG", "P", "image/png"),
        ("WEBP", "RGB", "image/webp"),
    ],
)
async def test_image_is_detected_by_its_content(nurse, image_format, mode, expected_mime_type):
    content = build_image(size=(80, 60), image_format=image_format, mode=mode)

    file = (await post_file(nurse, content, mime_type="application/octet-stream")).json()

    assert (file["mimeType"], file["width"], file["height"]) == (expected_mime_type, 80, 60)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("variant", ["original", "thumbnail"])
async def test_image_loses_its_exif_location(nurse, image_format, variant):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 1.0, 0.0)}
    file_id = await upload_image(nurse, image_format=image_format, exif=exif)

    image = await download_image(nurse, file_id, variant=variant)

    assert dict(image.getexif()) == {}


@pytest.mark.parametrize("segment", ["xmp", "comment"])
async def test_jpeg_loses_its_text_metadata(nurse, segment):
    file_id = await upload_image(nurse, **{segment: b"GPSLatitude=41"})

    assert b"GPSLatitude" not in (await nurse.get(f"/files/{file_id}")).content


async def test_rotated_photo_is_stored_upright(nurse):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    file_id = await upload_image(nurse, size=(80, 60), exif=exif)

    assert (await download_image(nurse, file_id)).size == (60, 80)


@pytest.mark.parametrize(
    ("variant", "expected_size"), [("original", (1600, 800)), ("thumbnail", (640, 320))]
)
async def test_large_photo_is_scaled_down(nurse, variant, expected_size):
    file_id = await upload_image(nurse, size=(2000, 1000))

    assert (await download_image(nurse, file_id, variant=variant)).size == expected_size


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
async def test_transparent_image_is_flattened_on_white(nurse, variant):
    file_id = await upload_image(nurse, image_format="PNG", mode="RGBA")

    image = await download_image(nurse, file_id, variant=variant)

    assert image.getpixel((0, 0)) == (255, 255, 255)


async def test_thin_image_keeps_one_pixel(nurse):
    file_id = await upload_image(nurse, size=(20000, 1), image_format="PNG")

    assert (await download_image(nurse, file_id)).size == (1600, 1)


async def test_16_bit_image_keeps_its_brightness(nurse):
    file_id = await upload_image(nurse, image_format="PNG", mode="I;16", color=32768)

    assert (await download_image(nurse, file_id)).getpixel((0, 0)) == (128, 128, 128)


async def test_photo_with_a_malformed_exif_tag_is_accepted(nurse):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    # Turns the Make tag into XResolution, whose value must be a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    file_id = await upload_image(nurse, size=(80, 60), exif=malformed_exif)

    assert (await download_image(nurse, file_id)).size == (60, 80)


@pytest.mark.parametrize("byte_count", [10, 2000])
async def test_truncated_image_is_rejected(nurse, byte_count):
    response = await post_file(nurse, build_image(size=(800, 600))[:byte_count])

    assert (response.status_code, response.json()["code"]) == (422, "image_unreadable")


async def test_image_above_the_pixel_limit_is_rejected(nurse):
    response = await post_file(nurse, build_image(size=(5001, 5000), image_format="PNG", mode="1"))

    assert (response.status_code, response.json()["code"]) == (422, "image_too_large")

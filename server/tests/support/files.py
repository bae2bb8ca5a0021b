from io import BytesIO
from uuid import uuid4

from PIL import Image

PDF_CONTENT = b"%PDF-1.4 night shift roster"


def build_image(*, size=(80, 60), image_format="JPEG", mode="RGB", color=0, **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


async def post_file(
    user, content=PDF_CONTENT, *, name="roster.pdf", mime_type="application/pdf", file_id=None
):
    return await user.post(
        "/files",
        data={"id": str(file_id or uuid4()), "name": name},
        files={"file": ("upload", content, mime_type)},
    )


async def upload_file(user, content=PDF_CONTENT, **options):
    """Upload a document and return its id."""
    return (await post_file(user, content, **options)).raise_for_status().json()["id"]


async def upload_image(user, **options):
    """Upload an image and return its id. `options` are those of `build_image`."""
    return await upload_file(user, build_image(**options), name="photo.jpg", mime_type="image/jpeg")


def list_stored_paths(context, file_id):
    return sorted(context.settings.upload_directory.glob(f"{file_id}*"))

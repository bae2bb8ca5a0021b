from uuid import uuid4

import pytest

from tests.support.files import list_stored_paths, upload_file, upload_image


async def test_download_keeps_a_turkish_name(nurse):
    file_id = await upload_file(nurse, name="Nöbet listesi (Şubat).pdf")

    response = await nurse.get(f"/files/{file_id}")

    assert response.headers["Content-Disposition"] == (
        "attachment; filename*=UTF-8''N%C3%B6bet%20listesi%20%28%C5%9Eubat%29.pdf"
    )


@pytest.mark.parametrize(
    ("content", "mime_type"),
    [
        (b"<html><p>Roster</p></html>", "text/html"),
        (b'<svg xmlns="http://www.w3.org/2000/svg"/>', "image/svg+xml"),
        (b"<html><p>Roster</p></html>", "image/png"),
    ],
)
async def test_markup_is_never_served_inline(nurse, content, mime_type):
    file_id = await upload_file(nurse, content, mime_type=mime_type)

    response = await nurse.get(f"/files/{file_id}")

    assert response.headers["Content-Disposition"].startswith("attachment;")
    assert response.headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("mime_type", ["image/png", "not a type"])
async def test_false_mime_type_is_replaced(nurse, mime_type):
    file_id = await upload_file(nurse, b"plain text", mime_type=mime_type)

    response = await nurse.get(f"/files/{file_id}")

    assert response.headers["Content-Type"] == "application/octet-stream"


async def test_raster_image_is_served_inline(nurse):
    response = await nurse.get(f"/files/{await upload_image(nurse)}")

    assert response.headers["Content-Disposition"] == "inline; filename*=UTF-8''photo.jpg"


async def test_document_has_no_thumbnail(nurse):
    response = await nurse.get(f"/files/{await upload_file(nurse)}?variant=thumbnail")

    assert response.status_code == 404


async def test_unknown_file_is_not_found(nurse):
    assert (await nurse.get(f"/files/{uuid4()}")).status_code == 404


async def test_download_requires_a_token(nurse, anonymous_client):
    assert (await anonymous_client.get(f"/files/{await upload_file(nurse)}")).status_code == 401


async def test_unattached_upload_is_hidden_from_an_admin(nurse, admin):
    assert (await admin.get(f"/files/{await upload_file(nurse)}")).status_code == 403


async def test_missing_content_answers_503(context, nurse):
    file_id = await upload_file(nurse)
    list_stored_paths(context, file_id)[0].unlink()

    response = await nurse.get(f"/files/{file_id}")

    assert (response.status_code, response.json()["code"]) == (503, "file_store_unavailable")

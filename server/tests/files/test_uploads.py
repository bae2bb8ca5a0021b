import asyncio
import unicodedata
from uuid import uuid4

import pytest
from httpx import Request

from koridor.core.file_store import DiskFileStore
from tests.support.files import PDF_CONTENT, list_stored_paths, post_file, upload_file

TWENTY_MEGABYTES = 20_971_520


async def stream_file(user, *, on_chunk, content=PDF_CONTENT):
    """Upload without Content-Length, calling `on_chunk` each time the server reads 1 MB."""
    fields = {"id": str(uuid4()), "name": "roster.pdf"}
    request = Request("POST", "/files", data=fields, files={"file": ("upload", content)})
    body = request.read()

    async def generate_chunks():
        for offset in range(0, len(body), 2**20):
            on_chunk()
            yield body[offset : offset + 2**20]

    headers = {"Content-Type": request.headers["Content-Type"]}
    return await user.post("/files", content=generate_chunks(), headers=headers)


@pytest.fixture
def unwritable_store(tmp_path):
    (tmp_path / "regular-file").touch()
    return DiskFileStore(tmp_path / "regular-file" / "uploads")


async def test_upload_describes_the_document(nurse):
    file_id = str(uuid4())

    response = await post_file(nurse, b"12345", name="Nöbet listesi (Şubat).pdf", file_id=file_id)

    assert response.json() == {
        "id": file_id,
        "name": "Nöbet listesi (Şubat).pdf",
        "mimeType": "application/pdf",
        "sizeBytes": 5,
        "width": None,
        "height": None,
    }


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        (unicodedata.normalize("NFD", "Şubat.pdf"), "Şubat.pdf"),
        ("../notes/a.pdf", ".._notes_a.pdf"),
        ("..", "_"),
        ("a\r\nb.pdf", "a__b.pdf"),
        ("a\u202efdp.exe", "a_fdp.exe"),
    ],
)
async def test_name_is_sanitized(nurse, name, expected_name):
    assert (await post_file(nurse, name=name)).json()["name"] == expected_name


async def test_twenty_megabytes_are_accepted(nurse):
    response = await post_file(nurse, bytes(TWENTY_MEGABYTES))

    assert response.json()["sizeBytes"] == TWENTY_MEGABYTES


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
async def test_larger_file_is_rejected_with_the_limit(nurse, excess_bytes):
    response = await post_file(nurse, bytes(TWENTY_MEGABYTES + excess_bytes))

    assert response.status_code == 413
    assert response.json()["code"] == "file_too_large"
    assert response.json()["params"] == {"maxBytes": TWENTY_MEGABYTES}


async def test_oversized_stream_is_not_read_to_its_end(nurse):
    chunks = []

    response = await stream_file(
        nurse, content=bytes(30 * 2**20), on_chunk=lambda: chunks.append(1)
    )

    assert (response.status_code, len(chunks)) == (413, 21)


async def test_anonymous_body_is_not_read(anonymous_client):
    chunks = []

    response = await stream_file(anonymous_client, on_chunk=lambda: chunks.append(1))

    assert (response.status_code, chunks) == (401, [])


async def test_body_of_a_deactivated_account_is_not_read(hospital, nurse):
    await hospital.deactivate_user(nurse)
    chunks = []

    response = await stream_file(nurse, on_chunk=lambda: chunks.append(1))

    assert (response.json()["code"], chunks) == ("account_deactivated", [])


async def test_no_database_connection_is_held_while_the_body_streams(context, nurse):
    pool = context.database.restricted_engine.pool
    connection_counts = []

    await stream_file(nurse, on_chunk=lambda: connection_counts.append(pool.checkedout()))

    assert connection_counts == [0]


async def test_empty_file_is_rejected(nurse):
    assert (await post_file(nurse, b"")).json()["code"] == "file_empty"


@pytest.mark.parametrize(
    "request_options",
    [
        {},
        {"json": {"name": "a.pdf"}},
        {"content": b"truncated", "headers": {"Content-Type": "multipart/form-data; boundary=x"}},
        {"content": b"no boundary", "headers": {"Content-Type": "multipart/form-data"}},
        {"data": {"id": "1", "name": "a.pdf"}, "files": {"file": b"1"}},
        {"data": {"id": str(uuid4()), "name": "a" * 256}, "files": {"file": b"1"}},
        {"data": {"id": str(uuid4()), "name": "a.pdf"}, "files": {"document": b"1"}},
    ],
)
async def test_malformed_form_is_rejected(nurse, request_options):
    response = await nurse.post("/files", **request_options)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_repeated_upload_returns_the_first_file(nurse):
    first_file = (await post_file(nurse)).json()

    response = await post_file(nurse, file_id=first_file["id"])

    assert response.json() == first_file


async def test_concurrent_uploads_of_one_id_store_one_file(context, nurse):
    file_id = uuid4()

    responses = await asyncio.gather(*(post_file(nurse, file_id=file_id) for _ in range(4)))

    assert [response.status_code for response in responses] == [200, 200, 200, 200]
    assert len(list_stored_paths(context, file_id)) == 1


async def test_id_cannot_be_reused_for_other_content(nurse):
    file_id = await upload_file(nurse)

    assert (await post_file(nurse, b"other", file_id=file_id)).status_code == 409


async def test_colleague_cannot_overwrite_an_upload(nurse, colleague):
    file_id = await upload_file(nurse, b"first")

    response = await post_file(colleague, b"other", file_id=file_id)

    assert response.status_code == 409
    assert (await nurse.get(f"/files/{file_id}")).content == b"first"


async def test_unwritable_store_answers_503(context, nurse, unwritable_store, monkeypatch):
    monkeypatch.setattr(context, "file_store", unwritable_store)

    response = await post_file(nurse)

    assert (response.status_code, response.json()["code"]) == (503, "file_store_unavailable")


async def test_retry_completes_a_failed_upload(context, nurse, unwritable_store, monkeypatch):
    file_id = uuid4()
    with monkeypatch.context() as patch:
        patch.setattr(context, "file_store", unwritable_store)
        await post_file(nurse, b"roster", file_id=file_id)

    await post_file(nurse, b"roster", file_id=file_id)

    assert (await nurse.get(f"/files/{file_id}")).content == b"roster"


async def test_upload_directory_holds_no_plaintext(context, nurse):
    file_id = await upload_file(nurse, b"night shift roster")

    [stored_path] = list_stored_paths(context, file_id)

    assert b"roster" not in stored_path.read_bytes()


async def test_database_holds_no_readable_file_name(hospital, nurse):
    file_id = await upload_file(nurse, name="roster.pdf")

    [row] = await hospital.execute_owner_sql("SELECT * FROM files WHERE id = :id", id=file_id)

    assert "roster" not in repr(tuple(row))

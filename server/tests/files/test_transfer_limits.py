import asyncio
from random import Random

import pytest
from httpx import Request
from limits import RateLimitItemPerHour

from koridor.core.file_store import CHUNK_BYTES
from koridor.core.request_limits import RateLimit
from koridor.files import upload_form
from koridor.http import downloads
from tests.support.files import (
    build_image,
    list_stored_paths,
    post_file,
    upload_file,
    upload_image,
)


class StalledUploads:
    """Uploads whose bodies stop after their first byte, until `resume` is set."""

    def __init__(self):
        self.started_count = 0
        self.has_two_started = asyncio.Event()
        self.resume = asyncio.Event()

    async def send_upload(self, user):
        request = Request("POST", "/", files={"file": b"roster"})
        body = request.read()

        async def generate_chunks():
            self.started_count += 1
            if self.started_count == 2:
                self.has_two_started.set()
            yield body[:1]
            await self.resume.wait()
            yield body[1:]

        headers = {"Content-Type": request.headers["Content-Type"]}
        return await user.post("/files", content=generate_chunks(), headers=headers)


def declare_jpeg_size(content, *, frame_marker, edge):
    size_offset = content.index(frame_marker) + 5
    return content[:size_offset] + edge.to_bytes(2) * 2 + content[size_offset + 4 :]


@pytest.mark.parametrize(
    ("is_progressive", "frame_marker", "edge"),
    [(True, b"\xff\xc2", 13000), (True, b"\xff\xc2", 5001), (False, b"\xff\xc0", 8100)],
)
@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
async def test_jpeg_is_rejected_by_its_full_size(nurse, is_progressive, frame_marker, edge):
    content = build_image(progressive=is_progressive)

    response = await post_file(
        nurse, declare_jpeg_size(content, frame_marker=frame_marker, edge=edge)
    )

    assert (response.status_code, response.json()["code"]) == (422, "image_too_large")


async def test_original_of_a_50_megapixel_camera_is_accepted(nurse):
    response = await post_file(nurse, build_image(size=(8160, 6120), mode="L"))

    assert response.json()["width"] == 1600


async def test_jpeg_with_hundreds_of_scans_is_rejected(nurse):
    content = build_image(progressive=True)
    last_scan = content[content.rindex(b"\xff\xda") : -2]

    response = await post_file(nurse, content[:-2] + last_scan * 500 + content[-2:])

    assert response.json()["code"] == "image_unreadable"


async def test_ten_photos_at_once_meet_no_limit(nurse):
    file_ids = await asyncio.gather(*(upload_image(nurse) for _ in range(10)))

    assert len(set(file_ids)) == 10


async def test_thirty_uploads_of_one_person_are_read_two_at_a_time(nurse, colleague):
    uploads = StalledUploads()
    requests = asyncio.gather(*(uploads.send_upload(nurse) for _ in range(30)))
    await uploads.has_two_started.wait()

    response = await post_file(colleague)
    started_count = uploads.started_count
    uploads.resume.set()
    await requests

    assert (started_count, response.status_code) == (2, 200)


async def test_upload_past_the_hourly_volume_is_rejected(context, nurse, monkeypatch):
    monkeypatch.setattr(context.limits, "upload_rate", RateLimit("bytes", RateLimitItemPerHour(10)))

    responses = [await post_file(nurse, b"12345") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_stalled_upload_times_out(nurse, monkeypatch):
    monkeypatch.setattr(upload_form, "STALL_TIMEOUT_SECONDS", 0.01)

    response = await StalledUploads().send_upload(nurse)

    assert (response.status_code, response.json()["code"]) == (408, "upload_timeout")


async def test_stalled_download_reads_one_chunk_and_times_out(monkeypatch):
    monkeypatch.setattr(downloads, "STALL_TIMEOUT_SECONDS", 0.01)
    read_indexes = []

    async def generate_chunks():
        for index in range(10):
            read_indexes.append(index)
            yield b"chunk"

    async def stall_at_the_body(message):
        if "body" in message:
            await asyncio.Event().wait()

    await downloads.ChunkedResponse(generate_chunks()).stream_response(stall_at_the_body)

    assert read_indexes == [0]


# The stored file is 32 bytes longer, so these put its tag before, across and after a chunk's end.
@pytest.mark.parametrize("size_offset", [-32, -31, -17, -16, CHUNK_BYTES * 2])
async def test_file_of_several_chunks_is_downloaded_whole(nurse, size_offset):
    content = Random(0).randbytes(CHUNK_BYTES + size_offset)

    response = await nurse.get(f"/files/{await upload_file(nurse, content)}")

    assert (response.content, response.headers["Content-Length"]) == (content, str(len(content)))


@pytest.mark.parametrize("kept_byte_count", [0, 10, 20, CHUNK_BYTES + 100])
async def test_damaged_file_is_reported_before_any_content(context, nurse, kept_byte_count):
    file_id = await upload_file(nurse, bytes(CHUNK_BYTES * 2))
    (path,) = list_stored_paths(context, file_id)
    path.write_bytes(path.read_bytes()[:kept_byte_count])

    response = await nurse.get(f"/files/{file_id}")

    assert (response.status_code, response.json()["code"]) == (409, "file_unreadable")

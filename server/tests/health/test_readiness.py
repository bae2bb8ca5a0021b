import socket

from koridor.core.file_store import DiskFileStore


async def test_worker_is_ready(anonymous_client):
    response = await anonymous_client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"unavailableServices": []})


async def test_unwritable_file_store_is_reported(anonymous_client, context, tmp_path, monkeypatch):
    (tmp_path / "uploads").touch()
    monkeypatch.setattr(context, "file_store", DiskFileStore(tmp_path / "uploads"))

    response = await anonymous_client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"unavailableServices": ["file_store"]})


async def test_unreachable_redis_is_reported(anonymous_client, context, monkeypatch):
    # A port that is bound but not listening refuses connections.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{bound_socket.getsockname()[1]}"
        monkeypatch.setattr(context.settings, "redis_url", redis_url)

        response = await anonymous_client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"unavailableServices": ["redis"]})

"""The uvicorn options that every entry point shares."""

from typing import Any

from koridor.realtime.server import MAX_PACKET_BYTES

SERVER_OPTIONS: dict[str, Any] = {
    # Longer than a proxy's idle timeout, so that the proxy is the one to close a connection.
    "timeout_keep_alive": 130,
    "timeout_graceful_shutdown": 30,
    # By default uvicorn buffers 16 MB of a message before Socket.IO can reject it.
    "ws_max_size": MAX_PACKET_BYTES,
    # An event would be compressed once for each recipient.
    "ws_per_message_deflate": False,
    # Socket.IO has its own heartbeat.
    "ws_ping_interval": None,
}

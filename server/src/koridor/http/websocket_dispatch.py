"""Passes WebSockets directly to Socket.IO. Under a mount, every frame passes each middleware."""

import socketio
from starlette.types import ASGIApp, Receive, Scope, Send


class WebSocketDispatchMiddleware:
    def __init__(self, app: ASGIApp, *, socket_server: socketio.AsyncServer) -> None:
        self._app = app
        self._websocket_app = socketio.ASGIApp(socket_server, other_asgi_app=app)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self._websocket_app if scope["type"] == "websocket" else self._app
        await app(scope, receive, send)

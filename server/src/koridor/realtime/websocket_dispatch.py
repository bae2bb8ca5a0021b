"""Passes WebSockets directly to Socket.IO. Under a mount, every frame passes each middleware."""

import socketio
from starlette.types import ASGIApp, Receive, Scope, Send

from koridor.realtime.event_queue import attach_event_queue


class WebSocketDispatchMiddleware:
    def __init__(self, app: ASGIApp, *, socket_server: socketio.AsyncServer) -> None:
        self._app = app
        self._websocket_app = socketio.ASGIApp(socket_server, other_asgi_app=app)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "websocket":
            await self._app(scope, receive, send)
            return
        async with attach_event_queue(scope, send):
            await self._websocket_app(scope, receive, send)

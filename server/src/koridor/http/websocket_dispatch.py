"""Passes WebSockets directly to Socket.IO. Under a mount, every frame passes each middleware."""

from starlette.types import ASGIApp, Receive, Scope, Send


class WebSocketDispatchMiddleware:
    def __init__(self, app: ASGIApp, *, websocket_app: ASGIApp) -> None:
        self._app = app
        self._websocket_app = websocket_app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self._websocket_app if scope["type"] == "websocket" else self._app
        await app(scope, receive, send)

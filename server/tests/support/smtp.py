import asyncio
from contextlib import asynccontextmanager, contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


class FaultyHandler(RecordingHandler):
    """Refuses, throttles or hangs, as a test sets its attributes."""

    def __init__(self):
        super().__init__()
        self.recipient_replies = {}
        # After `max_message_count` messages, MAIL FROM gets `throttle_reply`.
        self.max_message_count = float("inf")
        self.throttle_reply = "451 4.7.500 Server busy"
        self.attempt_count = 0
        # While this is clear, the server holds each message without a reply.
        self.is_replying = asyncio.Event()
        self.is_replying.set()
        self.held_recipients = []

    @property
    def recipients(self):
        return [message["To"] for message in self.messages]

    async def handle_MAIL(self, _server, _session, envelope, address, _options):  # noqa: N802
        self.attempt_count += 1
        if len(self.messages) >= self.max_message_count:
            return self.throttle_reply
        envelope.mail_from = address
        return "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_replies.get(address, "250 OK")

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if not self.is_replying.is_set():
            self.held_recipients += envelope.rcpt_tos
            await self.is_replying.wait()
        return await super().handle_DATA(server, session, envelope)


@contextmanager
def run_smtp_server(port, handler=None, **controller_options):
    """Accept mail on loopback `port` and yield the list of received messages."""
    handler = handler or RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=port, **controller_options)
    controller.start()
    try:
        yield handler.messages
    finally:
        controller.stop()


@asynccontextmanager
async def run_faulty_smtp_server(port):
    """Serve on the test's own event loop, and yield the FaultyHandler."""
    handler = FaultyHandler()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="smtp.test"), "127.0.0.1", port
    )
    try:
        yield handler
    finally:
        handler.is_replying.set()
        server.close()

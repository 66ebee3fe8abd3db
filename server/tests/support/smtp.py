from contextlib import contextmanager
from email import message_from_bytes
from types import SimpleNamespace

from aiosmtpd.controller import Controller

from tests.support.server_process import HOST
from tests.support.waiting import WAIT_TIMEOUT_SECONDS


@contextmanager
def run_smtp_server(port):
    """Yield the list of the messages that the server has received."""
    messages = []

    async def handle_data(_server, _session, envelope):
        messages.append(message_from_bytes(envelope.content))
        return "250 OK"

    controller = Controller(
        SimpleNamespace(handle_DATA=handle_data),
        hostname=HOST,
        port=port,
        server_hostname="localhost",
        ready_timeout=WAIT_TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield messages
    finally:
        controller.stop()

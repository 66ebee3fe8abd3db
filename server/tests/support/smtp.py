from contextlib import contextmanager
from types import SimpleNamespace

from aiosmtpd.controller import Controller

from tests.support.server_process import HOST
from tests.support.waiting import WAIT_TIMEOUT_SECONDS


@contextmanager
def run_smtp_server(port):
    """Yield the list of the recipients that the server has received mail for."""
    recipients = []

    async def handle_data(_server, _session, envelope):
        recipients.extend(envelope.rcpt_tos)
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
        yield recipients
    finally:
        controller.stop()

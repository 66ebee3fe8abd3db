"""Real server processes on loopback that share the database of the `app` fixture."""

from collections import Counter
from contextlib import contextmanager
from dataclasses import replace

import httpx

from tests.support.server_process import ServerProcess

REQUEST_TIMEOUT_SECONDS = 120


def create_server(app, working_directory, **environment):
    settings = app.state.settings
    shared_environment = {
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
    }
    return ServerProcess(
        settings.database_url, working_directory, environment=shared_environment | environment
    )


def create_http_client(server):
    return httpx.Client(
        base_url=server.url,
        timeout=REQUEST_TIMEOUT_SECONDS,
        # httpcore's pool can close an idle connection that another thread has just taken.
        headers={"Connection": "close"},
        limits=httpx.Limits(max_connections=None),
        trust_env=False,
    )


@contextmanager
def connect_actor(actor, server):
    """Yield `actor` with its requests going to `server`."""
    with create_http_client(server) as client:
        yield replace(actor, client=client)


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)

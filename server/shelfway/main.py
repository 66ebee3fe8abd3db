from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from shelfway.auth.request_quota import RequestQuota
from shelfway.body_limits import BodyLimitMiddleware
from shelfway.core.database import Database
from shelfway.core.error_handlers import ERROR_RESPONSES, register_error_handlers
from shelfway.core.logs import RequestLogMiddleware
from shelfway.core.settings import Settings
from shelfway.events.hub import EventHub
from shelfway.jobs import create_scheduler
from shelfway.messaging.messenger import Messenger
from shelfway.messaging.senders import MailSender, SmsSender
from shelfway.routers import ROUTERS


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    scheduler = create_scheduler(app.state.database, app.state.messenger)
    scheduler.start()
    yield
    scheduler.shutdown()
    app.state.event_hub.close()
    app.state.database.close()


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Shelfway",
        version=version("shelfway"),
        lifespan=run_background_work,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # The documentation page loads its scripts from a third-party host.
        docs=None,
        # A span would hold the query string, and a search can be a phone number.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(
    settings: Settings, mail_sender: MailSender, sms_sender: SmsSender | None
) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.database = Database(settings.database_url)
    app.state.request_quota = RequestQuota(app.state.database, settings.max_requests_per_user)
    app.state.event_hub = EventHub(app.state.database)
    app.state.messenger = Messenger(mail_sender, sms_sender)
    return app

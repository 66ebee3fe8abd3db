"""Tests run on the migrated schema: SQLite, or PostgreSQL when DATABASE_URL names a server."""

import os
from uuid import uuid4

import pytest
import structlog
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, make_url

from dev.fake_senders import FakeSender
from shelfway.auth.passwords import password_context
from shelfway.core.settings import Settings
from shelfway.main import create_app
from shelfway.migrations.runner import migrate_database
from tests.support.actors import Api
from tests.support.databases import delete_all_rows
from tests.support.network import create_network

password_context.update(bcrypt_sha256__rounds=4)
structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))


@pytest.fixture(scope="session")
def create_database(tmp_path_factory):
    """Return a function that creates an empty, disposable database and returns its URL."""
    server_url = os.environ.get("DATABASE_URL", "")
    if not server_url.startswith("postgresql"):
        yield lambda: f"sqlite:///{tmp_path_factory.mktemp('database') / 'test.db'}"
        return
    names = []
    with create_engine(server_url, isolation_level="AUTOCOMMIT").connect() as connection:

        def create_postgresql_database():
            names.append(f"shelfway_test_{uuid4().hex}")
            connection.exec_driver_sql(f"CREATE DATABASE {names[-1]}")
            url = make_url(server_url).set(database=names[-1])
            return url.render_as_string(hide_password=False)

        yield create_postgresql_database
        for name in names:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def shared_app(create_database, tmp_path_factory):
    settings = Settings(
        database_url=create_database(),
        jwt_secret="0123456789abcdef0123456789abcdef",
        upload_directory=tmp_path_factory.mktemp("uploads"),
    )
    migrate_database(settings.database_url)
    sender = FakeSender()
    app = create_app(settings, sender, sender)
    yield app
    app.state.event_hub.close()


def reset_app(app):
    delete_all_rows(app.state.database)
    sender = app.state.messenger.mail_sender
    sender.messages.clear()
    sender.is_available = True


@pytest.fixture
def app(shared_app):
    """The app with empty tables. Scheduled jobs do not run; a test calls the job itself."""
    reset_app(shared_app)
    return shared_app


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def sender(app):
    return app.state.messenger.mail_sender


@pytest.fixture
def override_settings(app, monkeypatch):
    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setattr(app.state.settings, name, value)

    return set_values


@pytest.fixture
def override_state(app):
    """Return a function that replaces an attribute of `app.state`, which monkeypatch would lose."""
    original_values = {}

    def set_value(name, value):
        original_values.setdefault(name, getattr(app.state, name))
        setattr(app.state, name, value)

    yield set_value
    for name, value in original_values.items():
        setattr(app.state, name, value)


@pytest.fixture
def clock():
    """Monday 4 January at 17:30 in Asia/Kolkata."""
    with time_machine.travel("2027-01-04T12:00:00Z") as traveller:
        yield traveller


@pytest.fixture
def api(app, sender):
    return Api(TestClient(app), sender)


@pytest.fixture(scope="module")
def module_api(shared_app):
    """Like `api`, for a module whose tests share their records."""
    reset_app(shared_app)
    return Api(TestClient(shared_app), shared_app.state.messenger.mail_sender)


@pytest.fixture
def network(api):
    return create_network(api)

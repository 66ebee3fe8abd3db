"""The development server: fake mail and SMS, demo data, and CORS for the browser preview."""

import argparse
import secrets
import shutil
from pathlib import Path

import structlog
import uvicorn
from fastapi import FastAPI
from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware

from dev.demo.seed import seed_demo_data
from dev.fake_senders import FakeSender, SentMessage
from dev.sample_notifications import router as sample_notifications_router
from shelfway.auth.passwords import password_context
from shelfway.core.settings import Settings
from shelfway.main import create_app
from shelfway.migrations.runner import migrate_database

DATA_ROOT = Path(__file__).parent.parent / ".data"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def build_settings(data_directory: Path) -> Settings:
    return Settings(
        database_url=f"sqlite:///{data_directory / 'shelfway.db'}",
        upload_directory=data_directory / "uploads",
        jwt_secret=SecretStr((data_directory / "jwt-secret").read_text()),
    )


def create_data_directory(data_directory: Path, *, seed: bool) -> None:
    """Build under another name first, so that an interrupted seed is not taken as complete."""
    staging_directory = data_directory.with_suffix(".staging")
    shutil.rmtree(staging_directory, ignore_errors=True)
    staging_directory.mkdir(parents=True)
    (staging_directory / "jwt-secret").write_text(secrets.token_hex(32))
    settings = build_settings(staging_directory)
    migrate_database(settings.database_url)
    if seed:
        seed_demo_data(settings)
    staging_directory.rename(data_directory)


def create_dev_app(settings: Settings) -> FastAPI:
    sender = FakeSender()
    app = create_app(settings, sender, sender)
    app.include_router(sample_notifications_router)

    @app.get("/dev/messages", include_in_schema=False)
    def list_sent_messages() -> list[SentMessage]:
        return sender.messages[::-1]

    return app


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--data", default="demo", help="directory name under server/.data")
    parser.add_argument("--reset", action="store_true", help="delete that directory first")
    parser.add_argument("--no-seed", action="store_true", help="create it without demo data")
    arguments = parser.parse_args()
    # The lowest cost, since the end-to-end flows sign in many users.
    password_context.update(bcrypt_sha256__rounds=4)

    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    data_directory = DATA_ROOT / Path(arguments.data).stem
    if arguments.reset:
        shutil.rmtree(data_directory, ignore_errors=True)
    if not data_directory.exists():
        create_data_directory(data_directory, seed=not arguments.no_seed)
    settings = build_settings(data_directory)
    migrate_database(settings.database_url)
    app = CORSMiddleware(
        create_dev_app(settings),
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    uvicorn.run(app, host=arguments.host, port=arguments.port, access_log=False)


# A worker process imports this module too.
if __name__ == "__main__":
    main()

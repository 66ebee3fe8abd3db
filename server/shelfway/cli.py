import argparse
import gc
import json
import multiprocessing
import sys
from pathlib import Path

import structlog
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import DatabaseError

from shelfway.auth.identifiers import normalize_identifier
from shelfway.auth.service import get_or_create_user
from shelfway.companies.schemas import CompanyCreate
from shelfway.companies.service import create_company
from shelfway.core.backups import BackupError, create_backup
from shelfway.core.database import Database
from shelfway.core.errors import DomainError
from shelfway.core.logs import configure_logging
from shelfway.core.search_indexes import rebuild_search_indexes
from shelfway.core.settings import Settings, StorageSettings
from shelfway.main import create_api, create_app
from shelfway.messaging.senders import SmtpMailSender, create_sms_sender
from shelfway.reports.summaries import rebuild_summaries

# Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first.
KEEP_ALIVE_SECONDS = 75
MAX_SOCKET_MESSAGE_BYTES = 16 * 1024
# At the default of 700, one page of a list starts several collections that find no garbage.
GC_ALLOCATION_THRESHOLD = 20_000
# After each SQLite call, a thread waits up to this long for the interpreter lock (default 0.005).
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005


def run_serve(arguments: argparse.Namespace) -> None:
    settings = Settings()
    configure_logging(settings.log_level)
    migrate_in_child_process()
    app = create_app(settings, SmtpMailSender(settings), create_sms_sender(settings))
    # Objects created by imports live forever, so the garbage collector need not visit them.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    structlog.get_logger().info("starting", host=arguments.host, port=arguments.port)
    uvicorn.run(
        app,
        host=arguments.host,
        port=arguments.port,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        log_config=None,
        # The access log would hold query strings, and a search can be a phone number.
        access_log=False,
    )


def migrate_in_child_process() -> None:
    """Keep Alembic, which takes 7 MiB, out of the serving process."""
    process = multiprocessing.Process(target=main, args=(["migrate"],))
    process.start()
    process.join()
    if process.exitcode != 0:
        sys.exit(process.exitcode)


def run_backup(arguments: argparse.Namespace) -> None:
    create_backup(StorageSettings(), arguments.output_directory)
    print(f"Wrote the backup to {arguments.output_directory}.")


def run_migrate(_arguments: argparse.Namespace) -> None:
    # Imported here, so that only the child process of `serve` loads Alembic.
    from shelfway.migrations.runner import migrate_database

    migrate_database(StorageSettings().database_url)


def run_create_company(arguments: argparse.Namespace) -> None:
    settings = StorageSettings()
    body = CompanyCreate.model_validate(arguments)
    identifier = normalize_identifier(arguments.admin, settings.default_phone_region)
    run_migrate(arguments)
    with Database(settings.database_url).begin_write() as session:
        company = create_company(session, get_or_create_user(session, identifier).id, body)
    print(f"Created company {company.id}. Its admin signs in as {identifier} with a one-time code.")


def run_rebuild_summaries(arguments: argparse.Namespace) -> None:
    run_migrate(arguments)
    with Database(StorageSettings().database_url).begin_write() as session:
        rebuild_summaries(session)
        rebuild_search_indexes(session)


def run_export_openapi(arguments: argparse.Namespace) -> None:
    document = json.dumps(create_api().openapi(), indent=2)
    arguments.output_path.write_text(f"{document}\n", encoding="utf-8")


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="shelfway")
    commands = parser.add_subparsers(required=True)

    serve = commands.add_parser("serve", help="apply pending migrations and serve the API")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.set_defaults(run=run_serve)

    migrate = commands.add_parser("migrate", help="apply pending migrations")
    migrate.set_defaults(run=run_migrate)

    backup = commands.add_parser("backup", help="copy the live SQLite database and its photos")
    backup.add_argument("output_directory", type=Path, help="a directory that does not exist yet")
    backup.set_defaults(run=run_backup)

    company = commands.add_parser("create-company", help="create a company and its first admin")
    company.add_argument("--name", required=True)
    company.add_argument("--currency", required=True, help="ISO 4217 code, such as INR")
    company.add_argument("--time-zone", required=True, help="IANA name, such as Asia/Kolkata")
    company.add_argument("--admin", required=True, help="email address or phone number")
    company.set_defaults(run=run_create_company)

    rebuild = commands.add_parser(
        "rebuild-summaries", help="recompute the summary tables and the search indexes"
    )
    rebuild.set_defaults(run=run_rebuild_summaries)

    export = commands.add_parser("export-openapi", help="write the OpenAPI document")
    export.add_argument("output_path", type=Path)
    export.set_defaults(run=run_export_openapi)
    return parser


def main(command_line: list[str] | None = None) -> None:
    arguments = create_parser().parse_args(command_line)
    try:
        arguments.run(arguments)
    except ValidationError as error:
        sys.exit(
            "\n".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )
    except DatabaseError as error:
        sys.exit(f"DATABASE_URL: {error.orig}")
    except (DomainError, BackupError) as error:
        sys.exit(str(error))

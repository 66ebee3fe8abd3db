"""Request access to the objects that `create_app` stores. Async, to avoid a thread switch."""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from shelfway.core.database import Database
from shelfway.core.settings import Settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


DatabaseDependency = Annotated[Database, Depends(get_database)]
SettingsDependency = Annotated[Settings, Depends(get_settings)]
ClientAddress = Annotated[str, Depends(get_client_address)]

from pathlib import Path
from typing import Literal

import phonenumbers
from pydantic import HttpUrl, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_JWT_SECRET_BYTES = 32
DATABASE_URL_PREFIXES = ("sqlite:///", "postgresql+psycopg://", "postgresql://")


class StorageSettings(BaseSettings):
    """The settings of the maintenance commands. Each field is an environment variable."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "sqlite:///shelfway.db"
    upload_directory: Path = Path("uploads")
    default_phone_region: str = "IN"

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: str) -> str:
        # No message quotes the value, because it can hold a password.
        if not url.startswith(DATABASE_URL_PREFIXES):
            raise ValueError(f"must start with {' or '.join(DATABASE_URL_PREFIXES)}")
        try:
            database_name = make_url(url).database
        except ArgumentError:
            raise ValueError("must have the form driver://user:password@host:port/name") from None
        if url.startswith("sqlite") and database_name in (None, "", ":memory:"):
            raise ValueError("must name a database file")
        return url

    @field_validator("default_phone_region")
    @classmethod
    def check_phone_region(cls, region: str) -> str:
        if region not in phonenumbers.SUPPORTED_REGIONS:
            raise ValueError(f"must be an upper-case ISO 3166 code such as IN, got {region!r}")
        return region


class Settings(StorageSettings):
    """The settings of the running server."""

    jwt_secret: SecretStr
    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = "Shelfway <shelfway@localhost>"
    sms_gateway_url: str | None = None
    sms_gateway_token: SecretStr | None = None
    allow_company_signup: bool = True
    # In 15 minutes, over all routes.
    max_requests_per_user: PositiveInt = 50_000
    # The full address of a chat completions endpoint. Without it, only the built-in engine runs.
    insights_llm_url: HttpUrl | None = None
    insights_llm_model: str = ""
    # Below the app's 15 s request timeout, so that the built-in findings still reach the user.
    insights_llm_timeout_seconds: float = 10
    # The proxies whose X-Forwarded-For header gives the client address, separated by commas.
    forwarded_allow_ips: str = "127.0.0.1,::1"
    log_level: Literal["info", "warning", "error"] = "info"

    @field_validator("jwt_secret")
    @classmethod
    def check_secret_length(cls, secret: SecretStr) -> SecretStr:
        byte_count = len(secret.get_secret_value().encode())
        if byte_count < MIN_JWT_SECRET_BYTES:
            raise ValueError(f"must be at least {MIN_JWT_SECRET_BYTES} bytes, got {byte_count}")
        return secret

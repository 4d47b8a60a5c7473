from functools import cache
from typing import Annotated

from pydantic import Field, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Process configuration. Each field is read from the environment variable of its name."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    cors_origins: list[str] = []
    database_pool_size: Annotated[int, Field(ge=1, le=30)] = 10
    statement_timeout_ms: Annotated[int, Field(ge=1)] = 12_000
    password_hash_rounds: Annotated[int, Field(ge=4, le=16)] = 12
    session_lifetime_days: Annotated[int, Field(ge=1)] = 90
    # Without it, the worker uses PostgreSQL as its broker.
    celery_broker_url: SecretStr | None = None


@cache
def get_settings() -> Settings:
    return Settings()

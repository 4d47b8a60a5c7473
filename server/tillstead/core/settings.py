from functools import cache
from typing import Annotated, Literal, Self

from pydantic import EmailStr, Field, PostgresDsn, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_DISTINCT_KEY_CHARACTERS = 8


class Settings(BaseSettings):
    """Process configuration. Each field is read from the environment variable of its name."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: PostgresDsn
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    cors_origins: list[str] = []
    database_pool_size: Annotated[int, Field(ge=1, le=30)] = 10
    statement_timeout_ms: Annotated[int, Field(ge=1)] = 12_000
    password_hash_rounds: Annotated[int, Field(ge=4, le=16)] = 12
    session_lifetime_days: Annotated[int, Field(ge=1)] = 90

    # The attempts that each rate-limited action allows in one window.
    rate_limit_per_address: Annotated[int, Field(ge=1)] = 100
    rate_limit_per_account: Annotated[int, Field(ge=1)] = 10
    rate_limit_window_seconds: Annotated[int, Field(ge=1)] = 900

    # Without smtp_host, no mail is queued or sent.
    smtp_host: str | None = None
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailStr | None = None

    @property
    def is_mail_configured(self) -> bool:
        return self.smtp_host is not None

    @field_validator("secret_key")
    @classmethod
    def reject_repetitive_key(cls, key: SecretStr) -> SecretStr:
        if len(set(key.get_secret_value())) < MIN_DISTINCT_KEY_CHARACTERS:
            raise ValueError("SECRET_KEY must be random; generate it with `openssl rand -hex 32`")
        return key

    @model_validator(mode="after")
    def require_mail_sender(self) -> Self:
        if self.is_mail_configured and self.smtp_from is None:
            raise ValueError("SMTP_FROM is required when SMTP_HOST is set")
        return self


@cache
def get_settings() -> Settings:
    return Settings()

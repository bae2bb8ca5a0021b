"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    secret_key: Secret
    encryption_keys: Annotated[list[Secret], NoDecode, Field(min_length=1)]
    upload_directory: Path
    redis_url: str | None = None
    allow_multiple_facilities: bool = False
    android_app_url: HttpUrl | None = None
    ios_app_url: HttpUrl | None = None

    @field_validator("encryption_keys", mode="before")
    @classmethod
    def split_encryption_keys(cls, value: object) -> object:
        return value.split(",") if isinstance(value, str) else value


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    sender: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None

"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, FilePath, HttpUrl, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from koridor.core.schemas import Email

Secret = Annotated[SecretStr, Field(min_length=32)]
IMPLICIT_TLS_PORT = 465


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    secret_key: Secret
    encryption_keys: Annotated[list[Secret], NoDecode, Field(min_length=1)]
    upload_directory: Path
    redis_url: str | None = None
    first_admin_email: Email | None = None
    allow_multiple_facilities: bool = False
    public_url: HttpUrl | None = None
    # The defaults are the limits of a Microsoft 365 mailbox.
    smtp_max_connections: int = Field(default=3, ge=1, le=100)
    smtp_max_mails_per_minute: int = Field(default=30, ge=1)
    max_edit_age_days: int = Field(default=30, ge=1, le=36_500)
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
    security: Literal["starttls", "tls", "none"] | None = None
    username: str | None = None
    password: SecretStr | None = None
    # A private certificate authority, trusted in addition to the system's.
    ca_file: FilePath | None = None
    oauth_token_url: HttpUrl | None = None
    oauth_client_id: str | None = None
    oauth_client_secret: SecretStr | None = None
    oauth_scope: str = "https://outlook.office365.com/.default"

    def get_security(self) -> str:
        return self.security or ("tls" if self.port == IMPLICIT_TLS_PORT else "starttls")

    @model_validator(mode="after")
    def check_oauth_settings(self) -> Self:
        values = (self.oauth_token_url, self.oauth_client_id, self.oauth_client_secret)
        if any(values) and not all((*values, self.username)):
            raise ValueError(
                "XOAUTH2 needs SMTP_OAUTH_TOKEN_URL, SMTP_OAUTH_CLIENT_ID,"
                " SMTP_OAUTH_CLIENT_SECRET and SMTP_USERNAME"
            )
        if self.oauth_token_url and self.oauth_token_url.scheme != "https":
            raise ValueError("SMTP_OAUTH_TOKEN_URL must be an https URL")
        return self

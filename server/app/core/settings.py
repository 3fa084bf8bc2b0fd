from pathlib import Path
from typing import Literal, Self, TypeVar

from pydantic import Field, SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    # Prefix of every Redis key and channel, so that several deployments can share one Redis.
    redis_namespace: str = "lintel"
    secret_key: SecretStr = Field(min_length=32)
    photo_directory: Path
    allow_registration: bool = False
    access_token_lifetime_seconds: int = Field(default=900, gt=0)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: str | None = None

    @property
    def is_mail_enabled(self) -> bool:
        return self.smtp_host is not None

    @model_validator(mode="after")
    def check_sender(self) -> Self:
        if self.smtp_host and not self.smtp_from:
            raise ValueError(f"SMTP_FROM is required because SMTP_HOST is {self.smtp_host!r}")
        return self


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment and .env, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            ": ".join([*(str(name).upper() for name in problem["loc"]), problem["msg"]])
            for problem in error.errors()
        ]
        raise SystemExit("\n  ".join(["Invalid settings:", *lines])) from None

"""Configuration, read once from environment variables."""

from collections.abc import Mapping
from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, SecretStr, ValidationError
from sqlalchemy import make_url


class Settings(BaseModel):
    """Each field is read from the environment variable with its name in upper case."""

    model_config = ConfigDict(alias_generator=str.upper, frozen=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: SecretStr
    photo_directory: Annotated[Path, AfterValidator(Path.absolute)]
    smtp_host: str
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str = Field(pattern=r"^.+@.+$")
    trusted_proxy_count: int = Field(default=0, ge=0)
    account_quota_bytes: int = Field(default=50 * 1024**3, gt=0)

    @property
    def redis_prefix(self) -> str:
        """The prefix that separates deployments on one Redis server: their database's name."""
        return f"koyomi:{make_url(self.database_url).database}:"


def load_settings(environment: Mapping[str, str]) -> Settings:
    """Parse `environment`, or exit with the name of each missing or invalid variable."""
    try:
        return Settings.model_validate(
            {name: value for name, value in environment.items() if value}
        )
    except ValidationError as error:
        problems = "; ".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors())
        raise SystemExit(f"Invalid configuration. {problems}") from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings

"""Development defaults. Environment variables override them."""

import os
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent

DEFAULTS = {
    "DATABASE_URL": "postgresql://127.0.0.1:5432/koyomi_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "SECRET_KEY": "development-only-key-that-protects-nothing",
    "PHOTO_DIRECTORY": str(SERVER_DIRECTORY / "instance" / "photos"),
    "SMTP_HOST": "127.0.0.1",
    "SMTP_PORT": "1025",
    "SMTP_SECURITY": "none",
    "MAIL_SENDER": "Koyomi Diary <no-reply@koyomi.example>",
}


def get_dev_environment() -> dict[str, str]:
    return DEFAULTS | {name: value for name, value in os.environ.items() if value}

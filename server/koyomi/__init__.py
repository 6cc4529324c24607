"""The Koyomi Diary server."""

from koyomi.app import create_app

__all__ = ["create_app"]

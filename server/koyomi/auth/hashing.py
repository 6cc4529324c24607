"""Keyed hashes, for values that are too guessable for a plain hash."""

import hmac

from koyomi.settings import get_settings


def compute_keyed_hash(*parts: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, "\0".join(parts).encode(), "sha256").hexdigest()

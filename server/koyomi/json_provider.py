"""JSON parsing for request bodies."""

import json
from typing import Any

from flask.json.provider import DefaultJSONProvider


class StrictJSONProvider(DefaultJSONProvider):
    """Accepts only UTF-8, and raises ValueError, which Flask maps to 400, for any invalid body."""

    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return json.loads(s.decode() if isinstance(s, bytes) else s, **kwargs)
        except RecursionError:
            raise ValueError("JSON nesting exceeds the recursion limit") from None

from typing import Annotated

from pydantic import Field, StringConstraints

from koyomi.auth.mail import Language
from koyomi.schemas import Schema

# Japanese carriers issued addresses with consecutive or trailing dots, which RFC 5322 validators
# reject. "?" is excluded because a mail header would decode "=?...?=" as an encoded word.
EMAIL_PATTERN = r"^[A-Za-z0-9.#$&'*+/=^_`{|}~-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$"

Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=EMAIL_PATTERN),
]


class CodeRequest(Schema):
    email: Email
    language: Language | None = Field(default=None, description="Defaults to `ja`.")


class CodeVerification(Schema):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    device_name: str | None = Field(default=None, max_length=255, pattern=r"^[^\x00]*$")


class SessionToken(Schema):
    token: str

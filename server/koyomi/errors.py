"""Every error code of the API, with its HTTP status and default message."""

from enum import Enum


class ErrorCode(Enum):
    """A response carries the member's name in lower case."""

    MALFORMED_REQUEST = 400, "The request body is incomplete or is not valid UTF-8 JSON."
    INVALID_CODE = 401, "code is wrong, used or expired."
    TOO_MANY_ATTEMPTS = 401, "code is void after 5 wrong attempts. Request a new code."
    INVALID_TOKEN = 401, "The bearer token is missing, invalid, revoked or expired."
    SESSION_REPLACED = 401, "This session was revoked when another session claimed the backup."
    SUBSCRIPTION_REQUIRED = 402, "The subscription status does not permit this request."
    NOT_FOUND = 404, "No route matches the path."
    BACKUP_NOT_FOUND = 404, "The account has no such backup."
    PHOTO_NOT_FOUND = 404, "The account has no photo file with this remoteKey."
    METHOD_NOT_ALLOWED = 405, "The route does not support the method."
    NOT_BACKUP_WRITER = 409, "This session is not the writer of the current backup."
    BACKUP_DIVERGED = 409, "The backup id, the cursor or a revision conflicts with the server's."
    PAYLOAD_TOO_LARGE = 413, "The request body exceeds 8 MiB of JSON or 10 MiB of photo data."
    RECORD_TOO_LARGE = 413, "data exceeds 4 MiB."
    QUOTA_EXCEEDED = 413, "The upload would exceed the account's storage quota."
    INVALID_REQUEST = 422, "A field is missing or invalid; message names it."
    INVALID_RECEIPT = 422, "receipt is not valid for store."
    PHOTO_HASH_MISMATCH = 422, "remoteKey is not the SHA-256 of the request body."
    PHOTO_MISSING = 422, "data.remoteKey names a photo file that is not stored."
    RATE_LIMITED = 429, "The rate limit is reached. Retry after Retry-After seconds."
    INTERNAL_ERROR = 500, "The server failed to process the request."
    DATABASE_UNAVAILABLE = 503, "The database is unavailable."
    MAIL_UNAVAILABLE = 503, "The SMTP server did not accept the message."
    STORAGE_UNAVAILABLE = 503, "The photo file could not be written."
    STORE_UNAVAILABLE = 503, "The store could not be reached to verify receipt."

    def __init__(self, status: int, message: str) -> None:
        self.status = status
        self.message = message

    def __str__(self) -> str:
        return self.name.lower()


class ApiError(Exception):
    """Ends the request with the status of `code` and discards uncommitted writes."""

    def __init__(
        self, code: ErrorCode, message: str | None = None, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message or code.message)
        self.code = code
        self.headers = headers or {}

from apiflask import APIBlueprint
from flask import request

from koyomi.auth.bearer import bearer_auth, get_current_session
from koyomi.auth.codes import consume_code, issue_code
from koyomi.auth.schemas import CodeRequest, CodeVerification, SessionToken
from koyomi.auth.sessions import create_session, revoke_session
from koyomi.errors import ErrorCode
from koyomi.openapi import declare_errors

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/request-code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(extensions=declare_errors(ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE))
def request_code(body: CodeRequest) -> str:
    """Email a six-digit sign-in code, whether or not the account exists."""
    issue_code(body.email, request.remote_addr or "", body.language or "ja")
    return ""


@blueprint.post("/verify")
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(SessionToken)
@blueprint.doc(
    extensions=declare_errors(
        ErrorCode.INVALID_CODE, ErrorCode.TOO_MANY_ATTEMPTS, ErrorCode.RATE_LIMITED
    )
)
def verify_code(body: CodeVerification) -> SessionToken:
    """Exchange a sign-in code for a session token."""
    consume_code(body.email, body.code)
    return SessionToken(token=create_session(body.email, body.device_name))


@blueprint.post("/logout")
@blueprint.auth_required(bearer_auth)
@blueprint.output({}, status_code=204)
def end_session() -> str:
    """Revoke this session."""
    revoke_session(get_current_session())
    return ""

import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from tests.support.device import get_error
from tests.support.mail import run_smtp_server

parametrize_tls_modes = pytest.mark.parametrize(
    ("security", "context_option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture
def request_code(build_app):
    def request_code(port, language=None, **overrides):
        client = build_app(SMTP_PORT=str(port), **overrides).test_client()
        body = {"email": "hana@example.com", "language": language}
        return client.post("/auth/request-code", json=body)

    return request_code


def create_server_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.mark.parametrize(
    ("language", "subject"),
    [(None, "こよみ日記の確認コード"), ("en", "Your Koyomi Diary sign-in code")],
)
def test_message_is_in_the_requested_language(request_code, mailbox, language, subject):
    request_code(mailbox.port, language)

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == ("hana@example.com", subject)


@parametrize_tls_modes
def test_sends_over_tls(request_code, trusted_authority, security, context_option):
    with run_smtp_server(**{context_option: create_server_context(trusted_authority)}) as mailbox:
        request_code(mailbox.port, SMTP_SECURITY=security)

    assert len(mailbox.messages) == 1


@parametrize_tls_modes
def test_refuses_an_untrusted_certificate(request_code, security, context_option):
    with run_smtp_server(**{context_option: create_server_context(trustme.CA())}) as mailbox:
        response = request_code(mailbox.port, SMTP_SECURITY=security)

    assert get_error(response) == (503, "mail_unavailable")


def test_starttls_never_falls_back_to_plain_text(request_code, mailbox):
    request_code(mailbox.port, SMTP_SECURITY="starttls")

    assert mailbox.messages == []


def test_authenticates_with_the_configured_credentials(request_code, trusted_authority):
    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"koyomi", b"password"), handled=False)

    with run_smtp_server(
        tls_context=create_server_context(trusted_authority),
        authenticator=check_credentials,
        auth_required=True,
    ) as mailbox:
        request_code(
            mailbox.port, SMTP_SECURITY="starttls", SMTP_USERNAME="koyomi", SMTP_PASSWORD="password"
        )

    assert len(mailbox.messages) == 1


def test_unreachable_smtp_server_is_503(request_code, closed_port):
    assert get_error(request_code(closed_port)) == (503, "mail_unavailable")

"""Sends sign-in codes by SMTP."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import make_msgid
from typing import Literal

from koyomi.clock import get_current_time
from koyomi.settings import Settings, get_settings

Language = Literal["ja", "en"]

# Below the app's 15 s request timeout.
SMTP_TIMEOUT_SECONDS = 10
DEFAULT_SMTP_PORTS = {"starttls": 587, "tls": 465, "none": 25}

SUBJECTS = {"ja": "こよみ日記の確認コード", "en": "Your Koyomi Diary sign-in code"}
BODY_TEMPLATES = {
    "ja": (
        "こよみ日記の確認コードをお送りします。\n\n"
        "{code}\n\n"
        "10分以内にアプリに入力してください。このコードは誰にも教えないでください。\n"
        "お心当たりがない場合は、このメールを破棄してください。\n"
    ),
    "en": (
        "Here is your Koyomi Diary sign-in code:\n\n"
        "{code}\n\n"
        "Enter it in the app within 10 minutes, and don't share it with anyone.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    ),
}


def send_code_email(recipient: str, code: str, language: Language) -> None:
    """Raise OSError unless the SMTP server accepts the message."""
    settings = get_settings()
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = SUBJECTS[language]
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(BODY_TEMPLATES[language].format(code=code), cte="quoted-printable")

    with _connect_smtp(settings) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(message, to_addrs=[recipient])


def _connect_smtp(settings: Settings) -> smtplib.SMTP:
    host = settings.smtp_host
    port = settings.smtp_port or DEFAULT_SMTP_PORTS[settings.smtp_security]
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

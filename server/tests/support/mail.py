"""A real SMTP server that keeps its messages in memory."""

import re
import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class Mailbox:
    def __init__(self, port):
        self.port = port
        self.messages = []
        self.is_accepting = True

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if not self.is_accepting:
            return "451 Temporary failure"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def read_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content())[0]


@contextmanager
def run_smtp_server(**options):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        mailbox = Mailbox(port=probe.getsockname()[1])
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, ready_timeout=60, **options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()

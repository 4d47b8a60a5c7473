"""A minimal SMTP server on loopback that keeps the messages it receives."""

import re
from base64 import b64decode
from contextlib import contextmanager
from email import message_from_bytes, policy
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.send_reply("220 ready")
        for line in self.rfile:
            command, *arguments = line.decode().split()
            self.send_reply(self.run_command(command.upper(), arguments))

    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())

    def run_command(self, command, arguments):
        if command == "AUTH":
            self.server.credentials = b64decode(arguments[1]).decode().split("\0")[1:]
        if command == "DATA":
            self.send_reply("354 continue")
            content = b"".join(iter(self.rfile.readline, b".\r\n"))
            self.server.messages.append(message_from_bytes(content, policy=policy.default))
        return self.server.replies.get(command, "250 ok")


class FakeSmtpServer(ThreadingTCPServer):
    """A test arranges a refusal by assigning to `replies`, which is keyed by SMTP command."""

    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.messages = []
        self.credentials = None
        self.replies = {"EHLO": "250-fake\r\n250 AUTH PLAIN", "AUTH": "235 ok", "QUIT": "221 bye"}


@contextmanager
def run_smtp_server():
    with FakeSmtpServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()


def get_text(message):
    return message.get_body(["plain"]).get_content()


def extract_code(message):
    return re.search(r"^ {4}(\S+)", get_text(message), re.MULTILINE)[1]

"""Runs the real worker process against the test database."""

import os
import subprocess
import sys
import time
from datetime import UTC, datetime
from pathlib import Path
from uuid import uuid4

import pytest

from tests.support.database import disconnect_test_database
from tillstead.core.database import begin_transaction
from tillstead.mail.models import QueuedMail

WORKER_ARGUMENTS = ["-m", "celery", "-A", "tillstead.worker", "beat"]
DELIVERY_TIMEOUT_SECONDS = 90
# Longer than the mail job's interval, so that one of its runs fails.
OUTAGE_SECONDS = 7


@pytest.fixture
def worker(smtp_server, tmp_path):
    host, port = smtp_server.server_address
    environment = os.environ | {
        "SMTP_HOST": host,
        "SMTP_PORT": str(port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM": "books@example.com",
    }
    command = [sys.executable, *WORKER_ARGUMENTS, "--schedule", tmp_path / "schedule"]
    with subprocess.Popen(command, env=environment, cwd=Path(__file__).parents[1]) as process:
        yield
        process.terminate()


def deliver_mail(smtp_server, subject):
    """Queue a mail that is due on the worker's real clock, and wait until it arrives."""
    mail = QueuedMail(
        source_id=uuid4(),
        recipient="sam@example.com",
        subject=subject,
        body="Hello",
        next_attempt_at=datetime(2000, 1, 1, tzinfo=UTC),
        expires_at=datetime(2100, 1, 1, tzinfo=UTC),
    )
    initial_count = len(smtp_server.messages)
    with begin_transaction() as session:
        session.add(mail)
    deadline = time.monotonic() + DELIVERY_TIMEOUT_SECONDS
    while len(smtp_server.messages) == initial_count and time.monotonic() < deadline:
        time.sleep(0.1)


def test_worker_keeps_sending_mail_after_a_database_outage(worker, smtp_server):
    deliver_mail(smtp_server, "Before")
    with disconnect_test_database():
        time.sleep(OUTAGE_SECONDS)

    deliver_mail(smtp_server, "After")

    assert [message["Subject"] for message in smtp_server.messages] == ["Before", "After"]

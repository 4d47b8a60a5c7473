import os
import subprocess
import sys

import pytest
from pydantic import ValidationError

from tillstead.core.settings import Settings

PREFLIGHT_SCRIPT = """
from fastapi.testclient import TestClient
from tillstead.main import app

for origin in ("https://app.example.com", "https://other.example.com"):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}
    response = TestClient(app).options("/auth/login", headers=headers)
    print(response.headers.get("Access-Control-Allow-Origin"))
"""


def run_python(script, **variables):
    command = [sys.executable, "-c", script]
    environment = os.environ | variables
    return subprocess.run(command, env=environment, capture_output=True, text=True, check=False)


@pytest.mark.parametrize("module", ["tillstead.main", "tillstead.worker"])
def test_process_exits_without_a_secret_key(module):
    result = run_python(f"import {module}", SECRET_KEY="")

    assert result.returncode == 1
    assert "secret_key\n  Field required" in result.stderr


@pytest.mark.parametrize(
    "secret_key", ["4f1c9a7be2d84c06b35e71d04f1c9a7", "x" * 64, "changeme" * 4]
)
def test_short_or_repetitive_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(secret_key=secret_key)


def test_settings_error_omits_the_values():
    with pytest.raises(ValidationError) as error:
        Settings(secret_key="hunter2", database_url="mysql://root:hunter2@127.0.0.1/tillstead")

    assert "hunter2" not in str(error.value)


def test_smtp_host_requires_a_sender():
    with pytest.raises(ValidationError, match="SMTP_FROM is required"):
        Settings(smtp_host="127.0.0.1")


def test_cors_allows_no_origin_by_default():
    assert run_python(PREFLIGHT_SCRIPT, CORS_ORIGINS="").stdout.split() == ["None", "None"]


def test_cors_allows_only_the_configured_origin():
    result = run_python(PREFLIGHT_SCRIPT, CORS_ORIGINS='["https://app.example.com"]')

    assert result.stdout.split() == ["https://app.example.com", "None"]

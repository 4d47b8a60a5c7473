import os
import secrets
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, event, make_url

ALEMBIC_CONFIG = Config(Path(__file__).parents[2] / "alembic.ini")


def configure_test_environment():
    """Point the settings at a database of this process's own, on the server of DATABASE_URL."""
    url = make_url(os.environ["DATABASE_URL"]).set(database=f"tillstead_test_{os.getpid()}")
    os.environ["DATABASE_URL"] = url.render_as_string(hide_password=False)
    os.environ["SECRET_KEY"] = secrets.token_hex(32)
    os.environ["PASSWORD_HASH_ROUNDS"] = "4"
    # All tests share one client address.
    os.environ["RATE_LIMIT_PER_ADDRESS"] = "1000000"
    os.environ["RATE_LIMIT_PER_ACCOUNT"] = "1000000"
    # A developer's .env must not connect the tests to a real mail server.
    for name in list(os.environ):
        if name.startswith("SMTP_"):
            del os.environ[name]


@contextmanager
def create_database(url):
    name = make_url(url).database
    with psycopg.connect(url, dbname="postgres", autocommit=True) as connection:
        connection.execute(f"DROP DATABASE IF EXISTS {name}")
        connection.execute(f"CREATE DATABASE {name}")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        try:
            yield
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_migrated_database():
    with create_database(os.environ["DATABASE_URL"]):
        command.upgrade(ALEMBIC_CONFIG, "head")
        yield


@contextmanager
def disconnect_test_database():
    url = os.environ["DATABASE_URL"]
    name = make_url(url).database
    with psycopg.connect(url, dbname="postgres", autocommit=True) as server:
        server.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            server.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = %s AND usename = current_user",
                [name],
            )
            yield
        finally:
            server.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@contextmanager
def record_statements():
    """Yield a list of the SQL statements that run within the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)

import os
from pathlib import Path

import psycopg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, make_url, select
from sqlalchemy.orm import Session

from tests.support.database import ALEMBIC_CONFIG, create_database
from tillstead.auth.principals import load_member_principal
from tillstead.core.database import get_database_url, get_engine
from tillstead.members.models import Member
from tillstead.models import metadata
from tillstead.reports.reconciliation import build_reconciliation


@pytest.fixture
def empty_database_url(override_settings):
    """Point the migrations at a second database."""
    url = make_url(os.environ["DATABASE_URL"])
    url = url.set(database=f"{url.database}_upgrade").render_as_string(hide_password=False)
    override_settings(database_url=url)
    with create_database(url):
        yield url


def test_migrations_build_the_schema_of_the_models(http):
    with get_engine().connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_data_of_revision_0002_reconciles_after_the_upgrade(empty_database_url):
    command.upgrade(ALEMBIC_CONFIG, "0002")
    with psycopg.connect(empty_database_url) as connection:
        connection.execute(Path(__file__).with_name("revision_0002.sql").read_bytes())

    command.upgrade(ALEMBIC_CONFIG, "head")

    with Session(create_engine(get_database_url(), poolclass=NullPool)) as session:
        admin = load_member_principal(session, session.scalar(select(Member.id)))
        rows = build_reconciliation(session, admin, pos_id=None).rows
    assert [row["check"] for row in rows if not row["isPassed"]] == []
    assert {row["check"]: row["actual"] for row in rows}["movement_totals"] == "72.00"

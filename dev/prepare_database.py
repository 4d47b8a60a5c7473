"""Creates the database of DATABASE_URL if it is missing, and migrates it."""

import argparse
import os
import sys

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from seed.business import print_logins, seed_demo_business


def create_database(database_url: str, *, drops_existing: bool) -> None:
    url = make_url(database_url)
    try:
        connection = psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            f"Cannot connect to {url}: {reason}\nStart PostgreSQL, or set DATABASE_URL in .env."
        )
    name = sql.Identifier(url.database)
    with connection:
        if drops_existing:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    parser.add_argument("--seed", action="store_true", help="add the demo if there is no business")
    arguments = parser.parse_args()

    create_database(os.environ["DATABASE_URL"], drops_existing=arguments.recreate)
    command.upgrade(Config("alembic.ini"), "head")
    if arguments.seed:
        seed_demo_business()
        print_logins()

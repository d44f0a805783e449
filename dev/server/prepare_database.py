"""Creates the database if it is missing, migrates it and seeds it once."""

import os
import sys

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url, select

from seed import seed_database
from tenring.app import create_app
from tenring.extensions import db
from tenring.migrations import upgrade_database
from tenring.users.models import User


def check_redis() -> None:
    try:
        redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=3).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is unreachable; start it or set REDIS_URL ({error})")


def create_database(*, drop_existing: bool) -> None:
    database_url = os.environ["DATABASE_URL"]
    name = make_url(database_url).database
    try:
        connection = psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=3
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unreachable; start it or set DATABASE_URL ({reason})")

    with connection:
        if drop_existing:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(
                    sql.Identifier(name)
                )
            )


def main() -> None:
    check_redis()
    create_database(drop_existing="--reset" in sys.argv)
    with create_app().app_context():
        upgrade_database()
        if db.session.scalar(select(User.id).limit(1)) is None:
            seed_database()
            db.session.commit()


if __name__ == "__main__":
    main()

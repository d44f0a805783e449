import os
from contextlib import contextmanager

import psycopg
from flask import has_request_context
from sqlalchemy import event, make_url

from tenring.extensions import db

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))


def build_database_url(name):
    return SERVER_URL.set(database=name).render_as_string(hide_password=False)


def execute_admin_statement(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database(name):
    execute_admin_statement(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
    try:
        yield build_database_url(name)
    finally:
        execute_admin_statement(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def record_statements():
    """Collect the SQL statements that requests execute."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        if has_request_context():
            statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)

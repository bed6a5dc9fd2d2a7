"""Administers the database that DATABASE_URL names, for the development scripts."""

import os
import sys

import psycopg
import typer
from psycopg import sql
from sqlalchemy import URL, make_url

CONNECT_TIMEOUT_SECONDS = 10

app = typer.Typer()


def get_database_url() -> URL:
    return make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql")


def open_connection(url: URL) -> psycopg.Connection:
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot connect to PostgreSQL at {url}. Start it, or set DATABASE_URL.\n{error}")


@app.command("check")
def check_server() -> None:
    """Fail unless the PostgreSQL server accepts a connection."""
    open_connection(get_database_url().set(database="postgres")).close()


@app.command("create")
def create_database() -> None:
    """Create the database unless it exists."""
    url = get_database_url()
    with open_connection(url.set(database="postgres")) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(url.database)))
        except psycopg.errors.InsufficientPrivilege:
            sys.exit(f"The PostgreSQL role {connection.info.user} needs the CREATEDB privilege.")


@app.command("drop")
def drop_database() -> None:
    """Drop the database if it exists."""
    url = get_database_url()
    with open_connection(url.set(database="postgres")) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(url.database)))


@app.command("count-projects")
def count_projects() -> None:
    """Print the number of imported projects."""
    with open_connection(get_database_url()) as connection:
        (project_count,) = connection.execute("SELECT count(*) FROM projects").fetchone()
    print(project_count)


if __name__ == "__main__":
    app()

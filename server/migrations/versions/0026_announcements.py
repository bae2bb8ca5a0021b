"""Announcements."""

from migrations.sql_script import execute_sql_script

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    execute_sql_script(__file__)

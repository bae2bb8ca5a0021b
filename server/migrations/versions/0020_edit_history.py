"""Repeatable creates and the history of replaced values."""

from migrations.sql_script import execute_sql_script

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    execute_sql_script(__file__)

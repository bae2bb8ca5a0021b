"""Deleted messages, replies, mentions, muting and group owners."""

from migrations.sql_script import execute_sql_script

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    execute_sql_script(__file__)

"""Conversations, messages and read marks."""

from migrations.sql_script import execute_sql_script

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    execute_sql_script(__file__)

"""Trigram indexes for searches of a whole facility."""

from migrations.sql_script import execute_sql_script

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    execute_sql_script(__file__)

"""Shift weeks, assignments and their published copies."""

from migrations.sql_script import execute_sql_script

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    execute_sql_script(__file__)

"""Shift types, staffing patterns and rules about people."""

from migrations.sql_script import execute_sql_script

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    execute_sql_script(__file__)

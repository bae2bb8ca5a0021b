"""Worked hours in the scheduling rules, and a faster duty board."""

from migrations.sql_script import execute_sql_script

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    execute_sql_script(__file__)

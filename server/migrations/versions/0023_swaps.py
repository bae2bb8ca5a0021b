"""Swaps, sick calls and the shared roster."""

from migrations.sql_script import execute_sql_script

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    execute_sql_script(__file__)

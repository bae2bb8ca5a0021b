"""Availability that reads only the requested period."""

from migrations.sql_script import execute_sql_script

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    execute_sql_script(__file__)

"""Checklists, task templates and their occurrences."""

from migrations.sql_script import execute_sql_script

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    execute_sql_script(__file__)

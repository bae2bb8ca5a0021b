"""Indexes and read policies for Home and the reports."""

from migrations.sql_script import execute_sql_script

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    execute_sql_script(__file__)

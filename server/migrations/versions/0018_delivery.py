"""Durable notifications and the mail queue."""

from migrations.sql_script import execute_sql_script

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    execute_sql_script(__file__)

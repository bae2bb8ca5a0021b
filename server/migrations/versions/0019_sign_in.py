"""Trusted phones and sign-in budgets."""

from migrations.sql_script import execute_sql_script

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    execute_sql_script(__file__)

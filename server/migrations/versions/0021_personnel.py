"""Employment history, the leave ledger and worked hours."""

from migrations.sql_script import execute_sql_script

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    execute_sql_script(__file__)

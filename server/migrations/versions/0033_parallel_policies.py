"""Read policies that allow a report's parallel scans."""

from migrations.sql_script import execute_sql_script

revision = "0033"
down_revision = "0032"


def upgrade() -> None:
    execute_sql_script(__file__)

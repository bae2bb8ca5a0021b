"""Tasks and their history."""

from migrations.sql_script import execute_sql_script

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    execute_sql_script(__file__)

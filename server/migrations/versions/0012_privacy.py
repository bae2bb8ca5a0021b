"""Privacy requests."""

from migrations.sql_script import execute_sql_script

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    execute_sql_script(__file__)

"""Cover requests and offers."""

from migrations.sql_script import execute_sql_script

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    execute_sql_script(__file__)

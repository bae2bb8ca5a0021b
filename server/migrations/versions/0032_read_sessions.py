"""An identity for each use of a connection, with or without a transaction."""

from migrations.sql_script import execute_sql_script

revision = "0032"
down_revision = "0031"


def upgrade() -> None:
    execute_sql_script(__file__)

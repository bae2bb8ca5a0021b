"""Identity functions that each run one query."""

from migrations.sql_script import execute_sql_script

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    execute_sql_script(__file__)

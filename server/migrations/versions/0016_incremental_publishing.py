"""Publishing a revision rewrites only the assignments that differ."""

from migrations.sql_script import execute_sql_script

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    execute_sql_script(__file__)

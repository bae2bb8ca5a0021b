"""The service publishes a week and then resolves its cover requests."""

from migrations.sql_script import execute_sql_script

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    execute_sql_script(__file__)

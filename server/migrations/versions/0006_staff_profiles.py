"""Staff photos and self-service profile edits."""

from migrations.sql_script import execute_sql_script

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    execute_sql_script(__file__)

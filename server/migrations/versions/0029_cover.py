"""Cover and leave."""

from migrations.sql_script import execute_sql_script

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    execute_sql_script(__file__)

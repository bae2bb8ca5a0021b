"""The asset register, calendar plans and response targets."""

from migrations.sql_script import execute_sql_script

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    execute_sql_script(__file__)

"""Uploaded files."""

from migrations.sql_script import execute_sql_script

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    execute_sql_script(__file__)

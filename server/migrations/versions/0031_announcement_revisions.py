"""Keeps the earlier texts, attachments and confirmations of a corrected announcement."""

from migrations.sql_script import execute_sql_script

revision = "0031"
down_revision = "0030"


def upgrade() -> None:
    execute_sql_script(__file__)

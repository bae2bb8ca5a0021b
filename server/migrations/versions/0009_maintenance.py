"""Tickets, materials, photos and plans."""

from migrations.sql_script import execute_sql_script

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    execute_sql_script(__file__)

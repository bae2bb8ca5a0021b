"""Facilities, staff, sign-in, outbox receipts, the audit log and the identity functions."""

from migrations.sql_script import execute_sql_script

revision = "0001"
down_revision = None


def upgrade() -> None:
    execute_sql_script(__file__)

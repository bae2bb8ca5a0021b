"""Leave, entitlements, absences and evaluations."""

from migrations.sql_script import execute_sql_script

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    execute_sql_script(__file__)

"""A fixed time zone, default leave by employment type, and the first counted day of hours."""

from migrations.sql_script import execute_sql_script

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    execute_sql_script(__file__)

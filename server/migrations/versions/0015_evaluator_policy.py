"""An evaluator policy that does not list every person for an admin."""

from migrations.sql_script import execute_sql_script

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    execute_sql_script(__file__)

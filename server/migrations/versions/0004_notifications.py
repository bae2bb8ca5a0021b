"""The notification inbox, toggles and push registrations."""

from migrations.sql_script import execute_sql_script

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    execute_sql_script(__file__)

"""${message}"""

from migrations.sql_script import execute_sql_script

revision = "${up_revision}"
down_revision = "${down_revision}"


def upgrade() -> None:
    execute_sql_script(__file__)

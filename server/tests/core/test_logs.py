import json
import logging

import pytest
from sqlalchemy.exc import DBAPIError

from koridor.core.logs import JsonFormatter


def format_record(**attributes):
    return JsonFormatter().format(logging.makeLogRecord(attributes))


@pytest.fixture
async def unique_violation_line(hospital, nurse, colleague):
    with pytest.raises(DBAPIError) as caught:
        await hospital.execute_owner_sql(
            "UPDATE staff_contacts SET email = :email WHERE staff_id = :id",
            email=nurse.email,
            id=colleague.id,
        )
    return format_record(exc_info=(caught.type, caught.value, caught.tb))


async def test_database_error_is_logged_without_its_detail(unique_violation_line, nurse):
    assert nurse.email not in unique_violation_line


async def test_database_error_is_logged_with_its_constraint(unique_violation_line):
    root_cause = json.loads(unique_violation_line)["errors"][-1]

    assert (root_cause["sqlstate"], root_cause["constraint_name"]) == (
        "23505",
        "staff_contacts_email_key",
    )


def test_message_is_cut_at_its_first_line():
    line = format_record(msg="Task exception was never retrieved\nKeyError('elif@example.org')")

    assert json.loads(line)["message"] == "Task exception was never retrieved"

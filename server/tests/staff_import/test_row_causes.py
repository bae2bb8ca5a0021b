import pytest

from koridor.staff_import.parser import parse_staff_file
from tests.support.staff_import import build_csv


def parse_single_row(header, value):
    cells = {"Name": "Deniz Ak", "Email": "deniz@example.org", header: value}
    return parse_staff_file(build_csv([cells.keys(), cells.values()])).rows[0]


@pytest.mark.parametrize(
    ("header", "value", "expected_cause"),
    [
        ("Name", "", ("missing_value", "full_name")),
        ("Name", "Deniz " * 21, ("too_long", "full_name")),
        ("Name", "Ay?e I??k", ("unreadable_characters", "full_name")),
        ("Email", "", ("missing_value", "email")),
        ("Email", "deniz@example", ("invalid_email", "email")),
        ("Email", "ayşe@example.org", ("invalid_email", "email")),
        ("Email", "a@example.org; b@example.org", ("invalid_email", "email")),
        ("Department", "#YOK", ("formula_error", "department")),
        ("Phone", "555 01 00", ("invalid_phone", "phone")),
        ("Phone", "9,05006E+11", ("phone_truncated", "phone")),
        ("Start date", "01/02/2024", ("ambiguous_date", "start_date")),
        ("Start date", "31.02.2024", ("invalid_date", "start_date")),
        ("Opening balance", "3,25", ("invalid_decimal", "opening_leave_days")),
        ("Employment type", "Stajyer", ("unknown_employment_type", "employment_type")),
        ("Role", "Hemşire", ("unknown_role", "roles")),
        ("Annual leave", "1.000", ("invalid_number", "annual_leave_days")),
        ("Weekly hours", "37,5", ("invalid_number", "weekly_hours")),
    ],
)
def test_invalid_cell_names_its_cause_and_column(header, value, expected_cause):
    row = parse_single_row(header, value)

    assert [(cause.code, cause.column) for cause in row.causes] == [expected_cause]


def test_cause_holds_the_value_and_the_range():
    row = parse_single_row("Annual leave", "400")

    assert row.causes[0].params == {"value": "400", "min": 0, "max": 365}


@pytest.mark.parametrize(
    ("value", "expected_days"), [("0", 0), ("14,00", 14), ("\uff11\uff14", 14), ("-", None)]
)
def test_leave_days_are_read_in_any_number_format(value, expected_days):
    row = parse_single_row("Annual leave", value)

    assert (row.annual_leave_days, row.causes) == (expected_days, [])


@pytest.mark.parametrize("value", ["TEKNİSYEN, Bölüm yöneticisi", "manager / Technician"])
def test_roles_are_read_in_either_language(value):
    assert parse_single_row("Role", value).roles == ["manager", "technician"]


def test_name_keeps_its_zero_width_non_joiner():
    assert parse_single_row("Name", "Ali\u200creza").full_name == "Ali\u200creza"


def test_both_rows_of_a_repeated_address_are_rejected():
    content = b"Name,Email\nDeniz Ak,deniz@example.org\nDeniz Kara,DENIZ@example.org\n"

    causes = [row.causes[0] for row in parse_staff_file(content).rows]

    assert [(cause.code, cause.params["otherRowNumber"]) for cause in causes] == [
        ("duplicate_email", 3),
        ("duplicate_email", 2),
    ]


def test_unquoted_delimiter_rejects_the_row():
    row = parse_staff_file(b"Email,Name,Title\ndeniz@example.org,Ak, Deniz,Nurse\n").rows[0]

    assert [cause.code for cause in row.causes] == ["extra_cells"]

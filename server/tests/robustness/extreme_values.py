"""Values on both sides of the limits of the schemas, Python and PostgreSQL."""

import json
from base64 import urlsafe_b64encode
from uuid import UUID

NIL_ID = str(UUID(int=0))
WRONG_TYPES = [None, {"0": []}]
# The Socket.IO parser drops a packet with an integer of more than 100 characters.
OUT_OF_RANGE_NUMBERS = [2**31, 2**63, 10**98, -(10**98), float("inf"), float("nan")]
TEXTS = ["", "a\x00b", "\ud800", "a\r\n\x1b\uffff{0}%_'\"\\"]
VALUES_BY_FORMAT = {
    "uuid": [NIL_ID, "\x00"],
    "email": ["a\x00@example.org", "\ud800@example.org", "ş@örnek.example.org", "a@" + "b." * 200],
    "date": ["0001-01-01", "2000-01-01", "2099-12-31", "9999-12-31", "0000-01-01", 10**98],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "2000-01-01T00:00:00Z",
        "2099-12-31T23:59:59.999999Z",
        "9999-12-31T23:59:59-23:59",
        "2030-01-01T00:00:00",
        10**98,
    ],
}
# Every list is sorted by an id, after a timestamp or a date, after an optional rank.
CURSORS = [
    urlsafe_b64encode(json.dumps([*sort_values, NIL_ID]).encode()).decode()
    for sort_values in (
        [],
        ["\x00"],
        ["9999-12-31"],
        ["9999-12-31T23:59:59-23:59"],
        [0, "9999-12-31T23:59:59-23:59"],
        [2**63, "2030-01-01T00:00:00Z"],
    )
]
VALUES_BY_NAME = {
    "cursor": CURSORS,
    "labourCost": ["99999999.99", "1e999", "NaN"],
    "quantity": ["0", "999999.999"],
    "unitCost": ["99999999.9999"],
    "period": ["2099-Q4", "9999-Q4"],
    "search": ["#" + "9" * 100, "²"],
    "timeZone": ["Pacific/Kiritimati", "Europe/Nowhere", "America/Indiana", "Europe/\x00"],
}
EXTREME_PERIODS = [
    {
        "weekStart": week_start,
        "date": day,
        "startAt": f"{day}T08:00:00Z",
        "endAt": f"{day}T23:59:59Z",
    }
    for week_start, day in (
        ("1999-12-27", "2000-01-01"),
        ("2000-01-03", "2000-01-03"),
        ("2099-12-28", "2099-12-31"),
        ("9999-12-27", "9999-12-31"),
    )
]


def list_typed_values(schema):
    match schema:
        case {"enum": options}:
            return [*options, "\x00"]
        case {"format": string_format} if string_format in VALUES_BY_FORMAT:
            return VALUES_BY_FORMAT[string_format]
        case {"type": "string"}:
            # Lower-casing İ gives two code points.
            longest_text = "İ" * schema.get("maxLength", 400)
            return [*TEXTS, longest_text, longest_text + "9"]
        case {"type": "integer"}:
            maximum = int(schema.get("maximum") or schema["exclusiveMaximum"] - 1)
            return [maximum, *OUT_OF_RANGE_NUMBERS]
        case {"type": "boolean"}:
            return [True, False]
    return [[], {}]


def list_extreme_values(schema, name):
    return [*WRONG_TYPES, *list_typed_values(schema), *VALUES_BY_NAME.get(name, [])]

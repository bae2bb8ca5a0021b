"""The case files in /test-cases, which Jest runs too."""

import json
from pathlib import Path

import pytest

CASES_DIRECTORY = Path(__file__).parents[3] / "test-cases"


def parametrize_cases(file_stem):
    """Run a test once for each entry of the file, which it receives as `case`."""
    cases = json.loads((CASES_DIRECTORY / f"{file_stem}.json").read_text(encoding="utf-8"))
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["name"])

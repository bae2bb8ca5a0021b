import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from koridor.leave.ledger import Ledger, calculate_ledger

YEARS = range(2025, 2029)


def list_remaining_days(policy, **overrides):
    defaults = {
        "entitlements": {2025: 20},
        "policies": dict.fromkeys(YEARS, policy),
        "opening_difference": 0,
    }
    balances = calculate_ledger(Ledger(**defaults | overrides), YEARS[-1])
    return [balance.remaining_days for balance in balances]


@pytest.mark.parametrize(
    ("policy", "expected_days"),
    [("none", [5, 20, 20, 20]), ("one_year", [5, 25, 40, 40]), ("no_expiry", [5, 25, 45, 65])],
)
def test_unused_days_follow_the_policy(policy, expected_days):
    assert list_remaining_days(policy, used_days={2025: 15}) == expected_days


def test_oldest_days_are_used_first():
    assert list_remaining_days("one_year", used_days={2026: 25}) == [20, 15, 35, 40]


def test_first_year_carries_nothing_without_an_opening_balance():
    assert list_remaining_days("no_expiry", opening_difference=None) == [20, 20, 40, 60]


def test_older_days_in_an_opening_balance_lapse_first():
    assert list_remaining_days("one_year", opening_difference=8) == [28, 40, 40, 40]


def test_opening_balance_deducts_leave_taken_on_paper():
    assert list_remaining_days("no_expiry", opening_difference=-12) == [8, 28, 48, 68]


def test_correction_flows_through_to_later_years():
    assert list_remaining_days("no_expiry", adjustments={2026: -3}) == [20, 37, 57, 77]


def test_overdrawn_year_reduces_the_next():
    assert list_remaining_days("one_year", used_days={2025: 22}) == [-2, 18, 38, 40]


@settings(derandomize=True, max_examples=50, deadline=None)
@given(st.dictionaries(st.sampled_from(YEARS), st.integers(0, 60)))
def test_without_expiry_no_day_is_lost_or_gained(used_days):
    assert list_remaining_days("no_expiry", used_days=used_days)[-1] == 80 - sum(used_days.values())

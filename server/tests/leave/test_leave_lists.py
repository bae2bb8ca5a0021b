import pytest

from tests.support.leave import create_approved_leave, create_pending_leave, set_leave_clock

STAFF_PATHS = ["/leave/requests", "/leave/balances", "/absences"]


@pytest.mark.usefixtures("pending_leave_id")
async def test_offline_set_of_a_manager_holds_only_their_own_requests(manager):
    await create_pending_leave(manager, "2027-04-05", "2027-04-06", note="Congress")

    requests = (await manager.get_json("/leave/offline-set"))["requests"]

    assert [request["note"] for request in requests] == ["Congress"]


@pytest.mark.usefixtures("balance_of_four_days")
async def test_pending_days_do_not_reduce_the_balance(nurse):
    await create_pending_leave(nurse, "2027-02-08", "2027-02-10")

    balances = (await nurse.get_json("/leave/offline-set"))["balances"]

    assert balances[1] == {
        "year": 2027,
        "entitledDays": 14,
        "carriedDays": 0,
        "adjustedDays": 0,
        "approvedDays": 10,
        "pendingDays": 3,
        "remainingDays": 4,
    }


async def test_year_starts_in_the_facility_time_zone(nurse, monkeypatch):
    set_leave_clock(monkeypatch, "2027-12-31T21:30Z")

    calendar = (await nurse.get_json("/leave/offline-set"))["calendar"]

    assert (calendar["minDate"], calendar["maxDate"]) == ("2027-01-01", "2029-12-31")


async def test_calendar_day_counting_lists_no_day_weights(nurse):
    assert (await nurse.get_json("/leave/offline-set"))["calendar"]["dayWeights"] == []


@pytest.mark.usefixtures("working_day_counting")
async def test_working_day_counting_lists_the_days_that_cost_less(nurse):
    day_weights = (await nurse.get_json("/leave/offline-set"))["calendar"]["dayWeights"]

    assert [entry for entry in day_weights if "2027-10-25" <= entry["date"] <= "2027-10-31"] == [
        {"date": "2027-10-28", "weight": 0.5},
        {"date": "2027-10-29", "weight": 0},
        {"date": "2027-10-31", "weight": 0},
    ]


async def test_calendar_names_holidays_in_both_languages(nurse):
    holidays = (await nurse.get_json("/leave/offline-set"))["calendar"]["holidays"]

    assert {
        "date": "2027-10-29",
        "turkishName": "Cumhuriyet Bayramı",
        "englishName": "Republic Day",
    } in holidays


@pytest.mark.usefixtures("pending_leave_id")
async def test_history_pages_from_the_latest_start_date(manager, nurse):
    await create_pending_leave(nurse, "2027-04-05", "2027-04-06")

    first_page = await manager.get_json("/leave/requests", staffId=nurse.id, limit=1)
    second_page = await manager.get_json(
        "/leave/requests", staffId=nurse.id, cursor=first_page["nextCursor"]
    )

    items = first_page["items"] + second_page["items"]
    assert [request["startDate"] for request in items] == ["2027-04-05", "2027-02-08"]


async def test_month_lists_the_leave_that_shares_a_day_with_it(manager, nurse):
    await create_pending_leave(nurse, "2027-01-29", "2027-01-30")
    await create_pending_leave(nurse, "2027-01-31", "2027-02-01")
    await create_pending_leave(nurse, "2027-02-28", "2027-03-01")
    await create_pending_leave(nurse, "2027-03-02", "2027-03-03")

    page = await manager.get_json(
        "/leave/requests", startDate="2027-02-01", endDate="2027-02-28", order="ascending"
    )

    assert [request["startDate"] for request in page["items"]] == ["2027-01-31", "2027-02-28"]


async def test_longest_leave_is_listed_on_its_last_day(manager, nurse):
    request_id = await create_pending_leave(nurse, "2028-01-01", "2028-12-31", type="unpaid")

    page = await manager.get_json("/leave/requests", startDate="2028-12-31")

    assert [request["id"] for request in page["items"]] == [request_id]


@pytest.mark.usefixtures("pending_leave_id")
async def test_list_filters_by_status(manager, colleague):
    await create_approved_leave(manager, colleague, "2027-02-08", "2027-02-12")

    page = await manager.get_json("/leave/requests", statuses=["approved"])

    assert [request["staffId"] for request in page["items"]] == [colleague.id]


@pytest.mark.usefixtures("pending_leave_id")
async def test_list_filters_by_department(hospital, admin, other_department_nurse):
    await create_pending_leave(other_department_nurse, "2027-02-08", "2027-02-12")

    page = await admin.get_json("/leave/requests", departmentId=hospital.other_department_id)

    assert [request["staffId"] for request in page["items"]] == [other_department_nurse.id]


@pytest.mark.parametrize("path", STAFF_PATHS)
async def test_colleague_is_rejected_the_records_of_a_nurse(colleague, nurse, path):
    assert (await colleague.get(path, params={"staffId": nurse.id})).status_code == 403


@pytest.mark.parametrize("path", STAFF_PATHS)
async def test_admin_of_another_facility_finds_no_staff(other_facility_admin, nurse, path):
    assert (await other_facility_admin.get(path, params={"staffId": nurse.id})).status_code == 404


@pytest.mark.usefixtures("pending_leave_id", "absence_id")
@pytest.mark.parametrize("path", ["/leave/requests", "/absences"])
async def test_unfiltered_list_of_a_colleague_is_empty(colleague, path):
    assert (await colleague.get_json(path))["items"] == []


async def test_nurse_is_rejected_the_list_of_a_department(hospital, nurse):
    response = await nurse.get("/leave/requests", params={"departmentId": hospital.department_id})

    assert response.status_code == 403

import pytest

from tests.support.evaluations import evaluate_user


@pytest.mark.usefixtures("evaluation_id")
async def test_list_pages_from_the_latest_quarter(manager, nurse):
    await evaluate_user(manager, nurse, period="2027-Q1")

    first_page = await nurse.get_json("/evaluations", staffId=nurse.id, limit=1)
    second_page = await nurse.get_json(
        "/evaluations", staffId=nurse.id, cursor=first_page["nextCursor"]
    )

    items = first_page["items"] + second_page["items"]
    assert [evaluation["period"] for evaluation in items] == ["2027-Q1", "2026-Q4"]


@pytest.mark.usefixtures("evaluation_id")
async def test_trend_averages_the_evaluators_of_a_quarter(admin, nurse):
    await evaluate_user(admin, nurse, quality=5, punctuality=3, initiative=1)

    assert await nurse.get_json("/evaluations/trend", staffId=nurse.id) == [
        {
            "period": "2026-Q4",
            "evaluationCount": 2,
            "quality": 4.5,
            "punctuality": 3.5,
            "teamwork": 4,
            "initiative": 2.5,
            "averageScore": 3.63,
        }
    ]


async def test_trend_holds_the_last_eight_quarters_from_the_oldest(manager, nurse):
    for year in (2024, 2025, 2026):
        for quarter in (1, 2, 3, 4):
            await evaluate_user(manager, nurse, period=f"{year}-Q{quarter}")

    trend = await manager.get_json("/evaluations/trend", staffId=nurse.id)

    assert (len(trend), trend[0]["period"], trend[-1]["period"]) == (8, "2025-Q1", "2026-Q4")


@pytest.mark.parametrize("path", ["/evaluations", "/evaluations/trend"])
async def test_colleague_is_rejected_the_evaluations_of_a_nurse(colleague, nurse, path):
    assert (await colleague.get(path, params={"staffId": nurse.id})).status_code == 403


async def test_colleague_cannot_open_an_evaluation(colleague, evaluation_id):
    assert (await colleague.get(f"/evaluations/{evaluation_id}")).status_code == 403

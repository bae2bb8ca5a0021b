from uuid import uuid4

import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.evaluations import build_scores, evaluate_user


async def test_nurse_reads_their_evaluation(nurse, evaluation_id):
    assert (await nurse.get_json(f"/evaluations/{evaluation_id}"))["comment"] == "Reliable"


async def test_average_score_is_the_mean_of_the_criteria(manager, nurse):
    response = await evaluate_user(manager, nurse, quality=5, initiative=2)

    assert response.json()["averageScore"] == 3.75


@pytest.mark.parametrize("score", [0, 6, 3.5, True, None])
async def test_score_must_be_an_integer_from_one_to_five(manager, nurse, score):
    response = await evaluate_user(manager, nurse, teamwork=score)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "teamwork"})


@pytest.mark.parametrize("period", ["2026-Q0", "2026-Q5", "2026-4", "1999-Q1", "2026-Q4\n"])
async def test_period_must_be_a_quarter(manager, nurse, period):
    response = await evaluate_user(manager, nurse, period=period)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "period"})


async def test_current_quarter_can_be_evaluated(manager, nurse):
    assert (await evaluate_user(manager, nurse, period="2027-Q1")).status_code == 201


async def test_future_quarter_is_rejected(manager, nurse):
    response = await evaluate_user(manager, nurse, period="2027-Q2")

    assert response.json()["code"] == "evaluation_in_future"


async def test_second_evaluation_of_a_quarter_names_the_first(manager, nurse, evaluation_id):
    error = (await evaluate_user(manager, nurse)).json()

    assert (error["code"], error["params"]["evaluationId"]) == ("evaluation_exists", evaluation_id)


async def test_self_evaluation_is_rejected(admin):
    assert (await evaluate_user(admin, admin)).json()["code"] == "self_evaluation"


async def test_colleague_cannot_evaluate(colleague, nurse):
    assert (await evaluate_user(colleague, nurse)).status_code == 403


async def test_manager_of_another_department_cannot_evaluate(other_department_manager, nurse):
    assert (await evaluate_user(other_department_manager, nurse)).status_code == 403


async def test_deactivated_staff_cannot_be_evaluated(hospital, manager, nurse):
    await hospital.deactivate_user(nurse)

    assert (await evaluate_user(manager, nurse)).json()["code"] == "staff_inactive"


async def test_evaluator_corrects_the_scores(manager, evaluation_id):
    scores = {"quality": 1, "punctuality": 2, "teamwork": 3, "initiative": 5}

    await manager.put(f"/evaluations/{evaluation_id}", json={"scores": scores})

    assert (await manager.get_json(f"/evaluations/{evaluation_id}"))["scores"] == scores


async def test_admin_cannot_change_the_evaluation_of_a_manager(admin, evaluation_id):
    response = await admin.put(f"/evaluations/{evaluation_id}", json={"scores": build_scores()})

    assert response.status_code == 403


async def test_evaluator_deletes_an_evaluation(manager, nurse, evaluation_id):
    await manager.delete(f"/evaluations/{evaluation_id}")

    assert (await manager.get_json("/evaluations", staffId=nurse.id))["items"] == []


async def test_nurse_cannot_delete_their_evaluation(nurse, evaluation_id):
    assert (await nurse.delete(f"/evaluations/{evaluation_id}")).status_code == 403


@pytest.mark.usefixtures("evaluation_id")
async def test_nurse_updates_no_evaluation_row(nurse):
    assert await nurse.execute_sql("UPDATE evaluations SET quality = 5") == 0


@pytest.mark.usefixtures("evaluation_id")
async def test_manager_cannot_insert_a_row_as_another_evaluator(admin, manager):
    with pytest.raises(DBAPIError, match="row-level security"):
        await manager.execute_sql(
            "INSERT INTO evaluations SELECT gen_random_uuid(), facility_id, staff_id,"
            " :evaluator_id, period, 1, 1, 1, 1, null, now() FROM evaluations",
            evaluator_id=admin.id,
        )


@pytest.mark.usefixtures("evaluation_id")
async def test_comment_is_encrypted_at_rest(manager):
    [(stored_comment,)] = await manager.execute_sql("SELECT encrypted_comment FROM evaluations")

    assert b"Reliable" not in stored_comment


async def test_repeated_evaluation_gives_the_first_result(manager, nurse):
    values = {
        "id": str(uuid4()),
        "staffId": nurse.id,
        "period": "2026-Q1",
        "scores": build_scores(),
    }

    results = [(await manager.post("/evaluations", json=values)).json() for _ in range(2)]

    assert [result["id"] for result in results] == [values["id"], values["id"]]

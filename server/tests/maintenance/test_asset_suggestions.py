import pytest

from tests.support.maintenance import close_ticket, create_ticket


@pytest.fixture
def list_suggestions(hospital):
    async def list_user_suggestions(user, search):
        return await user.get_json(
            "/tickets/asset-suggestions", departmentId=hospital.department_id, search=search
        )

    return list_user_suggestions


async def test_spellings_of_one_asset_give_one_suggestion(hospital, nurse, list_suggestions):
    for asset in ("infuzyon pompasi", "İnfüzyon pompası", "Lavabo"):
        await create_ticket(nurse, hospital.department_id, asset=asset)

    suggestions = await list_suggestions(nurse, "POMPA")

    assert [suggestion["asset"] for suggestion in suggestions] == ["İnfüzyon pompası"]


async def test_exact_match_precedes_more_recent_assets(hospital, nurse, list_suggestions):
    for asset in ("Pump 1", "Pump 11", "Pump 12"):
        await create_ticket(nurse, hospital.department_id, asset=asset)

    suggestions = await list_suggestions(nurse, "pump 1")

    assert [suggestion["asset"] for suggestion in suggestions] == ["Pump 1", "Pump 12", "Pump 11"]


async def test_empty_search_lists_eight_assets(hospital, nurse, list_suggestions):
    for index in range(9):
        await create_ticket(nurse, hospital.department_id, asset=f"Bed {index}")

    assert len(await list_suggestions(nurse, "")) == 8


async def test_open_ticket_is_reported_despite_a_newer_closed_one(
    hospital, manager, ticket_id, list_suggestions
):
    await close_ticket(manager, await create_ticket(manager, hospital.department_id))

    (suggestion,) = await list_suggestions(manager, "infusion pump 12")

    assert suggestion["openTicket"]["id"] == ticket_id


async def test_asset_with_only_closed_tickets_has_no_open_ticket(
    manager, ticket_id, list_suggestions
):
    await close_ticket(manager, ticket_id)

    (suggestion,) = await list_suggestions(manager, "pump")

    assert suggestion["openTicket"] is None


@pytest.mark.usefixtures("ticket_id")
async def test_hidden_tickets_give_no_suggestion(other_department_nurse, list_suggestions):
    assert await list_suggestions(other_department_nurse, "pump") == []

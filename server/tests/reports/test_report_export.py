from koridor.assets.models import MaintenanceCategory
from koridor.core.schemas import Language
from koridor.reports.export_labels import LABELS
from tests.support.reports import MARCH, insert_task, insert_ticket


async def export_lines(user, language):
    response = await user.get("/reports/export", params={**MARCH, "language": language})
    return response.raise_for_status().content.decode().splitlines()


async def test_export_starts_with_a_byte_order_mark_and_its_filters(manager):
    assert (await export_lines(manager, "en"))[:5] == [
        '\ufeff"Facility","Test Hospital"',
        '"Department","Intensive Care"',
        '"From","2026-03-01"',
        '"To","2026-03-31"',
        '"Currency","TRY"',
    ]


async def test_turkish_export_has_semicolons_and_decimal_commas(hospital, manager):
    await insert_ticket(hospital, manager, labour_cost="500", materials=[("2", "75.50")])

    assert '"Tıbbi cihaz";"1";"500,00";"151,00";"651,00"' in await export_lines(manager, "tr")


async def test_person_row_has_counts_and_percentages(hospital, manager, nurse):
    for completed_at in ("2026-03-09", "2026-03-11", None):
        await insert_task(
            hospital, manager, due_at="2026-03-10", completed_at=completed_at, assignee_id=nurse.id
        )

    assert '"Deniz Ak","3","2","66.7","2","1","50.0"' in await export_lines(manager, "en")


async def test_rate_with_a_zero_denominator_is_an_empty_cell(manager):
    assert '"Total","","0","0","","0","0",""' in await export_lines(manager, "en")


async def test_department_named_like_a_formula_exports_as_text(hospital, admin):
    await admin.execute_sql(
        "UPDATE departments SET name = '=1+1' WHERE id = :id", id=hospital.department_id
    )
    await insert_ticket(hospital, admin, labour_cost="10")

    assert '"\'=1+1","1","10.00","0.00","10.00"' in await export_lines(admin, "en")


async def test_export_is_audited(admin, manager):
    await export_lines(manager, "en")

    (event,) = (await admin.get_json("/audit-events"))["items"]

    assert (event["action"], event["actorId"], event["details"]) == (
        "report_exported",
        manager.id,
        MARCH,
    )


def test_both_languages_have_the_same_labels():
    assert LABELS[Language.TURKISH].keys() == LABELS[Language.ENGLISH].keys()


def test_every_maintenance_category_has_a_label():
    assert set(MaintenanceCategory) - LABELS[Language.ENGLISH].keys() == set()

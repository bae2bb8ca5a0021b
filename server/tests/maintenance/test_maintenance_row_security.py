from datetime import date

import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.files import upload_image
from tests.support.maintenance import close_ticket, insert_plan

TABLES = ["tickets", "ticket_materials", "ticket_photos", "ticket_events", "maintenance_plans"]
INSERT_MATERIAL = (
    "INSERT INTO ticket_materials SELECT gen_random_uuid(), facility_id, id, 'Screw', 4, 'pcs',"
    " 2.5, now(), now(), '{}', 1 FROM tickets"
)
INSERT_PHOTO = (
    "INSERT INTO ticket_photos"
    " SELECT :file_id, facility_id, id, :slot_index, get_current_staff_id(), now() FROM tickets"
)


@pytest.fixture
async def populated_tables(hospital, material_id, photo_file_id):
    await insert_plan(hospital, next_due=date(2090, 1, 1))


async def list_readable_tables(user):
    return [table for table in TABLES if await user.execute_sql(f"SELECT 1 FROM {table}")]


@pytest.mark.usefixtures("populated_tables")
async def test_department_technicians_and_admin_read_every_table(
    colleague, other_technician, admin
):
    for user in (colleague, other_technician, admin):
        assert await list_readable_tables(user) == TABLES


@pytest.mark.usefixtures("populated_tables")
async def test_other_department_reads_no_rows(other_department_manager):
    assert await list_readable_tables(other_department_manager) == []


@pytest.mark.usefixtures("populated_tables")
@pytest.mark.parametrize("role", ["admin", "technician"])
async def test_other_facility_reads_no_rows(other_hospital, role):
    user = await other_hospital.create_user(roles=[role], department_id=None)

    assert await list_readable_tables(user) == []


@pytest.mark.usefixtures("populated_tables")
@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE tickets SET labour_cost = 1",
        "UPDATE ticket_materials SET quantity = 1",
        "DELETE FROM ticket_materials",
        "DELETE FROM ticket_photos",
    ],
)
class TestTicketWrites:
    async def test_editor_changes_the_row(self, technician, statement):
        assert await technician.execute_sql(statement) == 1

    async def test_department_member_changes_no_row(self, colleague, statement):
        assert await colleague.execute_sql(statement) == 0

    async def test_other_technician_changes_no_row(self, other_technician, statement):
        assert await other_technician.execute_sql(statement) == 0

    async def test_other_facility_changes_no_row(self, other_facility_admin, statement):
        assert await other_facility_admin.execute_sql(statement) == 0

    async def test_closed_ticket_is_read_only(self, admin, ticket_id, statement):
        await close_ticket(admin, ticket_id)

        # The ticket's row passes its policy, so that it can be linked, and a trigger rejects it.
        if statement.startswith("UPDATE tickets "):
            with pytest.raises(DBAPIError, match="may change"):
                await admin.execute_sql(statement)
        else:
            assert await admin.execute_sql(statement) == 0


@pytest.mark.usefixtures("populated_tables")
async def test_nurse_updates_no_plan(nurse):
    assert await nurse.execute_sql("UPDATE maintenance_plans SET is_active = false") == 0


@pytest.mark.usefixtures("ticket_id")
async def test_reporter_cannot_update_the_urgency(nurse):
    with pytest.raises(DBAPIError, match="may change"):
        await nurse.execute_sql("UPDATE tickets SET urgency = 'critical'")


@pytest.mark.usefixtures("reported_ticket_id")
async def test_reporter_cannot_claim(nurse):
    with pytest.raises(DBAPIError, match="may change"):
        await nurse.execute_sql(
            "UPDATE tickets SET status = 'assigned', technician_id = :id", id=nurse.id
        )


@pytest.mark.usefixtures("reported_ticket_id")
async def test_claim_cannot_change_other_columns(technician):
    with pytest.raises(DBAPIError, match="may change"):
        await technician.execute_sql(
            "UPDATE tickets SET status = 'assigned', technician_id = :id, labour_cost = 9",
            id=technician.id,
        )


@pytest.mark.usefixtures("ticket_id")
async def test_report_cannot_name_another_reporter(colleague):
    with pytest.raises(DBAPIError, match="row-level security"):
        await colleague.execute_sql(
            "INSERT INTO tickets (id, facility_id, department_id, asset, category, description,"
            " urgency, status, reporter_id, labour_cost, reported_at, updated_at, field_updated_at,"
            " version) SELECT gen_random_uuid(), facility_id, department_id, asset, category, '',"
            " urgency, 'reported', reporter_id, 0, now(), now(), '{}', 1 FROM tickets"
        )


@pytest.mark.usefixtures("ticket_id")
@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE tickets SET materials_cost = 1",
        "UPDATE tickets SET number = 7",
        "DELETE FROM tickets",
        "DELETE FROM ticket_events",
        "UPDATE ticket_events SET at = now()",
    ],
)
async def test_derived_columns_and_history_are_not_writable(admin, statement):
    with pytest.raises(DBAPIError, match="permission denied"):
        await admin.execute_sql(statement)


@pytest.mark.usefixtures("ticket_id")
async def test_resolved_status_requires_a_resolution(admin):
    with pytest.raises(DBAPIError, match="check constraint"):
        await admin.execute_sql("UPDATE tickets SET status = 'resolved', resolved_at = now()")


@pytest.mark.usefixtures("ticket_id")
async def test_database_maintains_the_total(technician):
    await technician.execute_sql(INSERT_MATERIAL)

    assert await technician.execute_sql("SELECT total_cost::text FROM tickets") == [("10.00",)]


async def test_material_cannot_be_inserted_into_a_closed_ticket(admin, ticket_id):
    await close_ticket(admin, ticket_id)

    with pytest.raises(DBAPIError, match="row-level security"):
        await admin.execute_sql(INSERT_MATERIAL)


@pytest.mark.usefixtures("ticket_id")
async def test_photo_must_be_a_file_of_its_ticket(nurse):
    file_id = await upload_image(nurse)

    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(INSERT_PHOTO, file_id=file_id, slot_index=0)


async def test_database_has_no_slot_for_a_sixth_photo(nurse, photo_file_id):
    with pytest.raises(DBAPIError, match="slot_index_check"):
        await nurse.execute_sql(INSERT_PHOTO, file_id=photo_file_id, slot_index=5)

from datetime import timedelta

from koridor.core.clock import get_current_time
from tests.robustness.access_rules import ADMIN, ANY_USER, DEPARTMENT, MANAGERS, SELF, Rule
from tests.support import cover
from tests.support.shifts import MONDAY, Week
from tests.support.users import get_id

RULES = [
    Rule(
        "cover request: read",
        DEPARTMENT,
        operations=["getCoverRequest"],
        statements=["SELECT 1 FROM cover_requests WHERE staff_id = :staffId"],
        lists={"listCoverRequests": "requestId"},
    ),
    Rule(
        "cover request: ask",
        MANAGERS | SELF,
        operations=["createCoverRequest", "getCoverOptions", "cancelCoverRequest"],
    ),
    Rule("cover request: offer", DEPARTMENT - SELF, operations=["offerCover"]),
    Rule("cover request: decline", {"colleague"}, operations=["declineCoverRequest"]),
    Rule("cover request: agree", SELF, operations=["agreeToSwap"]),
    Rule(
        "cover request: decide",
        MANAGERS,
        operations=["listCoverCandidates", "acceptCoverOffer", "rejectCoverOffer"],
        statements=["UPDATE cover_offers SET status = 'rejected' WHERE staff_id = :memberIds"],
    ),
    Rule("cover request: withdraw an offer", DEPARTMENT, operations=["withdrawCoverOffer"]),
    Rule("sick call", MANAGERS, operations=["recordSickCall", "listSickCallShifts"]),
    Rule("duty board", ANY_USER, operations=["getDutyBoard"]),
    Rule("unshared roster", MANAGERS, operations=["listSharedShifts", "setDepartmentPhone"]),
    Rule("roster sharing", ADMIN | {"other_facility_admin"}, operations=["setRosterSharing"]),
]


async def add_records(dataset, hospital, *, admin, manager, nurse, colleague, **_):
    week = Week(manager, hospital.department_id, MONDAY - timedelta(weeks=1))
    requested_shift_id = await week.create_shift(leader=nurse)
    invited_shift_id = await week.create_shift("Wed 08:00-16:00", leader=nurse)
    shift_id = await week.create_shift("Fri 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)
    request_id = get_id(await cover.post_request(nurse, requested_shift_id))
    await cover.offer_cover(f"/cover-requests/{request_id}", colleague)
    invitation = await cover.post_request(nurse, invited_shift_id, inviteeId=colleague.id)
    dataset.add_values("cover", requestId=request_id, shiftId=shift_id)
    dataset.add_values("declineCoverRequest", requestId=get_id(invitation))
    dataset.add_values("acceptCoverOffer", "agreeToSwap", "rejectCoverOffer", staffId=colleague.id)
    sick_date = f"{get_current_time().year + 1}-11-15"
    dataset.add_values("recordSickCall", startDate=sick_date, endDate=sick_date)
    dataset.add_values("setDepartmentPhone", phone="0312 555 01 00")

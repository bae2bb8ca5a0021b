from datetime import timedelta

from tests.robustness.access_rules import DEPARTMENT, MANAGERS, SELF, Rule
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
        operations=["createCoverRequest", "cancelCoverRequest"],
    ),
    Rule("cover request: offer", DEPARTMENT - SELF, operations=["offerCover"]),
    Rule(
        "cover request: decide",
        MANAGERS,
        operations=["listCoverCandidates", "acceptCoverOffer"],
        statements=[
            "UPDATE cover_requests SET status = 'accepted', replacement_id = :memberIds"
            " WHERE staff_id = :staffId"
        ],
    ),
    Rule("cover request: withdraw an offer", DEPARTMENT, operations=["withdrawCoverOffer"]),
]


async def add_records(dataset, hospital, *, admin, manager, nurse, colleague, **_):
    week = Week(manager, hospital.department_id, MONDAY - timedelta(weeks=1))
    requested_shift_id = await week.create_shift(leader=nurse)
    shift_id = await week.create_shift("Fri 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)
    request_id = get_id(await cover.post_request(nurse, requested_shift_id))
    await cover.offer_cover(f"/cover-requests/{request_id}", colleague)
    dataset.add_values("cover", requestId=request_id, shiftId=shift_id)
    dataset.add_values("acceptCoverOffer", staffId=colleague.id)

from koridor.core.personal_data import (
    FACILITY_ID,
    PersonalData,
    Section,
    TextSource,
)
from koridor.cover.models import CoverOffer, CoverRequest

PERSONAL_DATA = PersonalData(
    sections={
        "coverRequests": Section(CoverRequest.staff_id),
        "createdCoverRequests": Section(CoverRequest.created_by, ("id", "created_at")),
        "coveredShifts": Section(
            CoverRequest.replacement_id, ("id", "start_at", "end_at", "status")
        ),
        "coverInvitations": Section(
            CoverRequest.invitee_id, ("id", "start_at", "end_at", "status")
        ),
        "approvedCoverRequests": Section(CoverRequest.approver_id, ("id", "start_at", "end_at")),
        "coverOffers": Section(CoverOffer.staff_id),
    },
    text_sources=[TextSource(CoverRequest.facility_id == FACILITY_ID, [CoverRequest.location])],
)

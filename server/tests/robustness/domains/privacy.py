from tests.robustness.access_rules import ADMIN, ANY_USER, SELF, Rule
from tests.support import privacy

RULES = [
    Rule(
        "privacy request: read",
        ADMIN | SELF,
        statements=["SELECT 1 FROM privacy_requests WHERE staff_id = :staffId"],
    ),
    Rule(
        "privacy request: ask",
        SELF,
        operations=["withdrawPrivacyRequest"],
        statements=[
            "INSERT INTO privacy_requests"
            " VALUES (gen_random_uuid(), :facilityId, :staffId, 'deletion', 'pending', now())"
        ],
    ),
    Rule("privacy request: complete", ADMIN, operations=["completePrivacyRequest"]),
    Rule("own privacy request: create", ANY_USER, operations=["createPrivacyRequest"]),
    Rule("personal data: download", ADMIN | SELF, operations=["exportPersonalData"]),
    Rule("privacy requests: list", ADMIN | SELF, lists={"listPrivacyRequests": "requestId"}),
]


async def add_records(dataset, hospital, *, admin, nurse, **_):
    completed_id = await privacy.create_completed_request(nurse, "data", admin=admin)
    dataset.add_values("privacy", requestId=await privacy.create_request(nurse, "data"))
    dataset.add_values("createPrivacyRequest", kind="deletion")
    dataset.add_values("exportPersonalData", requestId=completed_id)

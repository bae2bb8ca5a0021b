"""A facility in which every operation has a valid request."""

from collections import defaultdict

from koridor.core.clock import get_current_time
from tests.robustness.domains import (
    announcements,
    assets,
    auth,
    chat,
    checks,
    cover,
    directory,
    leave,
    maintenance,
    notifications,
    privacy,
    reports,
    rosters,
    shifts,
    tasks,
)
from tests.support.hospital import create_test_hospital

# In the order in which their records are added.
POPULATED_DOMAINS = (
    directory,
    auth,
    tasks,
    checks,
    shifts,
    rosters,
    cover,
    assets,
    maintenance,
    chat,
    announcements,
    leave,
    privacy,
    notifications,
)
ACCESS_RULES = [rule for domain in (*POPULATED_DOMAINS, reports) for rule in domain.RULES]


class Dataset:
    """The records belong to the nurse and the nurse's department; `other_` users are outside it."""

    def __init__(self, hospital, users):
        self.hospital = hospital
        self.users = users
        self._values_by_scope = defaultdict(dict)

    def add_values(self, *scopes, **values):
        """Set field values for the named tags and operations, or with no scope for all."""
        for scope in scopes or [None]:
            self._values_by_scope[scope] |= values

    def get_common_values(self):
        return self._values_by_scope[None]

    def get_values(self, operation):
        by_scope = self._values_by_scope
        return self.get_common_values() | by_scope[operation.tag] | by_scope[operation.name]


async def create_dataset(app):
    hospital = await create_test_hospital(app)
    users = {
        "admin": await hospital.create_user(department_id=None, roles=["admin"]),
        "manager": await hospital.create_manager(hospital.department_id),
        "nurse": await hospital.create_user(department_id=hospital.department_id),
        "colleague": await hospital.create_user(department_id=hospital.department_id),
        "technician": await hospital.create_user(department_id=None, roles=["technician"]),
        "other_manager": await hospital.create_manager(hospital.other_department_id),
        "other_nurse": await hospital.create_user(department_id=hospital.other_department_id),
        "other_technician": await hospital.create_user(department_id=None, roles=["technician"]),
    }
    dataset = Dataset(hospital, users)
    for domain in POPULATED_DOMAINS:
        await domain.add_records(dataset, hospital, **users)
    # Later than every record above, so that no edit is superseded.
    dataset.add_values(**{"date-time": get_current_time().isoformat()})
    return dataset

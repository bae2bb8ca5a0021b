from dataclasses import dataclass
from datetime import date
from uuid import uuid4

from koridor.rosters.months import get_planning_end, list_week_starts
from tests.support.shifts import MONDAY, Week
from tests.support.users import User


async def save_settings(department, **values):
    """`department` is a `Week` or a `Month`."""
    defaults = {"maxHoursIn7Days": 72, "dayOffRequestLimit": 3, "dayOffDeadlineDay": 20}
    path = f"/rosters/settings/{department.department_id}"
    (await department.manager.put(path, json=defaults | values)).raise_for_status()


async def save_restriction(manager, user, kind, **values):
    body = {"kind": kind, "startDate": "2020-01-01"} | values
    path = f"/staff-rules/{user.id}/restrictions/{uuid4()}"
    return (await manager.put(path, json=body)).raise_for_status().json()


async def save_qualification(manager, user, name="ACLS", *, rule_id=None, **values):
    path = f"/staff-rules/{user.id}/qualifications/{rule_id or uuid4()}"
    return (await manager.put(path, json={"name": name} | values)).raise_for_status().json()


async def request_days_off(user, *dates, month_start=MONDAY):
    body = {"monthStart": month_start.isoformat(), "dates": dates}
    return await user.put("/rosters/mine/day-off-requests", json=body)


def list_versions(records):
    return [{"weekId": record["id"], "version": record["version"]} for record in records]


@dataclass(frozen=True)
class Month:
    """One department's month, planned through the API by `manager`."""

    manager: User
    department_id: str
    # January 2080 starts on a Monday.
    month_start: date = MONDAY

    @property
    def key(self):
        return {"departmentId": self.department_id, "monthStart": self.month_start.isoformat()}

    @property
    def weeks(self):
        week_starts = list_week_starts(self.month_start, get_planning_end(self.month_start))
        return [Week(self.manager, self.department_id, start) for start in week_starts]

    async def post_json(self, path, body, user=None):
        response = await (user or self.manager).post(f"/rosters/{path}", json=body)
        assert response.is_success, response.text
        return response.json()

    async def list_statuses(self):
        return [(await week.get_record())["status"] for week in self.weeks]

    async def list_shifts(self):
        return [shift for week in self.weeks for shift in (await week.get_record())["shifts"]]

    async def create_shifts(self):
        return await self.post_json("create-shifts", self.key)

    async def propose_assignments(self, **options):
        """The manager is left out, unless `options` say otherwise."""
        body = self.key | {"excludedStaffIds": [self.manager.id]} | options
        return await self.post_json("autofill/propose", body)

    async def fill_shifts(self, **options):
        return await self.post_json("autofill/apply", await self.propose_assignments(**options))

    async def submit_weeks(self):
        return list_versions(await self.post_json("submit", self.key))

    async def publish_shifts(self, approver):
        await self.post_json("approve", {"weeks": await self.submit_weeks()}, approver)

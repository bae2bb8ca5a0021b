from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from koridor.shifts.schemas import ScheduleConflict
from koridor.shifts.weeks import get_week_id
from tests.support.users import User, build_item

# Far enough ahead that its shifts are upcoming. Europe/Istanbul is UTC+3 all year.
MONDAY = date(2080, 1, 1)
WEEKDAYS = ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")


def build_assignment(shift_id, user, role="participant"):
    return {"shiftId": shift_id, "staffId": user.id, "role": role}


def require_success(result):
    assert result["status"] == 200, result["error"]
    return result["record"]


@dataclass(frozen=True)
class Week:
    """One department's week, edited through the API by `manager`.

    The `send_` methods return the outbox result; the other edits assert that they succeed.
    """

    manager: User
    department_id: str
    week_start: date = MONDAY

    @property
    def id(self):
        return str(get_week_id(UUID(self.department_id), self.week_start))

    @property
    def key(self):
        return {"departmentId": self.department_id, "weekStart": self.week_start.isoformat()}

    def get_next_week(self):
        return replace(self, week_start=self.week_start + timedelta(weeks=1))

    def build_period(self, times):
        """Parse local `times` such as "Sun 22:00-04:00"."""
        weekday, clock_times = times.split()
        day = self.week_start + timedelta(days=WEEKDAYS.index(weekday))
        start_at, end_at = (
            datetime.combine(day, time.fromisoformat(value), ZoneInfo("Europe/Istanbul"))
            for value in clock_times.split("-")
        )
        if end_at <= start_at:
            end_at += timedelta(days=1)
        return {"startAt": start_at.isoformat(), "endAt": end_at.isoformat()}

    def build_shift(self, times="Mon 08:00-16:00", **overrides):
        defaults = {"id": str(uuid4()), "location": "Ward A", "headcount": 3}
        return defaults | self.build_period(times) | overrides

    def build_item(self, kind, *, updated_at=None, **payload):
        return build_item(kind, self.id, self.key | payload, updated_at=updated_at)

    async def send_item(self, kind, **payload):
        return (await self.manager.send_items(self.build_item(kind, **payload)))[0]

    async def send_assignment(self, shift_id, user, role="participant", **payload):
        assignments = [build_assignment(shift_id, user, role)]
        return await self.send_item("shift.assign", assignments=assignments, **payload)

    async def apply_item(self, kind, **payload):
        return require_success(await self.send_item(kind, isRevisionConfirmed=True, **payload))

    async def create_shift_type(self, times="08:00-16:00", *, headcount=2, **overrides):
        start_time, end_time = times.split("-")
        body = {
            "departmentId": self.department_id,
            "name": "Day",
            "startTime": start_time,
            "endTime": end_time,
            "location": "Ward A",
            "weekdayHeadcounts": [headcount] * 7,
            "holidayHeadcount": headcount,
        }
        response = await self.manager.put(f"/shift-types/{uuid4()}", json=body | overrides)
        return response.raise_for_status().json()["id"]

    async def create_shift(self, times="Mon 08:00-16:00", *, leader=None, **overrides):
        shift = self.build_shift(times, **overrides)
        await self.apply_item("shift.create", shifts=[shift])
        if leader is not None:
            await self.assign_staff(shift["id"], leader, role="leader")
        return shift["id"]

    async def assign_staff(self, shift_id, user, role="participant"):
        """Assign `user`, confirming every warning."""
        await self.apply_item(
            "shift.assign",
            assignments=[build_assignment(shift_id, user, role)],
            confirmedWarnings=[{"staffId": user.id, "kind": kind} for kind in ScheduleConflict],
        )

    async def get_record(self):
        return await self.manager.get_json("/shift-weeks", **self.key)

    async def post_submission(self):
        return await self.manager.post(f"/shift-weeks/{self.id}/submit")

    async def post_decision(self, approver, action, **body):
        """Approve or return the week's current version, unless `body` names another."""
        body = {"version": (await self.get_record())["version"]} | body
        return await approver.post(f"/shift-weeks/{self.id}/{action}", json=body)

    async def publish_shifts(self, approver):
        """Submit and approve the week, confirming every warning."""
        (await self.post_submission()).raise_for_status()
        response = await self.post_decision(approver, "approve")
        if response.status_code == 409:
            warnings = response.json()["params"].get("warnings", [])
            response = await self.post_decision(approver, "approve", confirmedWarnings=warnings)
        response.raise_for_status()

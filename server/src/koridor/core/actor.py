from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from koridor.core.errors import require_permission


class Role(StrEnum):
    ADMIN = auto()
    MANAGER = auto()
    STAFF = auto()
    TECHNICIAN = auto()


@dataclass(frozen=True)
class Actor:
    """The signed-in person, as the database describes them at the start of a transaction."""

    id: UUID
    auth_session_id: UUID
    facility_id: UUID
    department_id: UUID | None
    roles: frozenset[Role]
    team_ids: frozenset[UUID]
    # Every department of the facility for an admin.
    managed_department_ids: frozenset[UUID]
    # Manages a maintenance department, and so every department's tickets, plans and assets.
    is_maintenance_manager: bool = False

    @property
    def is_admin(self) -> bool:
        return Role.ADMIN in self.roles

    @property
    def visible_department_ids(self) -> frozenset[UUID]:
        own_ids = [] if self.department_id is None else [self.department_id]
        return self.managed_department_ids.union(own_ids)

    def is_manager_of(self, department_id: UUID | None) -> bool:
        return self.is_admin or department_id in self.managed_department_ids

    def require_admin(self) -> None:
        require_permission(self.is_admin, f"staff {self.id} does not have the admin role")

    def require_manager_of(self, department_id: UUID | None) -> None:
        require_permission(
            self.is_manager_of(department_id),
            f"staff {self.id} does not manage department {department_id}",
        )

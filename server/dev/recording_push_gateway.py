from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from koridor.core.push import Push, PushDevice, PushGateway


class RecordingPushGateway:
    """Records each send in memory, then passes it to `delegate`."""

    def __init__(self, delegate: PushGateway) -> None:
        self._delegate = delegate
        self._pushes: defaultdict[UUID, list[Push]] = defaultdict(list)

    async def register(self, device: PushDevice) -> None:
        await self._delegate.register(device)

    async def send(
        self, staff_ids: Sequence[UUID], push: Push, devices: Sequence[PushDevice]
    ) -> None:
        for staff_id in staff_ids:
            self._pushes[staff_id].append(push)
        await self._delegate.send(staff_ids, push, devices)

    def list_pushes(self, staff_id: UUID) -> list[Push]:
        return list(self._pushes[staff_id])

from dev.demo.hospital import DemoHospital
from koridor.core.database import Session


async def seed_shifts(session: Session, hospital: DemoHospital) -> None:
    pass

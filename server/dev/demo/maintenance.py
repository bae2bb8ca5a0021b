from dev.demo.hospital import DemoHospital
from koridor.core.database import Session


async def seed_maintenance(session: Session, hospital: DemoHospital) -> None:
    pass

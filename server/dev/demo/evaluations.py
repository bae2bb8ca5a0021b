from dev.demo.hospital import DemoHospital
from koridor.core.database import Session


async def seed_evaluations(session: Session, hospital: DemoHospital) -> None:
    pass

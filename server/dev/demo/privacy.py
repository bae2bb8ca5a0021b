from dev.demo.hospital import DemoHospital
from koridor.core.database import Session


async def seed_privacy(session: Session, hospital: DemoHospital) -> None:
    pass

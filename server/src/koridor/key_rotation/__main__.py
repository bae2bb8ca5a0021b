"""`python -m koridor.key_rotation` re-encrypts stored data with the first of ENCRYPTION_KEYS."""

import asyncio
import sys

from koridor.core.database import create_engine
from koridor.core.encryption import Cipher
from koridor.core.file_store import DiskFileStore
from koridor.core.settings import Settings
from koridor.key_rotation.service import RotationReport, rotate_keys


async def run_rotation(settings: Settings) -> RotationReport:
    engine = create_engine(settings.database_url)
    try:
        return await rotate_keys(
            engine, Cipher(settings.encryption_keys), DiskFileStore(settings.upload_directory)
        )
    finally:
        await engine.dispose()


report = asyncio.run(run_rotation(Settings()))
print(f"Re-encrypted {report.value_count} column values and {report.file_count} files.")
if report.failures:
    summary = f"Failure count: {len(report.failures)}. Keep the previous keys in ENCRYPTION_KEYS."
    sys.exit("\n".join([*report.failures, summary]))

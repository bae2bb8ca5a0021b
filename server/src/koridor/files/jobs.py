from datetime import timedelta

from sqlalchemy import delete, select

from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.transactions import begin_owner_transaction
from koridor.files.content import delete_content
from koridor.files.models import File

UNATTACHED_RETENTION = timedelta(hours=24)


async def delete_unattached_files(context: AppContext) -> None:
    expiry_conditions = (
        File.owner_id.is_(None),
        File.created_at < get_current_time() - UNATTACHED_RETENTION,
    )
    async with begin_owner_transaction(context) as session:
        file_ids = list(await session.scalars(select(File.id).where(*expiry_conditions)))
    for file_id in file_ids:
        statement = delete(File).where(File.id == file_id, *expiry_conditions).returning(File.id)
        # A store failure rolls the delete back, so the next run retries the file.
        async with begin_owner_transaction(context) as session:
            if await session.scalar(statement) is not None:
                await delete_content(context, file_id)

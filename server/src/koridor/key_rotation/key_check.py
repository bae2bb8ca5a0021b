"""Finds out at start-up whether ENCRYPTION_KEYS can read the stored data.

`encryption_key_ids` lists each key that a worker has started with as its first key, so the data is
scanned only after the keys change.
"""

from collections import Counter

from sqlalchemy import LargeBinary, column, delete, func, select, table
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from koridor.core.encryption import KEY_ID_LENGTH, Cipher
from koridor.key_rotation.models import EncryptionKeyId
from koridor.key_rotation.service import find_encrypted_columns


async def find_missing_key_ids(connection: AsyncConnection, cipher: Cipher) -> set[bytes]:
    """Return the ids of the keys that the data needs and `cipher` lacks."""
    registered_ids = set(await connection.scalars(select(EncryptionKeyId.key_id)))
    if registered_ids and registered_ids <= cipher.key_ids:
        return set()
    value_counts = await count_values_by_key_id(connection)
    if registered_ids:
        return (registered_ids & value_counts.keys()) - cipher.key_ids
    # With no registered key, the most used one decides: a stray value must not prevent a start.
    return {key_id for key_id, _ in value_counts.most_common(1)} - cipher.key_ids


async def register_keys(connection: AsyncConnection, cipher: Cipher) -> None:
    """Call this only if no key is missing."""
    is_first_start = await connection.scalar(select(EncryptionKeyId.key_id).limit(1)) is None
    key_ids = cipher.key_ids if is_first_start else [cipher.current_key_id]
    await connection.execute(
        delete(EncryptionKeyId).where(EncryptionKeyId.key_id.not_in(cipher.key_ids))
    )
    await connection.execute(
        insert(EncryptionKeyId)
        .values([{"key_id": key_id} for key_id in key_ids])
        .on_conflict_do_nothing()
    )


async def count_values_by_key_id(connection: AsyncConnection) -> Counter[bytes]:
    value_counts: Counter[bytes] = Counter()
    for target in await connection.run_sync(find_encrypted_columns):
        value_column = column(target.name, LargeBinary)
        key_id = func.substring(value_column, 1, KEY_ID_LENGTH).label("key_id")
        rows = await connection.execute(
            select(key_id, func.count())
            .select_from(table(target.table_name, value_column))
            .where(value_column.is_not(None))
            .group_by(key_id)
        )
        value_counts.update({row[0]: row[1] for row in rows})
    return value_counts

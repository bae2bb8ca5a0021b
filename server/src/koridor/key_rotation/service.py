"""Re-encryption in short transactions, so it can run beside the workers and can be repeated."""

from dataclasses import dataclass, field

from sqlalchemy import (
    ColumnClause,
    Connection,
    LargeBinary,
    bindparam,
    column,
    func,
    inspect,
    select,
    table,
    update,
)
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from koridor.core.encryption import DECRYPTION_ERRORS, KEY_ID_LENGTH, Cipher
from koridor.core.file_store import FileStore
from koridor.files.content import FileVariant, get_storage_key
from koridor.files.models import File

ENCRYPTED_COLUMN_PREFIX = "encrypted_"
BATCH_SIZE = 500


@dataclass
class RotationReport:
    value_count: int = 0
    file_count: int = 0
    failures: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class EncryptedColumn:
    table_name: str
    name: str
    primary_key_names: list[str]


async def rotate_keys(engine: AsyncEngine, cipher: Cipher, file_store: FileStore) -> RotationReport:
    report = RotationReport()
    # Files come first: the start-up check reads only columns, so their names must need a key as
    # long as their content does.
    await rotate_files(engine, cipher, file_store, report)
    async with engine.connect() as connection:
        encrypted_columns = await connection.run_sync(find_encrypted_columns)
    for encrypted_column in encrypted_columns:
        await rotate_column(engine, cipher, encrypted_column, report)
    return report


def find_encrypted_columns(connection: Connection) -> list[EncryptedColumn]:
    inspector = inspect(connection)
    return [
        EncryptedColumn(
            table_name,
            description["name"],
            inspector.get_pk_constraint(table_name)["constrained_columns"],
        )
        for table_name in inspector.get_table_names()
        for description in inspector.get_columns(table_name)
        if description["name"].startswith(ENCRYPTED_COLUMN_PREFIX)
    ]


async def rotate_column(
    engine: AsyncEngine, cipher: Cipher, target: EncryptedColumn, report: RotationReport
) -> None:
    value_column = column(target.name, LargeBinary)
    key_columns: list[ColumnClause[object]] = [column(name) for name in target.primary_key_names]
    target_table = table(target.table_name, value_column, *key_columns)
    select_outdated = select(
        value_column.label("old_value"), *(key.label(f"key_{key.name}") for key in key_columns)
    ).where(func.substring(value_column, 1, KEY_ID_LENGTH) != cipher.current_key_id)
    # Comparing old_value keeps an edit that a worker committed after the row was read.
    replace_value = (
        update(target_table)
        .where(*(key == bindparam(f"key_{key.name}") for key in key_columns))
        .where(value_column == bindparam("old_value"))
        .values({target.name: bindparam("new_value")})
    )
    async with engine.connect() as reader:
        result = await reader.stream(select_outdated)
        async for rows in result.partitions(BATCH_SIZE):
            replacements = []
            for row in rows:
                try:
                    new_value = cipher.encrypt_bytes(cipher.decrypt_bytes(row.old_value))
                    replacements.append({**row._asdict(), "new_value": new_value})
                except DECRYPTION_ERRORS as error:
                    row_key = ", ".join(map(str, row[1:]))
                    report.failures.append(f"{value_column} of row {row_key}: {error!r}")
            if replacements:
                async with engine.begin() as writer:
                    await writer.execute(replace_value, replacements)
                report.value_count += len(replacements)


async def rotate_files(
    engine: AsyncEngine, cipher: Cipher, file_store: FileStore, report: RotationReport
) -> None:
    async with engine.connect() as connection:
        file_ids = (await connection.scalars(select(File.id).where(File.is_stored))).all()
    for file_id in file_ids:
        async with AsyncSession(engine) as session:
            # The lock delays a deletion, whose content this would otherwise write back.
            file = await session.get(File, file_id, with_for_update={"read": True})
            for key in list_storage_keys(file) if file else []:
                await rotate_stored_content(cipher, file_store, key, report)


def list_storage_keys(file: File) -> list[str]:
    variants = list(FileVariant) if file.is_image else [FileVariant.ORIGINAL]
    return [get_storage_key(file.id, variant) for variant in variants]


async def rotate_stored_content(
    cipher: Cipher, file_store: FileStore, key: str, report: RotationReport
) -> None:
    try:
        ciphertext = await file_store.read_file(key)
        if not ciphertext.startswith(cipher.current_key_id):
            await file_store.write_file(
                key, cipher.encrypt_chunks([cipher.decrypt_bytes(ciphertext)])
            )
            report.file_count += 1
    except (OSError, *DECRYPTION_ERRORS) as error:
        report.failures.append(f"file {key}: {error!r}")

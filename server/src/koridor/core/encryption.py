"""AES-GCM encryption at rest. Ciphertext layout: key id (4 bytes), nonce (12), data, tag (16)."""

import logging
import os
from collections.abc import AsyncGenerator, AsyncIterator, Iterable, Iterator, Sequence
from hashlib import sha256

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives import ciphers
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic import SecretStr

logger = logging.getLogger(__name__)

KEY_ID_LENGTH = 4
NONCE_LENGTH = 12
HEADER_LENGTH = KEY_ID_LENGTH + NONCE_LENGTH
TAG_LENGTH = 16
# Users see this text, in lists, exports and PDFs of either language.
UNREADABLE_TEXT = "[Okunamıyor / Unreadable]"


class UnknownKeyError(LookupError):
    """The ciphertext was encrypted with a key that ENCRYPTION_KEYS does not hold."""


# AES-GCM raises ValueError for a ciphertext that is truncated within its nonce or tag.
DECRYPTION_ERRORS = (UnknownKeyError, InvalidTag, ValueError)


class Cipher:
    """Encrypts with the first of `secrets` and decrypts with any of them."""

    def __init__(self, secrets: Sequence[SecretStr]) -> None:
        keys = [sha256(secret.get_secret_value().encode()).digest() for secret in secrets]
        self._keys = {sha256(key).digest()[:KEY_ID_LENGTH]: key for key in keys}
        self.key_ids = frozenset(self._keys)
        self.current_key_id = next(iter(self._keys))

    def encrypt_bytes(self, plaintext: bytes) -> bytes:
        nonce = os.urandom(NONCE_LENGTH)
        data = AESGCM(self._keys[self.current_key_id]).encrypt(nonce, plaintext, None)
        return self.current_key_id + nonce + data

    def encrypt_chunks(self, chunks: Iterable[bytes]) -> Iterator[bytes]:
        """Yield what `encrypt_bytes` would return for the joined `chunks`, in pieces."""
        nonce = os.urandom(NONCE_LENGTH)
        encryptor = ciphers.Cipher(
            ciphers.algorithms.AES(self._keys[self.current_key_id]), ciphers.modes.GCM(nonce)
        ).encryptor()
        yield self.current_key_id + nonce
        yield from map(encryptor.update, chunks)
        yield encryptor.finalize() + encryptor.tag

    def decrypt_bytes(self, ciphertext: bytes) -> bytes:
        key, nonce = self._parse_header(ciphertext)
        return AESGCM(key).decrypt(nonce, ciphertext[HEADER_LENGTH:], None)

    async def decrypt_chunks(self, chunks: AsyncIterator[bytes]) -> AsyncGenerator[bytes, None]:
        """The first of `chunks` holds the header. Only the generator's end verifies the tag."""
        first_chunk = await anext(chunks, b"")
        key, nonce = self._parse_header(first_chunk)
        decryptor = ciphers.Cipher(
            ciphers.algorithms.AES(key), ciphers.modes.GCM(nonce)
        ).decryptor()
        pending = first_chunk[HEADER_LENGTH:]
        async for chunk in chunks:
            yield decryptor.update(pending[:-TAG_LENGTH])
            pending = pending[-TAG_LENGTH:] + chunk
        last_chunk = decryptor.update(pending[:-TAG_LENGTH])
        yield last_chunk + decryptor.finalize_with_tag(pending[-TAG_LENGTH:])

    def encrypt_text(self, plaintext: str) -> bytes:
        return self.encrypt_bytes(plaintext.encode())

    def decrypt_text(self, ciphertext: bytes) -> str:
        """Return UNREADABLE_TEXT for a damaged value, so that it cannot fail a whole list."""
        try:
            return self.decrypt_bytes(ciphertext).decode()
        except DECRYPTION_ERRORS:
            logger.error("value with key id %s is unreadable", ciphertext[:KEY_ID_LENGTH].hex())
            return UNREADABLE_TEXT

    def encrypt_optional_text(self, plaintext: str) -> bytes | None:
        """Return None for empty `plaintext`, for a nullable column."""
        return self.encrypt_text(plaintext) if plaintext else None

    def decrypt_optional_text(self, ciphertext: bytes | None) -> str:
        return self.decrypt_text(ciphertext) if ciphertext else ""

    def _parse_header(self, ciphertext: bytes) -> tuple[bytes, bytes]:
        """Return the key and the nonce."""
        key_id = ciphertext[:KEY_ID_LENGTH]
        if key_id not in self._keys:
            raise UnknownKeyError(f"ENCRYPTION_KEYS holds no key with id {key_id.hex()}")
        return self._keys[key_id], ciphertext[KEY_ID_LENGTH:HEADER_LENGTH]

"""AES-GCM encryption at rest. Ciphertext layout: key id (4 bytes), nonce (12 bytes), data."""

import os
from collections.abc import Sequence
from hashlib import sha256

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic import SecretStr

KEY_ID_LENGTH = 4
NONCE_LENGTH = 12


class UnknownKeyError(LookupError):
    """The ciphertext was encrypted with a key that ENCRYPTION_KEYS does not hold."""


class Cipher:
    """Encrypts with the first of `secrets` and decrypts with any of them."""

    def __init__(self, secrets: Sequence[SecretStr]) -> None:
        keys = [sha256(secret.get_secret_value().encode()).digest() for secret in secrets]
        self._ciphers = {sha256(key).digest()[:KEY_ID_LENGTH]: AESGCM(key) for key in keys}
        self.current_key_id = next(iter(self._ciphers))

    def encrypt_bytes(self, plaintext: bytes) -> bytes:
        nonce = os.urandom(NONCE_LENGTH)
        data = self._ciphers[self.current_key_id].encrypt(nonce, plaintext, None)
        return self.current_key_id + nonce + data

    def decrypt_bytes(self, ciphertext: bytes) -> bytes:
        data_offset = KEY_ID_LENGTH + NONCE_LENGTH
        key_id, nonce = ciphertext[:KEY_ID_LENGTH], ciphertext[KEY_ID_LENGTH:data_offset]
        if key_id not in self._ciphers:
            raise UnknownKeyError(f"ENCRYPTION_KEYS holds no key with id {key_id.hex()}")
        return self._ciphers[key_id].decrypt(nonce, ciphertext[data_offset:], None)

    def encrypt_text(self, plaintext: str) -> bytes:
        return self.encrypt_bytes(plaintext.encode())

    def decrypt_text(self, ciphertext: bytes) -> str:
        return self.decrypt_bytes(ciphertext).decode()

    def encrypt_optional_text(self, plaintext: str) -> bytes | None:
        """Return None for empty `plaintext`, for a nullable column."""
        return self.encrypt_text(plaintext) if plaintext else None

    def decrypt_optional_text(self, ciphertext: bytes | None) -> str:
        return self.decrypt_text(ciphertext) if ciphertext else ""

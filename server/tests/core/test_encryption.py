import pytest
from pydantic import SecretStr

from koridor.core.encryption import Cipher

OLD_KEY = SecretStr("o" * 32)
NEW_KEY = SecretStr("n" * 32)


def test_previous_key_still_decrypts():
    ciphertext = Cipher([OLD_KEY]).encrypt_text("Şubat")

    assert Cipher([NEW_KEY, OLD_KEY]).decrypt_text(ciphertext) == "Şubat"


def test_missing_key_is_named_in_the_error():
    ciphertext = Cipher([OLD_KEY]).encrypt_text("Şubat")

    with pytest.raises(LookupError, match="ENCRYPTION_KEYS"):
        Cipher([NEW_KEY]).decrypt_bytes(ciphertext)

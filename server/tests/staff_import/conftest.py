from uuid import uuid4

import pytest


@pytest.fixture
def emails():
    """Unused addresses. An address is unique across the facilities of every test."""
    return [f"{uuid4().hex}@example.org" for _ in range(30)]

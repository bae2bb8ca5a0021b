"""A phone that is upgraded with a full outbox sends items in the shapes of its old release."""

import json
from pathlib import Path

import pytest

from koridor.outbox_batch.schemas import InvalidItem, OutboxBatch

RELEASED_ITEMS = json.loads(
    (Path(__file__).parents[3] / "test-cases" / "outbox-items-v1.json").read_text("utf-8")
)


@pytest.mark.parametrize("item", RELEASED_ITEMS, ids=lambda item: item["kind"])
def test_item_of_store_version_1_is_valid(item):
    [parsed_item] = OutboxBatch.model_validate({"items": [item]}).items

    assert not isinstance(parsed_item, InvalidItem), parsed_item

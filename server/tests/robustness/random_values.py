"""Seeded random values of a schema, from Schemathesis."""

import re

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings

SEED = 1
EXAMPLE_COUNT = 6
CENTURY_PATTERN = re.compile(r"^\d\d(?=\d\d-\d\d-\d\d)")


def generate_values(schema, known_values):
    body = {"required": True, "content": {"application/json": {"schema": schema}}}
    document = {
        "openapi": "3.1.0",
        "info": {"title": "Value", "version": "1"},
        "paths": {"/": {"post": {"requestBody": body, "responses": {}}}},
    }
    values = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(schemathesis.openapi.from_dict(document)["/"]["POST"].as_strategy())
    def collect_value(case):
        values.append(adapt_to_dataset(case.body, known_values))

    collect_value()
    return values


def adapt_to_dataset(value, known_values, name=""):
    """Use existing ids and this century's dates. Random ones would never reach a service."""
    if isinstance(value, dict):
        return {key: adapt_to_dataset(item, known_values, key) for key, item in value.items()}
    if isinstance(value, list):
        return [adapt_to_dataset(item, known_values, name) for item in value]
    if not isinstance(value, str):
        return value
    if name.endswith(("Id", "Ids")) or name == "weekStart":
        return known_values.get(name, value)
    return CENTURY_PATTERN.sub("20", value)

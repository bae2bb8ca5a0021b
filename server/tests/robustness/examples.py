"""Builds a valid request from a schema, and variants of it with one field replaced."""

from uuid import uuid4


def get_first_alternative(schema):
    return schema.get("anyOf", schema.get("oneOf", [schema]))[0]


def build_example(schema, values, name=None):
    """`values` maps a field name or a string format to a value, or to an array's only item."""
    schema = get_first_alternative(schema)
    if schema["type"] == "object":
        return {
            key: build_example(field_schema, values, key)
            for key, field_schema in schema["properties"].items()
            # Without an optional department, a request addresses the sender's own records.
            if key in schema.get("required", []) or key == "departmentId"
        }
    if schema["type"] == "array" and values.get(name) != []:
        return [build_example(schema["items"], values, name)] * max(schema.get("minItems", 1), 1)
    for key in (name, schema.get("format")):
        if key in values and "const" not in schema:
            return values[key]
    return build_scalar(schema)


def build_scalar(schema):
    match schema:
        case {"const": value} | {"enum": [value, *_]}:
            return value
        case {"format": "uuid"}:
            return str(uuid4())
        case {"type": "integer"}:
            return int(schema["minimum"])
        case {"type": "boolean"}:
            return True
    # Valid as a name and as an amount.
    return "1"


def list_variants(schema, values, list_replacements, name=None):
    """Yield the example once for each field and each of `list_replacements(schema, name)`."""
    schema = get_first_alternative(schema)
    if name not in (None, "path", "query", "form"):
        yield from list_replacements(schema, name)
    if schema["type"] == "array":
        for item in list_variants(schema["items"], values, list_replacements, name):
            yield [item]
    for key, field_schema in schema.get("properties", {}).items():
        for value in list_variants(field_schema, values, list_replacements, key):
            yield build_example(schema, values) | {key: value}

"""A create that is repeated after a lost response must return its first result."""

# A person has one pending request of a kind, which the operation returns.
OPERATIONS_WITH_A_NATURAL_KEY = {"createPrivacyRequest"}


def test_every_create_takes_a_client_id(app):
    document = app.openapi()

    def has_client_id(operation):
        [content] = operation["requestBody"]["content"].values()
        schema_name = content["schema"]["$ref"].rpartition("/")[2]
        return "id" in document["components"]["schemas"][schema_name]["properties"]

    operation_ids = {
        operation["operationId"]
        for path in document["paths"].values()
        for operation in path.values()
        if "201" in operation["responses"] and not has_client_id(operation)
    }

    assert operation_ids == OPERATIONS_WITH_A_NATURAL_KEY

import pytest

from koridor.privacy.identifiers import compile_candidate_pattern, compile_identifier_pattern

PATTERN = compile_identifier_pattern("Işıl Öz", "isil.oz@example.org", "+905005550199")
CANDIDATE_PATTERN = compile_candidate_pattern("Işıl Öz", "+905005550199")


@pytest.mark.parametrize(
    "identifier",
    [
        "Işıl Öz",
        "IŞIL ÖZ",
        "isil_oz",
        "Isil.Oz@example.org",
        "+90 500 555 01 99",
        "0 (500) 555-0199",
        "5005550199",
    ],
)
def test_pattern_matches_each_spelling(identifier):
    assert PATTERN.findall(f"Contact {identifier} today") == [identifier]
    assert CANDIDATE_PATTERN.search(identifier)


@pytest.mark.parametrize("text", ["Işıl Özdemir", "Işıl", "0500 555 01 98"])
def test_pattern_ignores_text_that_may_identify_someone_else(text):
    assert PATTERN.findall(text) == []


def test_name_is_not_read_as_a_regular_expression():
    pattern = compile_identifier_pattern("Dr. (.*", "dr@example.org", None)

    assert pattern.findall("Dry run with Dr. (.*") == ["Dr. (.*"]

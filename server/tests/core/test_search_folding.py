from koridor.core.search import normalize_search_text
from tests.support.shared_cases import parametrize_cases


@parametrize_cases("search-folding")
async def test_search_text_is_folded(nurse, case):
    rows = await nurse.execute_sql("SELECT normalize_search_text(:text)", text=case["text"])

    assert rows == [(case["expected"],)]


@parametrize_cases("search-folding")
def test_decrypted_text_is_folded(case):
    assert normalize_search_text(case["text"]) == case["expected"]

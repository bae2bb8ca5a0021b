import pytest

from koridor.core.links import build_open_url


def test_link_is_on_the_public_address(context):
    url = build_open_url(context.settings, "tasks/1")

    assert url == "https://koridor.example.org/open/tasks/1"


def test_link_uses_the_app_scheme_without_a_public_address(context, monkeypatch):
    monkeypatch.setattr(context.settings, "public_url", None)

    assert build_open_url(context.settings, "tasks/1") == "koridor://tasks/1"


async def test_page_passes_the_path_and_query_to_the_app(anonymous_client):
    response = await anonymous_client.get("/open/shifts?week=2027-01-18&changed=1")

    assert 'href="koridor://shifts?week=2027-01-18&amp;changed=1"' in response.text


async def test_page_is_the_same_for_an_existing_and_an_unknown_record(anonymous_client, task_id):
    existing = await anonymous_client.get(f"/open/tasks/{task_id}")
    unknown = await anonymous_client.get("/open/tasks/unknown")

    assert existing.text.replace(task_id, "unknown") == unknown.text


async def test_markup_in_the_path_stays_text(anonymous_client):
    response = await anonymous_client.get("/open/%22%3E%3Cb%3E")

    assert 'href="koridor://%22%3E%3Cb%3E"' in response.text


@pytest.mark.parametrize(
    ("header", "expected_text"), [("tr-TR,en;q=0.8", "Uygulamayı aç"), ("de", "Open the app")]
)
async def test_page_is_in_the_language_of_the_browser(anonymous_client, header, expected_text):
    response = await anonymous_client.get("/open/tasks", headers={"Accept-Language": header})

    assert expected_text in response.text

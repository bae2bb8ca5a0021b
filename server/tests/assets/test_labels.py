from uuid import uuid4

import zxingcpp
from pypdfium2 import PdfDocument

from koridor.assets.label_sheet import Label, render_label_sheet
from tests.support.assets import create_asset
from tests.support.pdf import read_pdf_text


def decode_pages(content):
    """Render each page at 150 dpi, and read its codes with ZXing."""
    images = [page.render(scale=150 / 72).to_pil() for page in PdfDocument(content)]
    return [{code.text for code in zxingcpp.read_barcodes(image)} for image in images]


def test_every_label_of_two_pages_is_readable():
    urls = [f"https://koridor.hastane.example.org/open/assets/{uuid4()}" for _ in range(26)]

    content = render_label_sheet([Label(url, "Pump", "00412", "Bed 4") for url in urls])

    assert decode_pages(content) == [set(urls[:24]), set(urls[24:])]


def test_longest_texts_leave_the_code_readable():
    label = Label("https://koridor.example.org/open/assets/1", "W" * 120, "W" * 60, "Ş " * 120)

    assert decode_pages(render_label_sheet([label])) == [{label.url}]


def test_turkish_letters_and_markup_stay_text():
    label = Label("https://koridor.example.org/open/assets/1", "İğne <b>&", "00412", "Yoğun Bakım")

    lines = read_pdf_text(render_label_sheet([label])).splitlines()

    assert lines == ["00412", "İğne <b>&", "Yoğun Bakım"]


async def test_selected_label_links_to_its_asset(context, monkeypatch, hospital, manager, asset_id):
    monkeypatch.setattr(context.settings, "public_url", "https://koridor.example.org")
    await create_asset(manager, hospital.department_id)

    response = await manager.post("/assets/label-sheet", json={"assetIds": [asset_id]})

    expected_url = f"https://koridor.example.org/open/assets/{asset_id}"
    assert decode_pages(response.content) == [{expected_url}]


async def test_department_sheet_omits_retired_and_foreign_assets(hospital, admin, asset_id):
    await create_asset(admin, hospital.department_id, status="retired")
    await create_asset(admin, hospital.other_department_id)

    response = await admin.post(
        "/assets/label-sheet", json={"departmentId": hospital.department_id}
    )

    assert [url[-36:] for url in decode_pages(response.content)[0]] == [asset_id]


async def test_oversized_selection_names_the_limit(hospital, admin):
    await hospital.execute_owner_sql(
        "INSERT INTO assets (id, facility_id, department_id, name, asset_number, category)"
        " SELECT gen_random_uuid(), facility_id, id, 'Bed', n, 'other'"
        " FROM departments, generate_series(1, 1201) n WHERE id = :id",
        id=hospital.department_id,
    )

    error = (await admin.post("/assets/label-sheet", json={})).json()

    assert (error["code"], error["params"]) == ("label_limit_exceeded", {"maxCount": 1200})

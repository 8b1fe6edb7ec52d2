from app.core.kuwait_areas import AREA_LIST, find_area
from tests.helpers import get_json


async def test_area_list_carries_its_attribution(anonymous_client):
    area_list = await get_json(anonymous_client, "/areas")

    assert "Data from Who's On First" in area_list["attribution"]["text"]


def test_every_name_and_alias_resolves_to_its_own_area():
    misresolved_names = [
        name
        for area in AREA_LIST.areas
        for name in (area.id, area.name_en, area.name_ar, *area.aliases)
        if find_area(name) is not area
    ]

    assert misresolved_names == []


async def test_pricing_lists_every_allowed_combination(owner_client):
    quotes = (await get_json(owner_client, "/pricing"))["items"]

    assert {(quote["vehicle"], quote["size"]): quote["fee_kwd"] for quote in quotes} == {
        ("bike", "small"): "1.000",
        ("bike", "medium"): "1.250",
        ("car", "small"): "1.500",
        ("car", "medium"): "1.750",
        ("car", "large"): "2.000",
        ("any", "small"): "1.250",
        ("any", "medium"): "1.500",
        ("any", "large"): "1.750",
    }

import pytest

from app.core.kuwait_areas import AREA_LIST
from app.services.message_parser import parse_message


@pytest.mark.parametrize("template", ["{}", "{} ق3 ش2", "House 5, Block 3, {}, Kuwait"])
def test_every_listed_name_resolves_to_its_area(template):
    unresolved_names = [
        name
        for area in AREA_LIST.areas
        for name in (area.name_en, area.name_ar, *area.aliases)
        if parse_message(template.format(name)).area != area.id
    ]

    assert unresolved_names == []


@pytest.mark.parametrize(
    ("text", "expected_area"),
    [
        ("ساكنه بالسالميه", "salmiya"),
        ("توصيل للجابرية", "jabriya"),
        ("قطعة 4 منزل 5 بسلوى", "salwa"),
        ("جابرالاحمد ق2", "jaber-al-ahmad"),
        ("السالميةق4ش2", "salmiya"),
        ("الشويخ - الصناعية ق2", "shuwaikh-industrial"),
        ("7awally g3", "hawalli"),
        ("9aba7 el salem qi63a 4", "sabah-al-salem"),
        ("ilfin6as q2", "fintas"),
        ("feljahra g2", "jahra"),
        ("عالجابرية ق2", "jabriya"),
        ("الساااالميه ق2", "salmiya"),
        ("سلوى بالقطعة الرابعة", "salwa"),
        ("Mahbola block 1", "mahboula"),
        ("الفراونية ق2", "farwaniya"),
    ],
)
def test_unlisted_spelling_resolves(text, expected_area):
    assert parse_message(text).area == expected_area


@pytest.mark.parametrize(
    ("text", "expected_area"),
    [
        ("مبارك الكبير - القرين ق2", "qurain"),
        ("Salmiya, Hawalli Governorate, Block 12, Kuwait City", "salmiya"),
        ("City: Hawalli\nArea: Salwa", "salwa"),
        ("Block 4\nSalwa\nHawalli\nKuwait", "salwa"),
        ("الخيران - صباح الاحمد البحرية ق2", "sabah-al-ahmad-sea-city"),
    ],
)
def test_specific_area_has_precedence_over_broader_area(text, expected_area):
    assert parse_message(text).area == expected_area


@pytest.mark.parametrize(
    "text",
    [
        "السلام عليكم\nالعدان ق2",
        "Salam, block 3 street 4 Adan",
        "العدان ق2 ابيه الظهر",
        "سلوى 55550142\nالعدان ق1",
        "فهد الاحمد\nالعدان ق1",
        "طريق الفحيحيل السريع العدان ق3",
        "Adan block 3 near Qurain coop",
        "مو السالمية، العدان ق4",
        "من الشويخ الى العدان ق1",
        "to Adan block 4 from Jabriya block 2",
        "انا من العدان ق2 ابي التوصيل الظهر",
        "من فضلك العدان ق4\nالمستلمة: بيان",
        "العدان خلف مستشفى مبارك الكبير قطعة 4",
    ],
)
def test_other_use_of_an_area_name_is_ignored(text):
    assert parse_message(text).area == "adan"


def test_value_of_another_label_is_not_an_area():
    assert parse_message("ملاحظة: هدية\nق3").area is None


def test_preposition_is_not_read_as_the_name_ali():
    assert parse_message("التوصيل على صباح السالم ق4").area == "sabah-al-salem"


@pytest.mark.parametrize(
    "area_text",
    [
        "السالمية او الجابرية",
        "South Surra",
        "شرق القرين",
        "جابر",
        "محافظة الفروانية",
        "جنب جمعية الروضة",
        "Hawalli, South Surra",
        "الاحمدي - صباح",
        "Adan Hospital",
        "Mrs Salwa",
        "ابي اهدي هدية حق رفيجتي",
    ],
)
def test_uncertain_area_stays_in_notes(area_text):
    message = parse_message(f"{area_text} ق4")

    assert (message.area, message.notes) == (None, area_text)

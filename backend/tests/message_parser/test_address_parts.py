import pytest

from app.services.message_parser import parse_message


@pytest.mark.parametrize(
    "text",
    [
        "ق٤ش٢م١٥",
        "قطعة رقم (04) / شارع 2 / منزل 15",
        "قطعه اربعه الشارع الثاني بيت خمسة عشر",
        "القطعة\n4\nالشارع\n2\nالمنزل\n15",
        "1- Block: 4\n2- Street: 2\n3- Avenue: -\n4- House:\n15",
        "Bldg No.15, 2nd Street, Blk-4",
        "15, Street 2, Block 4",
        "4 block 2 street 15 house",
        "b4,s2,h15",
        "ge63a 4 shari3 2 bait 15",
        "\u200f*ق4* ش2 م15 🌸",
    ],
)
def test_numbered_address_is_read_without_notes(text):
    message = parse_message(text)

    assert (message.block, message.street, message.building) == ("4", "2", "15")
    assert message.notes is None


@pytest.mark.parametrize(
    ("text", "field", "expected_value"),
    [
        ("شارع نصف اليوسف م4", "street", "نصف اليوسف"),
        ("شارع بغداد نورة 55550142", "street", "بغداد"),
        ("Salmiya Amman st", "street", "Amman"),
        ("Street name: Amman", "street", "Amman"),
        ("Amman St. 7 Lane", "avenue", "7"),
        ("برج اللؤلؤة الدور 12", "building", "برج اللؤلؤة"),
        ("Pearl Tower, plot 9, building 3", "building", "3"),
        ("الدور الثاني عشر", "floor", "12"),
        ("building 20 2nd floor flat 3", "floor", "2"),
        ("Floor G", "floor", "ground"),
        ("م5 بالسرداب", "floor", "basement"),
        ("flat 12A", "apartment", "12A"),
        ("she22a 9", "apartment", "9"),
        ("flat B2", "apartment", "B2"),
        ("ق10 ش5 ع12 د3 ش7", "apartment", "7"),
    ],
)
def test_part_is_read(text, field, expected_value):
    assert getattr(parse_message(text), field) == expected_value


@pytest.mark.parametrize(
    ("text", "expected_notes"), [("الجابرية ق٣أ ش٢", "ق٣أ"), ("block 3 B street 2", "B")]
)
def test_block_letter_stays_in_notes(text, expected_notes):
    message = parse_message(text)

    assert (message.block, message.notes) == ("3", expected_notes)


@pytest.mark.parametrize("text", ["ق4 لا غلط ق5", "opposite block 4", "sector B2", "block 1234"])
def test_uncertain_block_stays_in_notes(text):
    message = parse_message(text)

    assert (message.block, message.notes) == (None, text)


@pytest.mark.parametrize("text", ["سلوى ٤ ش٢", "Bayan, 4, st 2", "Salmiya-4 street 2"])
def test_number_between_area_and_street_is_the_block(text):
    message = parse_message(text)

    assert (message.block, message.street, message.notes) == ("4", "2", None)


@pytest.mark.parametrize(
    "text",
    [
        "سلوى ٤",
        "Salmiya 4 street, house 2",
        "Salmiya, 4 Amman Street",
        "Shuwaikh Industrial 2, street 5",
        "Salmiya b3d el maghrib",
    ],
)
def test_other_number_after_area_is_not_the_block(text):
    assert parse_message(text).block is None


@pytest.mark.parametrize("text", ["ق3 قصدي ق4", "block 3, I mean block 4"])
def test_marked_correction_replaces_the_block(text):
    assert parse_message(text).block == "4"


def test_pickup_address_stays_in_notes():
    message = parse_message("Pickup: Jabriya block 2\nDrop: Salwa block 4")

    assert (message.block, message.notes) == ("4", "Pickup: Jabriya block 2")

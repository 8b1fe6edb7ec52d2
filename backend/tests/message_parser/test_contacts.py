import pytest

from app.services.message_parser import parse_message


@pytest.mark.parametrize(
    "text",
    [
        "رقمي٥٥٥٥٠١٤٢",
        "(+965) 5555-0142",
        "0096555550142",
        "م 5 55 55 01 42",
        "PACI no: 91234567 mobile 55550142",
        "الرقم المدني 290010100123 تلفون 55550142",
        "البيت 25550142 النقال 55550142",
        "رقمي 66660142 ورقم المستلمة 55550142",
        "رقم الحارس 66660142\n55550142",
        "66660142 (driver), 55550142",
        "whatsapp 66660142, call 55550142",
        "66660142 واتساب، للاتصال 55550142",
        "my mobile 66660142, her mobile 55550142",
        "66660142 غلط، الرقم الصح 55550142",
        "55550142, if no answer call 66660142",
        "Sender: Ali 66660142\nSara 55550142",
        "+966 55 123 4567\n55550142",
        "[9/1/27, 10:32 PM] +965 5555 0142: السالمية",
    ],
)
def test_customer_phone_is_selected(text):
    assert parse_message(text).customer_phone == "+96555550142"


def test_second_phone_stays_in_notes():
    assert parse_message("55550142 / ٦٦٦٦٠١٤٢").notes == "٦٦٦٦٠١٤٢"


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("الاسم: بيان العلي\nق3", "بيان العلي"),
        ("اسمي مريم رقمي 55550142", "مريم"),
        ("Name: Ali\nRecipient: Noura Al-Ali", "Noura Al-Ali"),
        ("flat 3 Jomar 55550142", "Jomar"),
        ("Hi this is Priya from Mangaf block 3", "Priya"),
        ("[9/1/27, 10:32 PM] Noura: block 4", "Noura"),
        ("[9/1/27, 10:32 PM] Noura: block 4\n[9/1/27, 10:33 PM] Bakery: ok", None),
        ("Mrs. Leena Nair 55550142", "Leena Nair"),
        ("الدكتورة هند 55550142", "هند"),
        ("أم فهد 55550142", "أم فهد"),
        ("ق3 واسمي غالية", "غالية"),
        ("55550142 دزولي", None),
        ("call before 55550142", None),
        ("وهذا رقمي 55550142", None),
    ],
)
def test_name_requires_evidence(text, expected_name):
    assert parse_message(text).customer_name == expected_name

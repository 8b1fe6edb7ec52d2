import pytest

from app.services.message_parser import parse_message


@pytest.mark.parametrize(
    ("text", "expected_kwd"),
    [
        ("كاش ١٢٫٥", "12.500"),
        ("KD12.500 cod", "12.500"),
        ("7,25 د.ك", "7.250"),
        ("0,750 kd", "0.750"),
        ("house 5\n4.250", "4.250"),
        ("candle 4 kd + 2 kd delivery = 6 kd", "6.000"),
        ("house 5 KD 12", "12.000"),
        ("خمسة وعشرين دينار ونص", "25.500"),
        ("دينارين وربع", "2.250"),
        ("3 دنانير و250 فلس", "3.250"),
        ("الطلب 10 دك والتوصيل 2 دك المجموع 12 دك", "12.000"),
        ("total 12.750 KD delivery 1 KD cash", "12.750"),
        ("دفعت 5 دك والباقي 7 كاش", "7.000"),
        ("not paid 15 kd", "15.000"),
    ],
)
def test_cash_amount_is_read(text, expected_kwd):
    assert str(parse_message(text).cod_kwd) == expected_kwd


@pytest.mark.parametrize(
    "text",
    [
        "مدفوع كي نت 15 دك",
        "total 15 KD, paid online",
        "5 kd or 7 kd",
        "total 3 boxes",
        "cash 10001",
        "1.0005 kd",
        "1,250 kd",
        "كاش ١٢،٥٠٠",
        "1,250.500 kd",
        "price 10 kd total 12,500",
        "candle = 4 kd, soap 2 kd",
        "dates 1.500 kg",
        "delivery 1.500",
    ],
)
def test_prepaid_or_uncertain_amount_stays_in_notes(text):
    message = parse_message(text)

    assert (message.cod_kwd, message.notes) == (None, text)

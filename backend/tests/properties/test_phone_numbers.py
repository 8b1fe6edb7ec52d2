import re
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.core.errors import FieldValueError
from app.core.phone_numbers import normalize_business_phone, normalize_kuwait_mobile
from tests.properties.strategies import (
    deterministic,
    generate_digits,
    generate_mutation,
    generate_spelling,
)


@st.composite
def generate_number(draw, leading_digits, digit_count):
    start = draw(st.sampled_from(leading_digits))
    remaining_count = digit_count - len(start)
    return start + draw(generate_digits(remaining_count, remaining_count))


SEPARATORS = " \u00a0().-\u2013"
COUNTRY_PREFIXES = st.sampled_from(["", "+965", "00965", "965"])
# A mobile number can itself start with the country code.
MOBILE_NUMBERS = generate_number(["5", "6", "9", "965"], 8)
FIXED_NUMBERS = generate_number(["2"], 8) | generate_number(["18"], 7)
INVALID_NUMBERS = st.one_of(
    generate_number(["1", "3", "4", "7", "8"], 8),
    generate_number(["2", "5", "6", "9"], 7),
    generate_number(["2", "5", "6", "9", "18"], 9),
)

for_each_parser = pytest.mark.parametrize(
    "normalize_phone", [normalize_kuwait_mobile, normalize_business_phone]
)


@for_each_parser
@deterministic
@given(COUNTRY_PREFIXES, MOBILE_NUMBERS, st.data())
def test_every_spelling_of_a_mobile_normalizes_to_e164(normalize_phone, prefix, number, data):
    text = data.draw(generate_spelling(prefix + number, SEPARATORS))

    assert normalize_phone(text) == f"+965{number}"


@deterministic
@given(COUNTRY_PREFIXES, FIXED_NUMBERS, st.data())
def test_landline_or_hotline_is_a_business_phone(prefix, number, data):
    text = data.draw(generate_spelling(prefix + number, SEPARATORS))

    assert normalize_business_phone(text) == f"+965{number}"


@deterministic
@given(COUNTRY_PREFIXES, FIXED_NUMBERS)
def test_landline_or_hotline_is_refused_as_a_mobile(prefix, number):
    with pytest.raises(FieldValueError):
        normalize_kuwait_mobile(prefix + number)


@for_each_parser
@deterministic
@given(COUNTRY_PREFIXES, INVALID_NUMBERS)
def test_wrong_length_or_first_digit_is_refused(normalize_phone, prefix, number):
    with pytest.raises(FieldValueError):
        normalize_phone(prefix + number)


@for_each_parser
@deterministic
@given(st.sampled_from(["+", "00"]), st.integers(1, 964) | st.integers(966, 999), MOBILE_NUMBERS)
def test_other_country_code_is_refused(normalize_phone, call_prefix, country_code, number):
    with pytest.raises(FieldValueError):
        normalize_phone(f"{call_prefix}{country_code}{number}")


@for_each_parser
@deterministic
@given(st.text() | generate_mutation(MOBILE_NUMBERS | FIXED_NUMBERS | INVALID_NUMBERS))
def test_any_text_is_refused_or_normalizes_to_e164(normalize_phone, text):
    with suppress(FieldValueError):
        assert re.fullmatch(r"\+965[0-9]{7,8}", normalize_phone(text))

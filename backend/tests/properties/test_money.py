from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.core.errors import FieldValueError
from app.core.money import format_kwd, parse_kwd
from tests.properties.strategies import (
    deterministic,
    generate_digits,
    generate_mutation,
    generate_spelling,
)

DINARS = st.integers(0, 9_999_999)
AMOUNTS = st.integers(0, 9_999_999_999).map(lambda fils: Decimal(fils) / 1000)


def get_error_code(text):
    with pytest.raises(FieldValueError) as error:
        parse_kwd(text)
    return error.value.code


@deterministic
@given(AMOUNTS)
def test_formatted_amount_parses_to_itself(amount_kwd):
    assert parse_kwd(format_kwd(amount_kwd)) == amount_kwd


@deterministic
@given(DINARS, st.sampled_from(".٫"), generate_digits(0, 3), st.data())
def test_every_spelling_parses_to_the_exact_fils(dinars, decimal_point, decimals, data):
    text = data.draw(generate_spelling(f"{dinars}{decimal_point}{decimals}"))

    assert parse_kwd(text) * 1000 == dinars * 1000 + int(decimals.ljust(3, "0"))


@deterministic
@given(DINARS, st.sampled_from(",،"), generate_digits(1, 2))
def test_comma_before_one_or_two_digits_is_a_decimal_point(dinars, comma, decimals):
    assert parse_kwd(f"{dinars}{comma}{decimals}") == Decimal(f"{dinars}.{decimals}")


@deterministic
@given(st.integers(1, 999), st.sampled_from(",،"), generate_digits(3, 3), st.data())
def test_comma_that_may_separate_thousands_is_refused(thousands, comma, digits, data):
    text = data.draw(generate_spelling(f"{thousands}{comma}{digits}"))

    assert get_error_code(text) == "ambiguous_amount"


@deterministic
@given(DINARS, generate_digits(4, 8))
def test_more_than_three_decimals_are_refused(dinars, decimals):
    assert get_error_code(f"{dinars}.{decimals}") == "invalid_amount"


@deterministic
@given(st.integers(max_value=-1) | st.integers(min_value=10_000_000))
def test_amount_out_of_range_is_refused(dinars):
    assert get_error_code(str(dinars)) == "invalid_amount"


@deterministic
@given(st.text() | st.floats().map(str) | generate_mutation(AMOUNTS.map(str)))
def test_any_text_is_refused_or_fits_the_column(text):
    with suppress(FieldValueError):
        amount_kwd = parse_kwd(text)

        assert 0 <= amount_kwd < 10_000_000
        assert amount_kwd.as_tuple().exponent == -3

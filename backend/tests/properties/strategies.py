"""The ways in which people type and paste a number."""

from hypothesis import settings
from hypothesis import strategies as st

WESTERN_DIGITS = "0123456789"
DIGIT_SETS = [WESTERN_DIGITS, "٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"]
INVISIBLE_CHARACTERS = "\u061c\u200b\u200e\u200f\u202a\u202c\u2066\u2069\ufeff"

deterministic = settings(derandomize=True, database=None, deadline=None, max_examples=200)


def generate_digits(min_size, max_size):
    return st.text(WESTERN_DIGITS, min_size=min_size, max_size=max_size)


@st.composite
def generate_spelling(draw, text, separators=""):
    """Respell `text` in one digit set, with invisible characters and `separators` inserted."""
    digit_table = str.maketrans(WESTERN_DIGITS, draw(st.sampled_from(DIGIT_SETS)))
    characters = list(text.translate(digit_table))
    for character in draw(st.text(INVISIBLE_CHARACTERS + separators, max_size=4)):
        characters.insert(draw(st.integers(0, len(characters))), character)
    padding = draw(st.sampled_from(["", " ", "\n"]))
    return padding + "".join(characters) + padding


@st.composite
def generate_mutation(draw, texts):
    """Insert one arbitrary character into a text drawn from `texts`."""
    text = draw(texts)
    index = draw(st.integers(0, len(text)))
    character = draw(st.characters() | st.characters(categories=["N"]) | st.sampled_from("+-.,_e"))
    return text[:index] + character + text[index:]

"""Normalization of typed and pasted text, in Arabic and English."""

import re
import unicodedata

# Arabic-Indic and Persian digits, and the Arabic decimal separator.
WESTERN_DIGITS = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫", "01234567890123456789.")
# Zero-width space, byte order mark and the bidirectional controls that chat apps add on copy.
INVISIBLE_CHARACTERS = re.compile("[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
# Letters that writers interchange; the third argument removes tatweel and the lone hamza.
ARABIC_LETTER_FORMS = str.maketrans("ٱةىیک", "اهييك", "ـء")


def convert_to_western_digits(text: str) -> str:
    return text.translate(WESTERN_DIGITS)


def strip_invisible_characters(text: str) -> str:
    """Remove direction marks anywhere in `text`, and whitespace around it."""
    return INVISIBLE_CHARACTERS.sub("", text).strip()


def fold_search_text(text: str) -> str:
    """Map the spellings of a text to one form: case, digits, diacritics and Arabic letter forms."""
    # NFKD splits أ, إ, آ, ؤ and ئ into a base letter and a combining mark.
    decomposed = unicodedata.normalize("NFKD", strip_invisible_characters(text))
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    folded = convert_to_western_digits(letters).translate(ARABIC_LETTER_FORMS).casefold()
    return " ".join(folded.split())

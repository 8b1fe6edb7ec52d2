"""Reverses what spreadsheet programs do to a cell's text, or detects that the value is lost."""

import re
import unicodedata
from decimal import Decimal

from app.core.error_codes import FieldErrorCode
from app.core.text import convert_to_western_digits, strip_invisible_characters

NULL_MARKERS = {"-", "--", "—", "n/a", "null", "لا يوجد"}
# ="0142" and '0142 both make Excel keep a number as text.
TEXT_FORMULA = re.compile(r'^="(.*)"$')
TEXT_PREFIX = re.compile(r"^'(?=[\d=+\-@])")
ZERO_FRACTION = re.compile(r"^(\d[\d,]*)[.,]0{1,2}$")
GROUPED_DIGITS = re.compile(r"\d{1,3}([,٬]\d{3})+")
SCIENTIFIC_NUMBER = re.compile(r"\d(?:[.,](?P<fraction>\d+))?[Ee]\+?(?P<exponent>\d{1,2})")
# An encoding without Arabic stores each letter as "?". Punctuation follows a word instead.
REPLACED_WORD = re.compile(r"(?<![\w?])\?{3,}|^\?{2}")
ARABIC_LETTER = re.compile("[\u0621-\u064a]")
FORMULA_ERROR = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|ERROR!|#{2,})")
# Excel converts an entry such as building 5/2 to a date.
DATE_VALUE = re.compile(r"\d{4}-\d\d-\d\d 00:00:00")


def normalize_cell(field: str, cell: str) -> str:
    # NFKC replaces no-break spaces, full-width digits and Arabic presentation forms.
    text = unicodedata.normalize("NFKC", strip_invisible_characters(cell))
    if text.casefold() in NULL_MARKERS:
        return ""
    if formula := TEXT_FORMULA.match(text):
        text = formula[1]
    text = TEXT_PREFIX.sub("", text)
    if whole_number := ZERO_FRACTION.match(text):
        text = whole_number[1]
    if field == "phone":
        return expand_formatted_number(text)
    if field in ("lat", "lng"):
        return convert_to_western_digits(text).replace(",", ".")
    return text


def expand_formatted_number(text: str) -> str:
    """Convert 55,550,142 or 5.5550142E+07 to digits. A rounded number is returned unchanged."""
    if GROUPED_DIGITS.fullmatch(text):
        return re.sub(r"\D", "", text)
    number = SCIENTIFIC_NUMBER.fullmatch(text)
    if number and len(number["fraction"] or "") >= int(number["exponent"]):
        return f"{Decimal(text.replace(',', '.')).normalize():f}"
    return text


def has_lost_arabic(text: str) -> bool:
    return bool(REPLACED_WORD.search(text)) and not ARABIC_LETTER.search(text)


def detect_lost_value(field: str, text: str) -> FieldErrorCode | None:
    """Return the cause if the normalized `text` no longer holds what the user typed."""
    if has_lost_arabic(text):
        return FieldErrorCode.ARABIC_LOST
    if field == "phone" and SCIENTIFIC_NUMBER.fullmatch(text):
        return FieldErrorCode.PHONE_ROUNDED
    if FORMULA_ERROR.fullmatch(text) or DATE_VALUE.fullmatch(text):
        return FieldErrorCode.INVALID
    return None

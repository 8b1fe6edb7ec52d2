from collections import Counter
from dataclasses import asdict

from hypothesis import given, settings
from hypothesis import strategies as st

from app.schemas.orders import OrderInput
from app.services.message_parser import parse_message
from app.services.message_parser.lexicon import AREA_IDS_BY_KEY, VOCABULARY
from app.services.message_parser.spelling import build_phrase_keys, split_phrases
from tests.helpers import ORDER_BODY

MAX_NOTES_LENGTH = 500
FRAGMENTS = st.one_of(
    st.sampled_from(list(VOCABULARY.values())).map(split_phrases).flatmap(st.sampled_from),
    st.sampled_from(sorted(AREA_IDS_BY_KEY)),
    st.sampled_from(["55550142", "12.5", "geo:29.3,48.0", "[9/1/27, 10:32 PM]", "2nd"]),
    st.text("0123456789٠١٥", min_size=1, max_size=4),
    st.text(max_size=5),
)
SEPARATORS = st.sampled_from([" ", "", "\n", ", ", ": ", "-", "."])
MESSAGES = st.lists(st.tuples(FRAGMENTS, SEPARATORS).map("".join), max_size=20).map("".join)
deterministic = settings(derandomize=True, database=None, deadline=None, max_examples=300)


@deterministic
@given(MESSAGES | st.text())
def test_parsed_fields_pass_order_validation_unchanged(text):
    fields = {
        field: value
        for field, value in asdict(parse_message(text[:MAX_NOTES_LENGTH])).items()
        if value is not None and field in OrderInput.model_fields
    }

    order = OrderInput.model_validate(ORDER_BODY | fields)

    assert order.model_dump(include=set(fields)) == fields


@deterministic
@given(MESSAGES)
def test_unknown_text_is_never_lost(text):
    assert "knock twice" in parse_message(f"{text}\n\nknock twice").notes


def test_each_phrase_has_one_meaning():
    key_counts = Counter(AREA_IDS_BY_KEY.keys())
    for phrases in VOCABULARY.values():
        key_counts.update(build_phrase_keys(phrases))

    assert [key for key, count in key_counts.items() if count > 1] == []

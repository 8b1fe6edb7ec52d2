"""Print the message parser's accuracy on labelled .jsonl files. See docs/message-parser.md."""

import re
from collections import Counter
from pathlib import Path

import typer
from pydantic import BaseModel

from app.core.text import fold_search_text
from app.services.message_parser import ParsedMessage, parse_message

KEY_FIELDS = frozenset({"area_id", "block", "customer_phone"})
LETTERED_BLOCK = re.compile(r"([0-9]+) ?([^\W\d])")


class Sample(BaseModel):
    text: str
    expected: dict[str, str | None]


def read_samples(path: Path) -> list[Sample]:
    lines = path.read_bytes().splitlines()
    return [Sample.model_validate_json(line) for line in lines if line.strip()]


def get_field_text(message: ParsedMessage, field: str) -> str:
    value = getattr(message, "area" if field == "area_id" else field)
    return "" if value is None else fold_search_text(str(value))


def is_field_correct(message: ParsedMessage, field: str, expected: str | None) -> bool:
    expected_text = fold_search_text(expected or "")
    if field == "block" and (match := LETTERED_BLOCK.fullmatch(expected_text)):
        digits, letter = match.groups()
        letter_in_notes = re.search(rf"(\b|{digits}){letter}\b", get_field_text(message, "notes"))
        return message.block == digits and letter_in_notes is not None
    return get_field_text(message, field) == expected_text


def print_accuracy(samples: list[Sample], show_errors: bool) -> None:
    match_counts: Counter[str] = Counter()
    sample_counts: Counter[str] = Counter()
    for sample in samples:
        message = parse_message(sample.text)
        results = {
            field: is_field_correct(message, field, expected)
            for field, expected in sample.expected.items()
        }
        incorrect_fields = [field for field, is_correct in results.items() if not is_correct]
        if show_errors:
            for field in incorrect_fields:
                expected, actual = sample.expected[field], get_field_text(message, field)
                print(f"  {field}: {expected=} {actual=} text={sample.text!r}")
        results["area, block and phone"] = KEY_FIELDS.isdisjoint(incorrect_fields)
        results["wrong area"] = message.area is not None and "area_id" in incorrect_fields
        sample_counts.update(results.keys())
        match_counts.update(metric for metric, is_match in results.items() if is_match)
    for metric, sample_count in sample_counts.items():
        match_count = match_counts[metric]
        print(f"  {metric:<22}{match_count:>5}/{sample_count:<5}{match_count / sample_count:>7.1%}")


def measure_parser(paths: list[Path], show_errors: bool = False) -> None:
    for path in paths:
        print(path)
        print_accuracy(read_samples(path), show_errors)
    if len(paths) > 1:
        print("All files")
        samples = [sample for path in paths for sample in read_samples(path)]
        print_accuracy(samples, show_errors=False)


if __name__ == "__main__":
    typer.run(measure_parser)

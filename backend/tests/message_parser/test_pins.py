import pytest

from app.services.message_parser import parse_message


@pytest.mark.parametrize(
    "text",
    [
        "https://maps.google.com/?q=29.3375%2C48.0758",
        "https://www.google.com/maps/@29.3375,48.0758,17z",
        "https://www.google.com/maps/place/X/@29.1,48.1,17z/data=!3d29.3375!4d48.0758",
        "https://www.google.com/maps/dir/29.1,48.1/29.3375,48.0758",
        "https://maps.apple.com/?ll=29.3375,48.0758&q=Pin",
        "https://waze.com/ul?ll=29.3375,48.0758&navigate=yes",
        "https://www.waze.com/live-map/directions?to=ll.29.3375%2C48.0758",
        "geo:29.3375,48.0758",
        "29.3375, 48.0758",
        "٢٩٫٣٣٧٥، ٤٨٫٠٧٥٨",
    ],
)
def test_coordinates_set_pin(text):
    message = parse_message(text)

    assert (message.drop_lat, message.drop_lng, message.notes) == (29.3375, 48.0758, None)


@pytest.mark.parametrize(
    "text",
    [
        "https://maps.app.goo.gl/b4Salwa55550142",
        "https://maps.google.com/?q=25.2048,55.2708",
        "geo:29.33,48.07 geo:29.10,48.10",
    ],
)
def test_link_without_one_point_in_kuwait_stays_in_notes(text):
    message = parse_message(text)

    assert (message.drop_lat, message.notes) == (None, text)

from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.helpers import advance_order, encode_image, get_error, get_json


@pytest.fixture
def photo_path(order):
    return f"/orders/{order['id']}/attachments/package_photo"


@pytest.fixture
def phone_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (29.0, 20.0, 0.0)
    return exif


async def upload_and_download(client, path, content):
    await client.put(path, files={"file": content})
    return Image.open(BytesIO((await client.get(path)).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_location_metadata_is_removed(owner_client, photo_path, phone_exif, image_format):
    content = encode_image(image_format, exif=phone_exif, xmp=b"<exif:GPSLatitude/>")

    image = await upload_and_download(owner_client, photo_path, content)

    assert (image.format, dict(image.getexif()), image.info.get("xmp")) == (image_format, {}, None)


async def test_rotated_photo_is_stored_upright(owner_client, photo_path, phone_exif):
    content = encode_image("JPEG", size=(40, 20), exif=phone_exif)

    assert (await upload_and_download(owner_client, photo_path, content)).size == (20, 40)


async def test_retried_upload_leaves_one_attachment(owner_client, order, photo_path):
    for _ in range(2):
        await owner_client.put(photo_path, files={"file": encode_image("PNG")})

    detail = await get_json(owner_client, f"/orders/{order['id']}")

    assert [attachment["kind"] for attachment in detail["attachments"]] == ["package_photo"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"<svg/>", "unreadable_image", id="SVG"),
        pytest.param(encode_image("GIF"), "unreadable_image", id="GIF"),
        pytest.param(encode_image("JPEG", size=(400, 400))[:-500], "unreadable_image", id="cut"),
        pytest.param(encode_image("PNG", size=(10_000, 5_001)), "too_many_pixels", id="50 MP"),
        pytest.param(bytes(10_000_001), "file_too_large", id="10 MB"),
    ],
)
async def test_bad_file_is_refused(owner_client, photo_path, content, expected_code):
    response = await owner_client.put(photo_path, files={"file": content})

    assert response.json()["fields"] == {"file": expected_code}


async def test_merchant_reads_the_companys_proof_photo(owner_client, company_client, order):
    await advance_order(company_client, order, "in_transit")

    path = f"/delivery-company/orders/{order['id']}/proof-photo"
    await company_client.put(path, files={"file": encode_image("JPEG")})

    response = await owner_client.get(f"/orders/{order['id']}/attachments/proof_photo")
    assert response.headers["Content-Type"] == "image/jpeg"


async def test_proof_photo_is_refused_an_hour_after_delivery(clock, company_client, order):
    await advance_order(company_client, order, "delivered")
    clock.advance_time(minutes=61)

    path = f"/delivery-company/orders/{order['id']}/proof-photo"
    response = await company_client.put(path, files={"file": encode_image("JPEG")})

    assert get_error(response) == (409, "order_ended")


async def test_merchant_cannot_upload_a_proof_photo(owner_client, order):
    path = f"/orders/{order['id']}/attachments/proof_photo"

    response = await owner_client.put(path, files={"file": encode_image("JPEG")})

    assert response.json()["fields"] == {"kind": "invalid"}


async def test_company_cannot_read_the_photo_of_an_offer(owner_client, company_client, photo_path):
    await owner_client.put(photo_path, files={"file": encode_image("JPEG")})

    assert get_error(await company_client.get(f"/delivery-company{photo_path}")) == (
        404,
        "not_found",
    )

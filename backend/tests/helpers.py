"""Request bodies and API steps that many tests share."""

from collections import Counter
from io import BytesIO

from PIL import Image

from app.database.table_base import TableBase

PASSWORD = "correct horse"
BUSINESS_BODY = {"name": "Saffron Bakery", "phone": "55550100", "type": "restaurant"}
PICKUP_BODY = {
    "label": "Main kitchen",
    "area": "jabriya",
    "block": "2",
    "street": "21",
    "contact_phone": "55550100",
}
ADDRESS_BODY = {"area": "salmiya", "block": "10", "street": "5", "building": "12"}
CUSTOMER_BODY = {"name": "Noura Al-Ali", "phone": "55550142", **ADDRESS_BODY}
# Its fee is 1.750.
ORDER_BODY = {
    "customer_name": "Noura Al-Ali",
    "customer_phone": "55550142",
    "size": "medium",
    "vehicle": "car",
    **ADDRESS_BODY,
}
WEBHOOK_BODY = {
    "url": "https://shop.example.com/tarish",
    "events": ["order.broadcast", "order.accepted", "order.picked_up"],
}
COURIER_STATUSES = ["accepted", "picked_up", "in_transit", "delivered"]


def parse_success(response):
    assert response.is_success, response.text
    return response.json()


async def get_json(client, path, **parameters):
    return parse_success(await client.get(path, params=parameters))


async def post_json(client, path, body=None):
    return parse_success(await client.post(path, json=body))


async def list_field(client, path, field, **parameters):
    return [item[field] for item in (await get_json(client, path, **parameters))["items"]]


async def create_order(client, **fields):
    return await post_json(client, "/orders", ORDER_BODY | fields)


async def post_event(company_client, order, status, **fields):
    path = f"/delivery-company/orders/{order['id']}/events"
    return await company_client.post(path, json={"status": status, **fields})


async def advance_order(company_client, order, last_status):
    for status in COURIER_STATUSES[: COURIER_STATUSES.index(last_status) + 1]:
        parse_success(await post_event(company_client, order, status))


def get_error(response):
    return response.status_code, response.json()["code"]


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def encode_image(image_format, size=(8, 8), **options):
    output = BytesIO()
    Image.new("L", size).save(output, image_format, **options)
    return output.getvalue()


async def dump_tables(engine):
    """Return every stored value as one string."""
    async with engine.connect() as connection:
        tables = TableBase.metadata.sorted_tables
        return str([(await connection.execute(table.select())).all() for table in tables])

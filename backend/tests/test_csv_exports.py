import codecs
import csv
import io
from datetime import UTC, datetime

import pytest

from app.core import enums
from app.core.clock import get_month_range
from app.services import csv_exports
from tests.helpers import advance_order, create_order, get_error

ORDERS_PATH = "/reports/orders.csv"
STATEMENT_PATH = "/reports/statement.csv"
PATHS = [ORDERS_PATH, STATEMENT_PATH]


async def get_rows(client, path, **parameters):
    response = await client.get(path, params=parameters)
    assert response.is_success, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def get_column(client, path, header, **parameters):
    return [row[header] for row in await get_rows(client, path, **parameters)]


async def test_delivered_order_is_exported_with_its_details(owner_client, company_client, clock):
    order = await create_order(owner_client, cod_kwd="12.5", package_desc='Cake, 8"')
    clock.advance_time(minutes=20)
    await advance_order(company_client, order, "delivered")

    assert await get_rows(owner_client, ORDERS_PATH) == [
        {
            "Order number": "1",
            "Reference": "",
            "Created at": "2027-01-15 12:00",
            "Status": "Delivered",
            "Delivered at": "2027-01-15 12:20",
            "Pickup location": "Main kitchen",
            "Customer name": "Noura Al-Ali",
            "Phone": "5555 0142",
            "Area": "Salmiya",
            "Block": "10",
            "Street": "5",
            "Avenue": "",
            "Building": "12",
            "Floor": "",
            "Apartment": "",
            "Notes": "",
            "Package": 'Cake, 8"',
            "Size": "Medium",
            "Vehicle": "Car",
            "Delivery company": "Falcon Express",
            "Cash on delivery (KWD)": "12.500",
            "Delivery fee (KWD)": "1.750",
        }
    ]


async def test_arabic_export_translates_headers_areas_and_statuses(owner_client, order):
    [row] = await get_rows(owner_client, ORDERS_PATH, language="ar")

    assert (row["المنطقة"], row["الحالة"]) == ("السالمية", "تم النشر")


@pytest.mark.parametrize(
    ("notes", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("a;=1+1", "a;'=1+1"),
        ("a\n=1+1", "a =1+1"),
        ("<b>x</b>", "<b>x</b>"),
    ],
)
async def test_user_text_never_starts_a_formula(owner_client, notes, expected_cell):
    await create_order(owner_client, notes=notes)

    assert await get_column(owner_client, ORDERS_PATH, "Notes") == [expected_cell]


async def test_charge_is_exported_as_a_negative_number(owner_client, company_client, order, clock):
    clock.advance_time(minutes=20)
    await advance_order(company_client, order, "delivered")

    rows = await get_rows(owner_client, STATEMENT_PATH)

    assert rows[-1] == {
        "Time": "2027-01-15 12:20",
        "Type": "Charge",
        "Status": "Done",
        "Order number": "1",
        "Payment reference": "",
        "Amount (KWD)": "-1.750",
        "Balance change (KWD)": "-1.750",
    }


async def test_pending_hold_has_no_balance_change(owner_client, clock):
    clock.advance_time(minutes=1)
    await create_order(owner_client)

    assert await get_column(owner_client, STATEMENT_PATH, "Balance change (KWD)") == ["10.000", ""]


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize(("month", "expected_count"), [("2027-01", 0), ("2027-02", 1)])
async def test_months_end_in_kuwait_time(owner_client, clock, path, month, expected_count):
    clock.now = datetime(2027, 1, 31, 21, 0, tzinfo=UTC)
    await create_order(owner_client)

    order_numbers = await get_column(owner_client, path, "Order number", month=month)

    assert order_numbers.count("1") == expected_count


@pytest.mark.parametrize(
    ("path", "expected_numbers"),
    [(ORDERS_PATH, ["1", "2", "3"]), (STATEMENT_PATH, ["", "1", "2", "3"])],
)
async def test_rows_with_equal_times_appear_once_across_batches(
    owner_client, monkeypatch, path, expected_numbers
):
    monkeypatch.setattr("app.repositories.exports.EXPORT_BATCH_SIZE", 2)
    for _ in range(3):
        await create_order(owner_client)

    assert sorted(await get_column(owner_client, path, "Order number")) == expected_numbers


async def test_hold_charged_during_the_download_appears_once(
    context, clock, business_id, company_client, order
):
    month = get_month_range(context.clock())
    stream = csv_exports.stream_csv(
        context, csv_exports.STATEMENT_EXPORT, business_id, month, enums.Language.EN
    )
    _header, _first_batch = await anext(stream), await anext(stream)
    clock.advance_time(minutes=1)

    await advance_order(company_client, order, "delivered")

    assert b"".join([chunk async for chunk in stream]) == b""


async def test_suspended_download_holds_no_connection(context, business_id, order):
    month = get_month_range(context.clock())
    stream = csv_exports.stream_csv(
        context, csv_exports.ORDER_EXPORT, business_id, month, enums.Language.EN
    )

    connection_counts = [context.engine.pool.checkedout() async for _chunk in stream]

    assert connection_counts == [0, 0]


@pytest.mark.parametrize("path", PATHS)
async def test_other_business_is_excluded(other_owner_client, order, path):
    assert "1" not in await get_column(other_owner_client, path, "Order number")


async def test_export_is_a_named_utf_8_attachment(owner_client):
    response = await owner_client.get(ORDERS_PATH)

    assert response.content.startswith(codecs.BOM_UTF8 + b"Order number,")
    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert 'filename="tarish-orders-2027-01.csv"' in response.headers["Content-Disposition"]


@pytest.mark.parametrize("path", PATHS)
def test_openapi_declares_a_csv_string(api, path):
    responses = api.openapi()["paths"][f"/api/v1{path}"]["get"]["responses"]

    assert responses["200"]["content"] == {"text/csv": {"schema": {"type": "string"}}}


@pytest.mark.parametrize(
    ("labels", "enum_type"),
    [
        (csv_exports.ORDER_STATUS_LABELS, enums.OrderStatus),
        (csv_exports.PACKAGE_SIZE_LABELS, enums.PackageSize),
        (csv_exports.VEHICLE_LABELS, enums.Vehicle),
        (csv_exports.TRANSACTION_TYPE_LABELS, enums.TransactionType),
        (csv_exports.TRANSACTION_STATE_LABELS, enums.TransactionState),
    ],
)
def test_every_enum_member_has_a_label(labels, enum_type):
    assert set(labels) == set(enum_type)


@pytest.mark.parametrize("path", PATHS)
async def test_staff_cannot_export(staff_client, path):
    assert get_error(await staff_client.get(path)) == (403, "owner_required")

import asyncio

import pytest

from tests.customer_import.files import HEADER, OTHER_ROW, ROW, build_csv, build_xlsx
from tests.helpers import CUSTOMER_BODY, get_error, list_field, parse_success, post_json

IMPORT_PATH = "/customers/import"
PREVIEW_PATH = "/customers/import/preview"
TWO_CUSTOMERS = build_csv(HEADER, ROW, OTHER_ROW)


async def post_file(client, path, content):
    return await client.post(path, files={"file": ("customers", content)})


async def import_file(client, content):
    return parse_success(await post_file(client, IMPORT_PATH, content))


@pytest.mark.parametrize("path", [PREVIEW_PATH, IMPORT_PATH])
async def test_result_describes_new_existing_and_rejected_rows(owner_client, path):
    await post_json(owner_client, "/customers", CUSTOMER_BODY)
    content = build_csv([*HEADER, "Email"], ROW, OTHER_ROW, ["Dana", "123", "Salwa", "4", "2"])

    response = await post_file(owner_client, path, content)

    assert response.json() == {
        "new_count": 1,
        "existing_count": 1,
        "rejected_count": 1,
        "new_customers": [
            {"name": "Fahad", "phone": "+96566551111", "area": "salwa", "block": "4"}
        ],
        "rejected_rows": [{"row_number": 4, "name": "Dana", "fields": {"phone": "invalid_mobile"}}],
        "ignored_columns": ["Email"],
    }


async def test_preview_saves_nothing(owner_client):
    parse_success(await post_file(owner_client, PREVIEW_PATH, TWO_CUSTOMERS))

    assert await list_field(owner_client, "/customers", "name") == []


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
async def test_imported_customer_is_searchable(owner_client, build_file):
    await import_file(owner_client, build_file(HEADER, ROW, OTHER_ROW))

    assert await list_field(owner_client, "/customers", "name", search="نوره") == ["نورة"]


async def test_saved_customer_is_not_overwritten(owner_client):
    await post_json(owner_client, "/customers", CUSTOMER_BODY)

    await import_file(owner_client, build_csv(HEADER, ROW))

    assert await list_field(owner_client, "/customers", "name") == ["Noura Al-Ali"]


async def test_second_import_of_several_batches_adds_nothing(owner_client):
    rows = [["Dana", 55550000 + index, "Salwa", 4, 2] for index in range(1001)]
    await import_file(owner_client, build_csv(HEADER, *rows))

    result = await import_file(owner_client, build_csv(HEADER, *rows))

    assert (result["new_count"], result["existing_count"]) == (0, 1001)


async def test_duplicate_phone_in_a_later_batch_is_rejected(owner_client):
    rows = [["Dana", 55550000 + index, "Salwa", 4, 2] for index in range(1000)]

    result = await import_file(owner_client, build_csv(HEADER, *rows, ROW))

    assert result["rejected_rows"] == [
        {"row_number": 1002, "name": "نورة", "fields": {"phone": "duplicate_phone"}}
    ]


async def test_file_that_is_malformed_after_the_first_batch_saves_nothing(owner_client):
    rows = [["Dana", 55550000 + index, "Salwa", 4, 2] for index in range(1001)]

    response = await post_file(owner_client, IMPORT_PATH, build_csv(HEADER, *rows) + b'"Fahad')

    assert response.json()["fields"] == {"file": "unreadable_spreadsheet"}
    assert await list_field(owner_client, "/customers", "name") == []


async def test_simultaneous_imports_save_each_customer_once(owner_client):
    results = await asyncio.gather(*(import_file(owner_client, TWO_CUSTOMERS) for _ in range(3)))

    assert sorted(result["new_count"] for result in results) == [0, 0, 2]


async def test_phone_saved_by_another_business_is_new(owner_client, other_owner_client):
    await import_file(other_owner_client, TWO_CUSTOMERS)

    assert (await import_file(owner_client, TWO_CUSTOMERS))["new_count"] == 2


async def test_only_the_first_5_new_customers_are_listed(owner_client):
    rows = [[name, 55550000 + index, "Salwa", 4, 2] for index, name in enumerate("ABCDEF")]

    result = await import_file(owner_client, build_csv(HEADER, *rows))

    assert [customer["name"] for customer in result["new_customers"]] == ["A", "B", "C", "D", "E"]


async def test_only_the_first_1000_rejected_rows_are_listed(owner_client):
    result = await import_file(owner_client, build_csv(HEADER, *[["Dana"]] * 1001))

    assert (result["rejected_count"], len(result["rejected_rows"])) == (1001, 1000)


async def test_file_with_only_a_header_imports_nothing(owner_client):
    assert (await import_file(owner_client, build_csv(HEADER)))["new_count"] == 0


async def test_file_over_10_mb_is_a_field_error(owner_client):
    response = await post_file(owner_client, PREVIEW_PATH, b"x" * 10_000_001)

    assert response.json()["fields"] == {"file": "file_too_large"}


@pytest.mark.parametrize("path", [PREVIEW_PATH, IMPORT_PATH])
async def test_staff_cannot_import(staff_client, path):
    assert get_error(await post_file(staff_client, path, TWO_CUSTOMERS)) == (403, "owner_required")

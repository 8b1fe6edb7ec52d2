from tests.helpers import PICKUP_BODY, get_error, get_json, list_field, post_json

PATH = "/pickup-locations"


async def get_default_flags(client):
    return {item["label"]: item["is_default"] for item in (await get_json(client, PATH))["items"]}


async def test_first_location_is_the_default(new_owner_client):
    location = await post_json(new_owner_client, PATH, PICKUP_BODY)

    assert location["is_default"] is True


async def test_new_default_replaces_the_old_one(owner_client):
    await post_json(owner_client, PATH, PICKUP_BODY | {"label": "Branch", "is_default": True})

    assert await get_default_flags(owner_client) == {"Branch": True, "Main kitchen": False}


async def test_edit_can_move_the_default(owner_client):
    body = PICKUP_BODY | {"label": "Branch"}
    branch = await post_json(owner_client, PATH, body)

    await owner_client.put(f"{PATH}/{branch['id']}", json=body | {"is_default": True})

    assert await get_default_flags(owner_client) == {"Branch": True, "Main kitchen": False}


async def test_deleting_the_default_promotes_another(owner_client):
    [default_id] = await list_field(owner_client, PATH, "id")
    await post_json(owner_client, PATH, PICKUP_BODY | {"label": "Branch"})

    await owner_client.delete(f"{PATH}/{default_id}")

    assert await get_default_flags(owner_client) == {"Branch": True}


async def test_location_of_an_active_order_cannot_be_deleted(owner_client, order):
    response = await owner_client.delete(f"{PATH}/{order['pickup_id']}")

    assert get_error(response) == (409, "pickup_in_use")


async def test_location_of_an_ended_order_can_be_deleted(owner_client, order):
    await post_json(owner_client, f"/orders/{order['id']}/cancel")

    assert (await owner_client.delete(f"{PATH}/{order['pickup_id']}")).status_code == 204


async def test_order_keeps_its_copy_of_an_edited_location(owner_client, order):
    await owner_client.put(f"{PATH}/{order['pickup_id']}", json=PICKUP_BODY | {"street": "99"})

    assert (await get_json(owner_client, f"/orders/{order['id']}"))["pickup"]["street"] == "21"

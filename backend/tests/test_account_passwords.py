import pytest

from tests.helpers import PASSWORD, get_error, post_json

EMAIL_BODY = {"email": "owner@example.com"}
NEW_CREDENTIALS = EMAIL_BODY | {"password": "a new password"}
CHANGE_BODY = {"current_password": PASSWORD, "new_password": "a new password"}


@pytest.fixture
async def reset_password(anonymous_client, owner_client, read_emailed_code):
    await anonymous_client.post("/auth/reset-code", json=EMAIL_BODY)

    async def reset_password(**fields):
        body = NEW_CREDENTIALS | {"code": read_emailed_code()} | fields
        return await anonymous_client.post("/auth/reset-password", json=body)

    return reset_password


async def test_reset_sets_the_password(anonymous_client, reset_password):
    await reset_password()

    assert (await anonymous_client.post("/auth/sign-in", json=NEW_CREDENTIALS)).status_code == 200


async def test_reset_ends_earlier_sign_ins(owner_client, reset_password):
    await reset_password()

    assert get_error(await owner_client.get("/account")) == (401, "unauthenticated")


async def test_wrong_reset_code_is_refused(reset_password):
    assert (await reset_password(code="1")).json()["fields"] == {"code": "wrong_code"}


async def test_reset_code_works_once(reset_password):
    await reset_password()

    assert (await reset_password()).json()["fields"] == {"code": "wrong_code"}


async def test_reset_code_expires_after_30_minutes(reset_password, clock):
    clock.advance_time(minutes=30)

    assert (await reset_password()).json()["fields"] == {"code": "wrong_code"}


async def test_reset_request_does_not_reveal_an_unknown_email(anonymous_client, smtp_sink):
    response = await anonymous_client.post("/auth/reset-code", json=EMAIL_BODY)

    assert (response.status_code, smtp_sink.emails) == (204, [])


async def test_change_sets_the_password(anonymous_client, owner_client):
    await owner_client.put("/account/password", json=CHANGE_BODY)

    assert (await anonymous_client.post("/auth/sign-in", json=NEW_CREDENTIALS)).status_code == 200


async def test_change_signs_out_only_the_other_phones(
    anonymous_client, create_client, owner_client
):
    sign_in = await post_json(
        anonymous_client, "/auth/sign-in", EMAIL_BODY | {"password": PASSWORD}
    )
    clients = [owner_client, create_client(sign_in["access_token"])]

    await owner_client.put("/account/password", json=CHANGE_BODY)

    assert [(await client.get("/account")).status_code for client in clients] == [200, 401]


async def test_change_needs_the_current_password(owner_client):
    response = await owner_client.put(
        "/account/password", json=CHANGE_BODY | {"current_password": "x"}
    )

    assert response.json()["fields"] == {"current_password": "wrong_password"}

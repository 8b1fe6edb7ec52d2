import pytest

from tests.helpers import PASSWORD, get_error, post_json

OWNER_CREDENTIALS = {"email": "owner@example.com", "password": PASSWORD}
ARABIC_CREDENTIALS = {"email": "arabic@example.com", "password": "س" * 39 + "م"}


async def sign_in(client, **fields):
    return await client.post("/auth/sign-in", json=OWNER_CREDENTIALS | fields)


@pytest.fixture
async def throttled_client(anonymous_client, owner_client):
    for _ in range(10):
        await sign_in(anonymous_client, password="incorrect")
    return anonymous_client


async def test_new_account_has_no_business(anonymous_client):
    response = await anonymous_client.post("/auth/sign-up", json=OWNER_CREDENTIALS)

    assert response.json()["account"] == {"email": "owner@example.com", "membership": None}


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"email": "Owner@Example.com"}, {"email": "email_taken"}),
        ({"email": "owner"}, {"email": "invalid_email"}),
        ({"password": "1234567"}, {"password": "password_too_short"}),
        ({"password": "x" * 5000}, {"password": "too_long"}),
    ],
)
async def test_sign_up_names_the_bad_field(anonymous_client, owner_client, fields, expected_errors):
    response = await anonymous_client.post("/auth/sign-up", json=OWNER_CREDENTIALS | fields)

    assert response.json()["fields"] == expected_errors


async def test_sign_in_ignores_case_and_spaces_in_email(anonymous_client, create_account):
    await create_account("owner@shop.example")

    response = await sign_in(anonymous_client, email=" Owner@Shop.example ")

    assert response.json()["account"]["email"] == "owner@shop.example"


async def test_unknown_email_and_wrong_password_get_the_same_error(anonymous_client, owner_client):
    wrong_password = await sign_in(anonymous_client, password="incorrect")
    unknown_email = await sign_in(anonymous_client, email="unknown@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


@pytest.mark.parametrize(("last_letter", "expected_status_code"), [("م", 200), ("ن", 401)])
async def test_last_of_40_arabic_password_letters_matters(
    anonymous_client, last_letter, expected_status_code
):
    await post_json(anonymous_client, "/auth/sign-up", ARABIC_CREDENTIALS)

    response = await sign_in(
        anonymous_client, email="arabic@example.com", password="س" * 39 + last_letter
    )

    assert response.status_code == expected_status_code


async def test_sign_in_is_throttled_after_ten_failures(throttled_client):
    response = await sign_in(throttled_client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "900"


async def test_throttle_ends_after_15_minutes(throttled_client, clock):
    clock.advance_time(minutes=15)

    assert (await sign_in(throttled_client)).status_code == 200


async def test_sign_out_revokes_the_token(owner_client):
    await owner_client.post("/auth/sign-out")

    assert get_error(await owner_client.get("/account")) == (401, "unauthenticated")


async def test_token_expires_after_30_days(owner_client, clock):
    clock.advance_time(days=30)

    assert get_error(await owner_client.get("/account")) == (401, "unauthenticated")


async def test_malformed_token_is_refused(create_client):
    assert get_error(await create_client("not.a.jwt").get("/account")) == (401, "unauthenticated")

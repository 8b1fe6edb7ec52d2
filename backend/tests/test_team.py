from dataclasses import replace

import pytest

from app.services.mailer import SmtpMailer
from dev.smtp_sink import point_settings_at_sink
from tests.helpers import BUSINESS_BODY, PASSWORD, get_error, list_field, parse_success, post_json
from tests.loopback import receive_batch, receive_close_code

INVITE_BODY = {"email": "sara@example.com"}


@pytest.fixture
async def invitation(owner_client):
    return await post_json(owner_client, "/members", INVITE_BODY)


@pytest.fixture
def accept_invite(anonymous_client, read_emailed_code):
    async def accept_invite(**fields):
        body = INVITE_BODY | {"code": read_emailed_code(), "password": PASSWORD} | fields
        return await anonymous_client.post("/auth/accept-invite", json=body)

    return accept_invite


def test_invitation_is_in_both_languages(invitation, smtp_sink):
    [email] = smtp_sink.emails

    assert "Join Saffron Bakery on Tarish" in email.text
    assert "دعوة للانضمام إلى Saffron Bakery" in email.text


async def test_business_name_stays_text_in_the_email(owner_client, smtp_sink):
    await owner_client.put("/business", json=BUSINESS_BODY | {"name": "<b>x</b>"})

    await post_json(owner_client, "/members", INVITE_BODY)

    assert "Join &lt;b&gt;x&lt;/b&gt; on Tarish" in smtp_sink.emails[0].html


async def test_code_makes_the_invited_email_staff(invitation, accept_invite):
    sign_in = parse_success(await accept_invite())

    assert sign_in["account"]["membership"]["role"] == "staff"


async def test_code_works_once(invitation, accept_invite):
    await accept_invite()

    assert (await accept_invite()).json()["fields"] == {"code": "wrong_code"}


async def test_code_expires_after_7_days(invitation, accept_invite, clock):
    clock.advance_time(days=7)

    assert (await accept_invite()).json()["fields"] == {"code": "wrong_code"}


async def test_code_does_not_work_for_another_email(invitation, accept_invite):
    assert (await accept_invite(email="x@example.com")).json()["fields"] == {"code": "wrong_code"}


async def test_sixth_attempt_at_a_code_is_refused(invitation, accept_invite):
    for _ in range(5):
        await accept_invite(code="1")

    assert get_error(await accept_invite()) == (429, "rate_limited")


async def test_resend_replaces_the_code(owner_client, invitation, accept_invite, read_emailed_code):
    first_code = read_emailed_code()

    await post_json(owner_client, "/members", INVITE_BODY)

    assert (await accept_invite(code=first_code)).json()["fields"] == {"code": "wrong_code"}


async def test_accepting_signs_out_whoever_registered_the_email(
    create_account, invitation, accept_invite
):
    earlier_client = await create_account("sara@example.com")

    await accept_invite()

    assert get_error(await earlier_client.get("/orders")) == (401, "unauthenticated")


async def test_owner_of_another_business_cannot_join(create_owner, invitation, accept_invite):
    await create_owner("sara@example.com")

    assert get_error(await accept_invite()) == (409, "business_exists")


async def test_active_member_cannot_be_invited(owner_client, staff_client):
    response = await owner_client.post("/members", json={"email": "staff@example.com"})

    assert response.json()["fields"] == {"email": "already_member"}


async def test_failed_send_is_reported_and_stays_listed(owner_client, smtp_server):
    smtp_server.close()

    response = await owner_client.post("/members", json=INVITE_BODY)

    assert get_error(response) == (503, "email_unavailable")
    assert await list_field(owner_client, "/members", "invite_expires_at") == [None, None]


async def test_production_mailer_refuses_a_server_without_tls(
    api, context, settings, smtp_server, owner_client
):
    api.state.context = replace(
        context, mailer=SmtpMailer(point_settings_at_sink(settings, smtp_server))
    )

    response = await owner_client.post("/members", json=INVITE_BODY)

    assert get_error(response) == (503, "email_unavailable")


async def test_withdrawn_invitation_cannot_be_accepted(owner_client, invitation, accept_invite):
    await owner_client.delete(f"/members/{invitation['id']}")

    assert (await accept_invite()).json()["fields"] == {"code": "wrong_code"}


async def test_removal_ends_requests_and_the_open_socket(open_stream, owner_client, staff_client):
    websocket = await open_stream(staff_client)
    await receive_batch(websocket)
    _, staff_id = await list_field(owner_client, "/members", "id")

    await owner_client.delete(f"/members/{staff_id}")

    assert await receive_close_code(websocket) == 4401
    assert get_error(await staff_client.get("/orders")) == (401, "unauthenticated")


async def test_owner_cannot_be_removed(owner_client):
    [owner_id] = await list_field(owner_client, "/members", "id")

    assert get_error(await owner_client.delete(f"/members/{owner_id}")) == (
        409,
        "owner_not_removable",
    )

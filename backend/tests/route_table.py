"""Every route, with who may call it and a request that succeeds. Written apart from the code."""

from dataclasses import dataclass

from tests.helpers import (
    BUSINESS_BODY,
    CUSTOMER_BODY,
    ORDER_BODY,
    PASSWORD,
    PICKUP_BODY,
    WEBHOOK_BODY,
    encode_image,
)

OWNER = {"owner"}
MEMBER = OWNER | {"staff"}
MERCHANT = MEMBER | {"storefront"}
COMPANY = {"company"}
ANYONE = MERCHANT | COMPANY | {"anonymous"}

IMAGE = encode_image("PNG")
SPREADSHEET = b"name,phone,area,block,street\nDana,66550123,Mishref,5,2\n"


@dataclass
class RouteRule:
    callers: set[str]
    json: dict | None = None
    file: bytes | None = None
    # What a permitted caller gets, where this request cannot succeed.
    refusal: int | None = None


ROUTE_RULES = {
    "check_health": RouteRule(ANYONE),
    "list_areas": RouteRule(ANYONE),
    "sign_up": RouteRule(ANYONE, {"email": "sara@example.com", "password": "x"}, refusal=422),
    "sign_in": RouteRule(ANYONE, {"email": "owner@example.com", "password": PASSWORD}),
    "accept_invite": RouteRule(ANYONE, {}, refusal=422),
    "request_reset_code": RouteRule(ANYONE, {}, refusal=422),
    "reset_password": RouteRule(ANYONE, {}, refusal=422),
    "receive_payment_callback": RouteRule(ANYONE, {}, refusal=422),
    "redirect_to_app": RouteRule(ANYONE, refusal=303),
    "render_tracking_page": RouteRule(ANYONE),
    "sign_out": RouteRule(MEMBER),
    "get_account": RouteRule(MEMBER),
    "update_password": RouteRule(MEMBER, {"current_password": PASSWORD, "new_password": PASSWORD}),
    "delete_account": RouteRule(MEMBER, {"current_password": "incorrect"}, refusal=422),
    "create_push_registration": RouteRule(MEMBER, {"token": "installation-1"}),
    "get_business": RouteRule(MEMBER),
    "create_business": RouteRule(MEMBER, BUSINESS_BODY, refusal=409),
    "update_business": RouteRule(OWNER, BUSINESS_BODY),
    "list_members": RouteRule(OWNER),
    "invite_member": RouteRule(OWNER, {"email": "sara@example.com"}),
    "delete_member": RouteRule(OWNER),
    "list_fees": RouteRule(MERCHANT),
    "list_pickup_locations": RouteRule(MERCHANT),
    "create_pickup_location": RouteRule(OWNER, PICKUP_BODY),
    "update_pickup_location": RouteRule(OWNER, PICKUP_BODY),
    "delete_pickup_location": RouteRule(OWNER, refusal=409),
    "list_customers": RouteRule(MEMBER),
    "create_customer": RouteRule(MEMBER, {}, refusal=422),
    "update_customer": RouteRule(OWNER, CUSTOMER_BODY),
    "delete_customer": RouteRule(OWNER),
    "preview_customer_import": RouteRule(OWNER, file=SPREADSHEET),
    "import_customers": RouteRule(OWNER, file=SPREADSHEET),
    "list_orders": RouteRule(MERCHANT),
    "create_order": RouteRule(MERCHANT, ORDER_BODY),
    "get_order": RouteRule(MERCHANT),
    "cancel_order": RouteRule(MERCHANT),
    "parse_order": RouteRule(MERCHANT, {"message_text": "Salwa block 4"}),
    "attach_image": RouteRule(MERCHANT, file=IMAGE),
    "get_attached_image": RouteRule(MERCHANT),
    "summarize_orders": RouteRule(MEMBER),
    "list_events": RouteRule(MEMBER),
    "get_wallet": RouteRule(MEMBER),
    "list_transactions": RouteRule(OWNER),
    "get_monthly_spend": RouteRule(OWNER),
    "create_top_up": RouteRule(OWNER, {"amount_kwd": "5"}),
    "get_top_up": RouteRule(OWNER),
    "get_cash_report": RouteRule(OWNER),
    "export_orders": RouteRule(OWNER),
    "export_statement": RouteRule(OWNER),
    "list_api_tokens": RouteRule(OWNER),
    "create_api_token": RouteRule(OWNER, {"name": "Web shop"}),
    "revoke_api_token": RouteRule(OWNER),
    "list_webhooks": RouteRule(OWNER),
    "create_webhook": RouteRule(OWNER, WEBHOOK_BODY),
    "update_webhook": RouteRule(OWNER, WEBHOOK_BODY),
    "delete_webhook": RouteRule(OWNER),
    "rotate_webhook_secret": RouteRule(OWNER),
    "send_webhook_test": RouteRule(OWNER),
    "list_webhook_deliveries": RouteRule(OWNER),
    "resend_webhook_message": RouteRule(OWNER),
    "list_offers": RouteRule(COMPANY),
    "list_assigned_orders": RouteRule(COMPANY),
    "create_status_event": RouteRule(COMPANY, {"status": "picked_up"}),
    "update_position": RouteRule(COMPANY, {"lat": 29.3, "lng": 48.0}),
    "update_driver": RouteRule(COMPANY, {}),
    "attach_proof_photo": RouteRule(COMPANY, file=IMAGE),
    "get_assigned_order_image": RouteRule(COMPANY),
}

"""The values in the OpenAPI file's examples: one bakery's order to a customer in Salmiya."""

FORMAT_EXAMPLES: dict[str, object] = {
    "uuid": "0b8f6c1e-5a2d-4e37-9c41-7d3a9e6f2b10",
    "date-time": "2027-01-15T09:00:00Z",
    "date": "2027-01-15",
    "integer": 1,
    "boolean": True,
}

# A key is a field name, or Schema.field where one schema needs its own value.
FIELD_EXAMPLES: dict[str, object] = {
    "next_cursor": None,
    # Addresses
    **dict.fromkeys(["area", "pickup_area", "drop_area", "Area.id"], "salmiya"),
    **dict.fromkeys(["governorate", "governorate_id", "Governorate.id"], "hawalli"),
    **dict.fromkeys(["lat", "drop_lat"], 29.3339),
    **dict.fromkeys(["lng", "drop_lng"], 48.0761),
    "block": "10",
    "street": "5",
    "avenue": "2",
    "building": "12",
    "floor": "3",
    "apartment": "7",
    "notes": "Ring twice",
    # The area list
    "name_en": "Salmiya",
    "name_ar": "السالمية",
    "Governorate.name_en": "Hawalli",
    "Governorate.name_ar": "حولي",
    "aliases": ["Salmiyah"],
    "blocks": ["10", "11"],
    "streets": [{"name_en": "Amman Street", "name_ar": "شارع عمان"}],
    "Attribution.text": "Data from Who's On First",
    "Attribution.url": "https://whosonfirst.org",
    # People and businesses
    **dict.fromkeys(["name", "customer_name"], "Noura Al-Ali"),
    **dict.fromkeys(["BusinessInput.name", "BusinessResponse.name"], "Saffron Bakery"),
    **dict.fromkeys(["phone", "customer_phone"], "+96555550142"),
    **dict.fromkeys(["email", "created_by_name"], "noura@example.com"),
    "label": "Main kitchen",
    "contact_phone": "+96555550100",
    "company_name": "Falcon Express",
    "driver_name": "Yousef Hassan",
    "driver_phone": "+96555550201",
    # Orders
    "size": "medium",
    "vehicle": "car",
    "package_desc": "2 cake boxes",
    "external_reference": "WEB-1042",
    "cancel_reason": None,
    "AssignedOrder.status": "accepted",
    "expires_at": "2027-01-15T09:30:00Z",
    "tracking_url": "https://api.example.com/track/9f3c1a7e5b2d4c6f8a0e1b3d5f7a9c2e",
    "message_text": "السالمية ق10 ش5 م12 نورة 55550142 كاش 12.5",
    # Imports
    "ignored_columns": ["Birthday"],
    "fields": {"phone": "invalid_mobile"},
    # Money
    **dict.fromkeys(["fee_kwd", "held_kwd", "spend_kwd"], "1.750"),
    **dict.fromkeys(["cod_kwd", "cash_today_kwd"], "12.500"),
    **dict.fromkeys(["amount_kwd", "balance_kwd", "forfeited_balance_kwd"], "25.000"),
    **dict.fromkeys(["payment_ref", "reference"], FORMAT_EXAMPLES["uuid"]),
    "size_surcharge_kwd": "0.250",
    "available_kwd": "23.250",
    "payment_url": "https://pay.example.com/checkout/81f2",
    # Credentials
    **dict.fromkeys(["password", "current_password", "new_password"], "a long passphrase"),
    **dict.fromkeys(
        ["ApiTokenInput.name", "ApiTokenResponse.name", "NewApiToken.name"], "Web shop"
    ),
    "access_token": "<sign-in token>",
    "CodeRedemptionInput.code": "48151623",
    "PushRegistrationInput.token": FORMAT_EXAMPLES["uuid"],
    "prefix": "tarish_sk_AbCd",
    "token": "tarish_sk_AbCd<39 more characters>",
    "revoked_at": None,
    # Webhooks
    "url": "https://shop.example.com/tarish",
    "secret": "whsec_<32 characters>",
    "status_code": 200,
    "failure": None,
    "next_attempt_at": None,
}

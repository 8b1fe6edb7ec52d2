"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Trusted extension: the owner of a database may create it.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # Returns the substrings of 1 and 2 characters, which a trigram index cannot find.
    op.execute(
        """
        CREATE FUNCTION list_short_substrings(search_text text) RETURNS text[]
        LANGUAGE plpgsql IMMUTABLE STRICT AS $$
        BEGIN
            RETURN string_to_array(search_text, NULL) || ARRAY(
                SELECT substr(search_text, generate_series(1, length(search_text) - 1), 2)
            );
        END $$
        """
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("reset_code_hash", sa.Text(), nullable=True),
        sa.Column("reset_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("accounts_pkey")),
        sa.UniqueConstraint("email", name=op.f("accounts_email_key")),
    )
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "store",
                "restaurant",
                "pharmacy",
                "retail",
                "other",
                name="businesstype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unerased_order_count", sa.Integer(), nullable=False),
        sa.Column("balance_kwd", sa.Numeric(precision=14, scale=3), nullable=False),
        sa.Column("held_kwd", sa.Numeric(precision=14, scale=3), nullable=False),
        sa.Column("last_order_number", sa.Integer(), nullable=False),
        sa.Column("last_event_sequence", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "0 <= held_kwd AND held_kwd <= balance_kwd", name=op.f("businesses_held_check")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("businesses_pkey")),
    )
    op.create_table(
        "delivery_companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("delivery_companies_pkey")),
        sa.UniqueConstraint("key_hash", name=op.f("delivery_companies_key_hash_key")),
        sa.UniqueConstraint("name", name=op.f("delivery_companies_name_key")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("rate_limit_counters_pkey")),
    )
    op.create_table(
        "api_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.Column("hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("api_tokens_business_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("api_tokens_pkey")),
        sa.UniqueConstraint("hash", name=op.f("api_tokens_hash_key")),
    )
    op.create_index(
        op.f("api_tokens_business_id_index"), "api_tokens", ["business_id"], unique=False
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("block", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("avenue", sa.Text(), nullable=True),
        sa.Column("building", sa.Text(), nullable=True),
        sa.Column("floor", sa.Text(), nullable=True),
        sa.Column("apartment", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("customers_business_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("customers_pkey")),
        sa.UniqueConstraint("business_id", "id", name=op.f("customers_business_id_id_key")),
        sa.UniqueConstraint("business_id", "phone", name=op.f("customers_business_id_phone_key")),
    )
    op.create_index(
        op.f("customers_business_id_last_used_at_id_index"),
        "customers",
        ["business_id", "last_used_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("customers_search_text_index"),
        "customers",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        "customers_short_substrings_index",
        "customers",
        [sa.literal_column("list_short_substrings(search_text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner",
                "staff",
                name="memberrole",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                name="memberstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("invite_code_hash", sa.Text(), nullable=True),
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'active') = (account_id IS NOT NULL)", name=op.f("members_account_check")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("members_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("members_business_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("members_pkey")),
        sa.UniqueConstraint("account_id", name=op.f("members_account_id_key")),
        sa.UniqueConstraint("business_id", "email", name=op.f("members_business_id_email_key")),
    )
    op.create_index(op.f("members_email_index"), "members", ["email"], unique=False)
    op.create_table(
        "pickup_locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("block", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("avenue", sa.Text(), nullable=True),
        sa.Column("building", sa.Text(), nullable=True),
        sa.Column("floor", sa.Text(), nullable=True),
        sa.Column("apartment", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("pickup_locations_business_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pickup_locations_pkey")),
        sa.UniqueConstraint("business_id", "id", name=op.f("pickup_locations_business_id_id_key")),
    )
    op.create_index(
        op.f("pickup_locations_business_id_index"),
        "pickup_locations",
        ["business_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "sign_in_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("installation_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("sign_in_sessions_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sign_in_sessions_pkey")),
    )
    op.create_index(
        op.f("sign_in_sessions_account_id_index"), "sign_in_sessions", ["account_id"], unique=False
    )
    op.create_index(
        op.f("sign_in_sessions_expires_at_index"), "sign_in_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "webhooks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("events", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("encrypted_secret", sa.LargeBinary(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("webhooks_business_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("webhooks_pkey")),
        sa.UniqueConstraint("business_id", "id", name=op.f("webhooks_business_id_id_key")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("external_reference", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("tracking_token", sa.Text(), nullable=True),
        sa.Column("tracking_url", sa.Text(), nullable=False),
        sa.Column("pickup_id", sa.Uuid(), nullable=False),
        sa.Column("pickup", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("customer_phone", sa.Text(), nullable=False),
        sa.Column("drop_lat", sa.Double(), nullable=True),
        sa.Column("drop_lng", sa.Double(), nullable=True),
        sa.Column("package_desc", sa.Text(), nullable=True),
        sa.Column(
            "size",
            sa.Enum(
                "small",
                "medium",
                "large",
                name="packagesize",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "vehicle",
            sa.Enum(
                "bike",
                "car",
                "any",
                name="vehicle",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cod_kwd", sa.Numeric(precision=10, scale=3), nullable=False),
        sa.Column("fee_kwd", sa.Numeric(precision=10, scale=3), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "broadcast",
                "accepted",
                "picked_up",
                "in_transit",
                "delivered",
                "cancelled",
                "expired",
                name="orderstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "tab",
            sa.Enum(
                "active",
                "delivered",
                "cancelled",
                name="ordertab",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            sa.Computed(
                "CASE WHEN status = 'delivered' THEN 'delivered'"
                " WHEN status IN ('cancelled', 'expired') THEN 'cancelled' ELSE 'active' END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "cancel_reason",
            sa.Enum(
                "merchant_cancelled",
                "customer_unreachable",
                "parcel_refused",
                "company_withdrew",
                name="cancelreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("company_name", sa.Text(), nullable=True),
        sa.Column("driver_name", sa.Text(), nullable=True),
        sa.Column("driver_phone", sa.Text(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "app",
                "api",
                name="ordersource",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_by_name", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("block", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("avenue", sa.Text(), nullable=True),
        sa.Column("building", sa.Text(), nullable=True),
        sa.Column("floor", sa.Text(), nullable=True),
        sa.Column("apartment", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("orders_business_id_customer_id_fkey"),
            ondelete="SET NULL (customer_id)",
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "pickup_id"],
            ["pickup_locations.business_id", "pickup_locations.id"],
            name=op.f("orders_business_id_pickup_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("orders_business_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["delivery_companies.id"], name=op.f("orders_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("orders_pkey")),
        sa.UniqueConstraint(
            "business_id", "idempotency_key", name=op.f("orders_business_id_idempotency_key_key")
        ),
        sa.UniqueConstraint("business_id", "number", name=op.f("orders_business_id_number_key")),
        sa.UniqueConstraint("id", "business_id", name=op.f("orders_id_business_id_key")),
        sa.UniqueConstraint("tracking_token", name=op.f("orders_tracking_token_key")),
    )
    op.create_index(
        op.f("orders_business_id_created_at_index"),
        "orders",
        ["business_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("orders_business_id_status_changed_at_index"),
        "orders",
        ["business_id", "status_changed_at"],
        unique=False,
        postgresql_where=sa.text("status = 'delivered'"),
    )
    op.create_index(
        op.f("orders_business_id_tab_number_index"),
        "orders",
        ["business_id", "tab", "number"],
        unique=False,
    )
    op.create_index(
        op.f("orders_business_id_updated_at_id_index"),
        "orders",
        ["business_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("orders_company_id_updated_at_id_index"),
        "orders",
        ["company_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(op.f("orders_customer_id_index"), "orders", ["customer_id"], unique=False)
    op.create_index(
        op.f("orders_expires_at_id_index"),
        "orders",
        ["expires_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'broadcast'"),
    )
    op.create_index(
        op.f("orders_search_text_index"),
        "orders",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        "orders_short_substrings_index",
        "orders",
        [sa.literal_column("list_short_substrings(search_text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        op.f("orders_status_changed_at_index"),
        "orders",
        ["status_changed_at"],
        unique=False,
        postgresql_where=sa.text("tab = 'active'"),
    )
    op.create_table(
        "webhook_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("webhook_id", sa.Uuid(), nullable=False),
        sa.Column("event", sa.Text(), nullable=False),
        sa.Column("order_number", sa.Integer(), nullable=True),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("leased_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "webhook_id"],
            ["webhooks.business_id", "webhooks.id"],
            name=op.f("webhook_messages_business_id_webhook_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("webhook_messages_pkey")),
        sa.UniqueConstraint("webhook_id", "id", name=op.f("webhook_messages_webhook_id_id_key")),
    )
    op.create_index(
        op.f("webhook_messages_created_at_index"), "webhook_messages", ["created_at"], unique=False
    )
    op.create_index(
        op.f("webhook_messages_webhook_id_next_attempt_at_index"),
        "webhook_messages",
        ["webhook_id", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "package_photo",
                "label",
                "proof_photo",
                name="attachmentkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "business_id"],
            ["orders.id", "orders.business_id"],
            name=op.f("attachments_order_id_business_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("attachments_pkey")),
        sa.UniqueConstraint(
            "business_id",
            "order_id",
            "kind",
            name=op.f("attachments_business_id_order_id_kind_key"),
        ),
    )
    op.create_table(
        "courier_positions",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "business_id"],
            ["orders.id", "orders.business_id"],
            name=op.f("courier_positions_order_id_business_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("order_id", name=op.f("courier_positions_pkey")),
    )
    op.create_index(
        op.f("courier_positions_business_id_index"),
        "courier_positions",
        ["business_id"],
        unique=False,
    )
    op.create_table(
        "status_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "broadcast",
                "accepted",
                "picked_up",
                "in_transit",
                "delivered",
                "cancelled",
                "expired",
                name="orderstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("actor", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "business_id"],
            ["orders.id", "orders.business_id"],
            name=op.f("status_events_order_id_business_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("status_events_pkey")),
        sa.UniqueConstraint(
            "business_id", "sequence", name=op.f("status_events_business_id_sequence_key")
        ),
        sa.UniqueConstraint("order_id", "status", name=op.f("status_events_order_id_status_key")),
    )
    op.create_table(
        "wallet_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "hold",
                "charge",
                "release",
                "refund",
                name="transactiontype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "done",
                "failed",
                name="transactionstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_kwd", sa.Numeric(precision=10, scale=3), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(amount_kwd < 0) = (type IN ('hold', 'charge'))",
            name=op.f("wallet_transactions_sign_check"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("wallet_transactions_business_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["order_id", "business_id"],
            ["orders.id", "orders.business_id"],
            name=op.f("wallet_transactions_order_id_business_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("wallet_transactions_pkey")),
        sa.UniqueConstraint(
            "business_id",
            "idempotency_key",
            name=op.f("wallet_transactions_business_id_idempotency_key_key"),
        ),
        sa.UniqueConstraint("order_id", "type", name=op.f("wallet_transactions_order_id_type_key")),
        sa.UniqueConstraint("payment_ref", name=op.f("wallet_transactions_payment_ref_key")),
    )
    op.create_index(
        op.f("wallet_transactions_at_index"),
        "wallet_transactions",
        ["at"],
        unique=False,
        postgresql_where=sa.text("type = 'topup' AND state <> 'done'"),
    )
    op.create_index(
        op.f("wallet_transactions_business_id_at_id_index"),
        "wallet_transactions",
        ["business_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("wallet_transactions_order_id_index"),
        "wallet_transactions",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("type IN ('charge', 'release')"),
    )
    op.create_table(
        "webhook_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("webhook_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=True),
        sa.Column(
            "failure",
            sa.Enum(
                "error_status",
                "timeout",
                "host_not_found",
                "connection_failed",
                "destination_blocked",
                "secret_unreadable",
                name="webhookfailure",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["webhook_id", "message_id"],
            ["webhook_messages.webhook_id", "webhook_messages.id"],
            name=op.f("webhook_deliveries_webhook_id_message_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("webhook_deliveries_pkey")),
        sa.UniqueConstraint(
            "message_id", "attempt", name=op.f("webhook_deliveries_message_id_attempt_key")
        ),
    )
    op.create_index(
        op.f("webhook_deliveries_webhook_id_at_id_index"),
        "webhook_deliveries",
        ["webhook_id", "at", "id"],
        unique=False,
    )
    op.execute(
        """
        CREATE VIEW wallet AS
        SELECT businesses.id AS business_id,
            coalesce(sum(amount_kwd) FILTER (WHERE state = 'done'), 0) AS balance_kwd,
            -coalesce(
                sum(amount_kwd) FILTER (WHERE ledger.type = 'hold' AND state = 'pending'), 0
            ) AS held_kwd
        FROM businesses
        LEFT JOIN wallet_transactions AS ledger ON ledger.business_id = businesses.id
        GROUP BY businesses.id
        """
    )

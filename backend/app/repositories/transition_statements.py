"""The statements that save_transition combines with WITH.

They run on one snapshot, so none sees another's rows, and no two may write the same row.
"""

from typing import TypeVar

from sqlalchemy import BindParameter, Text, any_, bindparam, case, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from app.core.enums import TransactionState, TransactionType
from app.database.rows import build_json_text
from app.models.businesses import Business
from app.models.events import CourierPosition, StatusEvent
from app.models.orders import Order
from app.models.wallet import WalletTransaction
from app.models.webhooks import Webhook
from app.schemas.orders import OrderResponse

# SQLAlchemy adds any parameter that has a column's name to the SET clause of an UPDATE.
PARAMETER_PREFIX = "transition_"

ValueT = TypeVar("ValueT")


def bind_value(name: str, column: InstrumentedAttribute[ValueT]) -> BindParameter[ValueT]:
    """Declare the parameter `name`, with the type of `column`."""
    return bindparam(PARAMETER_PREFIX + name, type_=column.type)


BUSINESS_ID = bind_value("business_id", Business.id)
ORDER_ID = bind_value("order_id", Order.id)
STATUS = bind_value("status", Order.status)
FEE_KWD = bind_value("fee_kwd", Order.fee_kwd)
AT = bind_value("at", StatusEvent.at)
ORDER_KEY = {"business_id": BUSINESS_ID, "order_id": ORDER_ID}
TIMED_POINT = {
    "lat": bind_value("lat", StatusEvent.lat),
    "lng": bind_value("lng", StatusEvent.lng),
    "at": AT,
}
OPTIONAL_ORDER_COLUMNS = (Order.cancel_reason, Order.company_id, Order.company_name)
DRIVER_NAME = bind_value("driver_name", Order.driver_name)
DRIVER_PHONE = bind_value("driver_phone", Order.driver_phone)
DRIVER = {
    "driver_name": func.coalesce(DRIVER_NAME, Order.driver_name),
    # A new driver never inherits the previous driver's phone.
    "driver_phone": case(
        (Order.driver_name != DRIVER_NAME, DRIVER_PHONE),
        else_=func.coalesce(DRIVER_PHONE, Order.driver_phone),
    ),
}

ORDER_JSON = build_json_text(*Order.get_columns(OrderResponse.model_fields)).label("json")
SELECT_ORDER_JSON = select(ORDER_JSON).where(Order.id == ORDER_ID)
UPDATED_ORDER = (
    update(Order)
    .filter_by(business_id=BUSINESS_ID, id=ORDER_ID)
    .values(status=STATUS, status_changed_at=AT, updated_at=AT, **DRIVER)
    .values(
        {
            column: func.coalesce(bind_value(column.key, column), column)
            for column in OPTIONAL_ORDER_COLUMNS
        }
    )
    .returning(ORDER_JSON)
    .cte("updated_order")
)
UPDATED_BUSINESS = (
    update(Business)
    .filter_by(id=BUSINESS_ID)
    .values(
        held_kwd=Business.held_kwd + bind_value("held_change_kwd", Business.held_kwd),
        balance_kwd=Business.balance_kwd + bind_value("balance_change_kwd", Business.balance_kwd),
        last_order_number=func.greatest(
            Business.last_order_number, bind_value("number", Order.number)
        ),
        last_event_sequence=Business.last_event_sequence + 1,
    )
    .returning(Business.id, Business.last_event_sequence.label("sequence"))
    .cte("updated_business")
)
INSERT_EVENT = insert(StatusEvent).values(
    **ORDER_KEY,
    **TIMED_POINT,
    id=func.gen_random_uuid(),
    sequence=select(UPDATED_BUSINESS.c.sequence).scalar_subquery(),
    status=STATUS,
    actor=bind_value("actor", StatusEvent.actor),
)
SELECT_SUBSCRIBER_IDS = select(Webhook.id).where(
    Webhook.business_id == BUSINESS_ID,
    Webhook.active,
    bindparam(f"{PARAMETER_PREFIX}webhook_event", type_=Text) == any_(Webhook.events),
)

UPSERT_POSITION = (
    insert(CourierPosition)
    .values(**ORDER_KEY, **TIMED_POINT)
    .on_conflict_do_update(index_elements=["order_id"], set_=TIMED_POINT)
)
DELETE_POSITION = delete(CourierPosition).filter_by(**ORDER_KEY)

INSERT_TRANSACTION = insert(WalletTransaction).values(**ORDER_KEY, id=func.gen_random_uuid(), at=AT)
INSERT_HOLD = INSERT_TRANSACTION.values(
    type=TransactionType.HOLD, state=TransactionState.PENDING, amount_kwd=-FEE_KWD
)
INSERT_RELEASE = INSERT_TRANSACTION.values(
    type=TransactionType.RELEASE, state=TransactionState.DONE, amount_kwd=FEE_KWD
)
CLOSE_HOLD = (
    update(WalletTransaction)
    .filter_by(**ORDER_KEY, type=TransactionType.HOLD)
    .values(state=TransactionState.DONE, at=AT)
)
CHARGE_HOLD = CLOSE_HOLD.values(type=TransactionType.CHARGE)

"""A month's orders and wallet statement, as CSV for Excel."""

import asyncio
import codecs
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import TimeRange
from app.core.csv_encoding import CellValue, Label, encode_rows
from app.core.enums import (
    Language,
    OrderStatus,
    PackageSize,
    TransactionState,
    TransactionType,
    Vehicle,
)
from app.core.kuwait_areas import AREAS_BY_ID
from app.core.phone_numbers import COUNTRY_CODE
from app.repositories.exports import (
    ExportedOrder,
    ExportedTransaction,
    read_order_batch,
    read_transaction_batch,
)
from app.services.context import ServerContext

RecordT = TypeVar("RecordT", bound=ExportedOrder | ExportedTransaction)


@dataclass(frozen=True)
class CsvExport(Generic[RecordT]):
    name: str
    read_batch: Callable[
        [AsyncSession, UUID, TimeRange, RecordT | None], Awaitable[Sequence[RecordT]]
    ]
    columns: dict[Label, Callable[[RecordT], CellValue]]


ORDER_STATUS_LABELS = {
    OrderStatus.BROADCAST: Label("Broadcast", "تم النشر"),
    OrderStatus.ACCEPTED: Label("Accepted", "تم القبول"),
    OrderStatus.PICKED_UP: Label("Picked up", "تم الاستلام"),
    OrderStatus.IN_TRANSIT: Label("In transit", "في الطريق"),
    OrderStatus.DELIVERED: Label("Delivered", "تم التوصيل"),
    OrderStatus.CANCELLED: Label("Cancelled", "ملغى"),
    OrderStatus.EXPIRED: Label("Expired", "منتهي"),
}
PACKAGE_SIZE_LABELS = {
    PackageSize.SMALL: Label("Small", "صغيرة"),
    PackageSize.MEDIUM: Label("Medium", "وسط"),
    PackageSize.LARGE: Label("Large", "كبيرة"),
}
VEHICLE_LABELS = {
    Vehicle.BIKE: Label("Bike", "دراجة"),
    Vehicle.CAR: Label("Car", "سيارة"),
    Vehicle.ANY: Label("Any", "أي مركبة"),
}
TRANSACTION_TYPE_LABELS = {
    TransactionType.TOPUP: Label("Top-up", "شحن رصيد"),
    TransactionType.HOLD: Label("Hold", "حجز"),
    TransactionType.CHARGE: Label("Charge", "خصم"),
    TransactionType.RELEASE: Label("Release", "فك حجز"),
    TransactionType.REFUND: Label("Refund", "استرداد"),
}
TRANSACTION_STATE_LABELS = {
    TransactionState.PENDING: Label("Pending", "معلّقة"),
    TransactionState.DONE: Label("Done", "مكتملة"),
    TransactionState.FAILED: Label("Failed", "لم تتم"),
}


def get_area_label(order: ExportedOrder) -> Label:
    area = AREAS_BY_ID[order.area]
    return Label(area.name_en, area.name_ar)


def get_delivery_time(order: ExportedOrder) -> datetime | None:
    return order.status_changed_at if order.status is OrderStatus.DELIVERED else None


def format_customer_phone(order: ExportedOrder) -> str:
    """Return "5555 0142". Excel reads +96555550142 as a number and shows 9.66E+10."""
    national_number = order.customer_phone.removeprefix(COUNTRY_CODE)
    return f"{national_number[:4]} {national_number[4:]}"


def get_balance_change(transaction: ExportedTransaction) -> Decimal | None:
    return transaction.amount_kwd if transaction.state is TransactionState.DONE else None


ORDER_EXPORT = CsvExport[ExportedOrder](
    name="orders",
    read_batch=read_order_batch,
    columns={
        Label("Order number", "رقم الطلب"): lambda order: order.number,
        Label("Reference", "المرجع"): lambda order: order.external_reference,
        Label("Created at", "وقت الإنشاء"): lambda order: order.created_at,
        Label("Status", "الحالة"): lambda order: ORDER_STATUS_LABELS[order.status],
        Label("Delivered at", "وقت التوصيل"): get_delivery_time,
        Label("Pickup location", "موقع الاستلام"): lambda order: order.pickup_label,
        Label("Customer name", "اسم العميل"): lambda order: order.customer_name,
        Label("Phone", "الهاتف"): format_customer_phone,
        Label("Area", "المنطقة"): get_area_label,
        Label("Block", "القطعة"): lambda order: order.block,
        Label("Street", "الشارع"): lambda order: order.street,
        Label("Avenue", "الجادة"): lambda order: order.avenue,
        Label("Building", "المبنى"): lambda order: order.building,
        Label("Floor", "الدور"): lambda order: order.floor,
        Label("Apartment", "الشقة"): lambda order: order.apartment,
        Label("Notes", "ملاحظات"): lambda order: order.notes,
        Label("Package", "الشحنة"): lambda order: order.package_desc,
        Label("Size", "الحجم"): lambda order: PACKAGE_SIZE_LABELS[order.size],
        Label("Vehicle", "المركبة"): lambda order: VEHICLE_LABELS[order.vehicle],
        Label("Delivery company", "شركة التوصيل"): lambda order: order.company_name,
        Label("Cash on delivery (KWD)", "الدفع عند الاستلام (د.ك)"): lambda order: order.cod_kwd,
        Label("Delivery fee (KWD)", "رسوم التوصيل (د.ك)"): lambda order: order.fee_kwd,
    },
)
STATEMENT_EXPORT = CsvExport[ExportedTransaction](
    name="statement",
    read_batch=read_transaction_batch,
    columns={
        Label("Time", "الوقت"): lambda row: row.at,
        Label("Type", "النوع"): lambda row: TRANSACTION_TYPE_LABELS[row.type],
        Label("Status", "الحالة"): lambda row: TRANSACTION_STATE_LABELS[row.state],
        Label("Order number", "رقم الطلب"): lambda row: row.order_number,
        Label("Payment reference", "مرجع الدفع"): lambda row: row.payment_ref,
        Label("Amount (KWD)", "المبلغ (د.ك)"): lambda row: row.amount_kwd,
        Label("Balance change (KWD)", "التغيّر في الرصيد (د.ك)"): get_balance_change,
    },
)


async def stream_csv(
    context: ServerContext,
    export: CsvExport[RecordT],
    business_id: UUID,
    month: TimeRange,
    language: Language,
) -> AsyncIterator[bytes]:
    """Each batch has its own session, so no connection is held while the client downloads."""

    async def read_next_batch(after: RecordT | None) -> Sequence[RecordT]:
        async with context.session_factory.begin() as session:
            return await export.read_batch(session, business_id, month, after)

    # Without the byte order mark, Excel decodes the file with the system's code page.
    yield codecs.BOM_UTF8 + encode_rows([export.columns.keys()], language)
    last_record = None
    # A hold that is charged during the download gets a later time, and so is read again.
    exported_ids: set[UUID] = set()
    # A disconnect cancels this generator. The shield lets the query end and its session close.
    while records := await asyncio.shield(read_next_batch(last_record)):
        new_records = [record for record in records if record.id not in exported_ids]
        exported_ids.update(record.id for record in new_records)
        rows = (
            [get_value(record) for get_value in export.columns.values()] for record in new_records
        )
        yield encode_rows(rows, language)
        last_record = records[-1]

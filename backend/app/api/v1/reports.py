from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from app.api.dependencies import Context, DetachedOwnerCaller, OwnerCaller, Transaction
from app.repositories.reports import read_cash_report
from app.schemas.reports import CashReport, CashReportQuery, ExportQuery
from app.services.context import ServerContext
from app.services.csv_exports import ORDER_EXPORT, STATEMENT_EXPORT, CsvExport, RecordT, stream_csv

CSV_MEDIA_TYPE = "text/csv"
CSV_RESPONSES: dict[int | str, dict[str, object]] = {
    200: {
        "description": "UTF-8 with a byte order mark.",
        "content": {CSV_MEDIA_TYPE: {"schema": {"type": "string"}}},
    }
}

router = APIRouter(prefix="/reports")


@router.get("/cash")
async def get_cash_report(
    context: Context,
    session: Transaction,
    owner: OwnerCaller,
    query: Annotated[CashReportQuery, Query()],
) -> CashReport:
    """Sums the cash on delivery of the orders delivered in a day or month, in Kuwait time."""
    return await read_cash_report(session, owner.business_id, query.get_range(context.clock()))


@router.get("/orders.csv", response_class=StreamingResponse, responses=CSV_RESPONSES)
async def export_orders(
    context: Context, owner: DetachedOwnerCaller, query: Annotated[ExportQuery, Query()]
) -> StreamingResponse:
    """Lists the orders created in a month, in Kuwait time, oldest first."""
    return build_csv_response(context, ORDER_EXPORT, owner.business_id, query)


@router.get("/statement.csv", response_class=StreamingResponse, responses=CSV_RESPONSES)
async def export_statement(
    context: Context, owner: DetachedOwnerCaller, query: Annotated[ExportQuery, Query()]
) -> StreamingResponse:
    """Lists the wallet transactions of a month, in Kuwait time, oldest first."""
    return build_csv_response(context, STATEMENT_EXPORT, owner.business_id, query)


def build_csv_response(
    context: ServerContext, export: CsvExport[RecordT], business_id: UUID, query: ExportQuery
) -> StreamingResponse:
    month = query.get_range(context.clock())
    filename = f"tarish-{export.name}-{month.start:%Y-%m}.csv"
    return StreamingResponse(
        stream_csv(context, export, business_id, month, query.language),
        media_type=CSV_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )

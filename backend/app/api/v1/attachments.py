"""An order's images, for its business and for the delivery company that accepted it."""

from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from app.api.dependencies import (
    CompanyCaller,
    Context,
    DetachedCompanyCaller,
    DetachedMerchantCaller,
    MerchantCaller,
    Transaction,
)
from app.api.error_responses import describe_errors
from app.api.uploads import read_upload
from app.core.enums import AttachmentKind
from app.core.errors import OrderEndedError, RecordNotFoundError
from app.core.images import CONTENT_TYPES, sanitize_image
from app.repositories.attachments import read_attachment, save_attachment
from app.repositories.company_orders import read_assigned_order
from app.repositories.orders import read_order
from app.services.courier_events import save_proof_photo

BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
IMAGE_RESPONSE = {"content": dict.fromkeys(CONTENT_TYPES.values(), BINARY_CONTENT)}

router = APIRouter(responses=describe_errors(RecordNotFoundError))


@router.put("/orders/{order_id}/attachments/{kind}", status_code=204)
async def attach_image(
    session: Transaction,
    actor: DetachedMerchantCaller,
    order_id: UUID,
    kind: Literal[AttachmentKind.PACKAGE_PHOTO, AttachmentKind.LABEL],
    file: UploadFile,
) -> None:
    """Takes a JPEG, PNG or WebP of up to 10 MB and 50 megapixels, and replaces an earlier one."""
    image = await sanitize_image(await read_upload(file))
    order = await read_order(session, actor.business_id, order_id)
    await save_attachment(session, order, kind, image)


@router.get(
    "/orders/{order_id}/attachments/{kind}",
    response_class=Response,
    responses={200: IMAGE_RESPONSE},
)
async def get_attached_image(
    session: Transaction, actor: MerchantCaller, order_id: UUID, kind: AttachmentKind
) -> Response:
    attachment = await read_attachment(session, actor.business_id, order_id, kind)
    return Response(attachment.content, media_type=attachment.content_type)


@router.put(
    "/delivery-company/orders/{order_id}/proof-photo",
    status_code=204,
    responses=describe_errors(OrderEndedError),
)
async def attach_proof_photo(
    context: Context,
    session: Transaction,
    company: DetachedCompanyCaller,
    order_id: UUID,
    file: UploadFile,
) -> None:
    """Send it before the `delivered` event, or at most an hour after it."""
    image = await sanitize_image(await read_upload(file))
    await save_proof_photo(session, company, order_id, image, context.clock())


@router.get(
    "/delivery-company/orders/{order_id}/attachments/{kind}",
    response_class=Response,
    responses={200: IMAGE_RESPONSE},
)
async def get_assigned_order_image(
    session: Transaction, company: CompanyCaller, order_id: UUID, kind: AttachmentKind
) -> Response:
    order = await read_assigned_order(session, company.id, order_id)
    attachment = await read_attachment(session, order.business_id, order_id, kind)
    return Response(attachment.content, media_type=attachment.content_type)

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import AttachmentKind
from app.core.errors import RecordNotFoundError
from app.core.images import SanitizedImage
from app.models.attachments import Attachment
from app.models.orders import Order


async def save_attachment(
    session: AsyncSession, order: Order, kind: AttachmentKind, image: SanitizedImage
) -> None:
    """Insert or replace, so that a retried upload leaves one image."""
    values = {"id": uuid4(), "content_type": image.content_type, "content": image.content}
    await session.execute(
        insert(Attachment)
        .values(business_id=order.business_id, order_id=order.id, kind=kind, **values)
        .on_conflict_do_update(index_elements=["business_id", "order_id", "kind"], set_=values)
    )


async def read_attachment(
    session: AsyncSession, business_id: UUID, order_id: UUID, kind: AttachmentKind
) -> Attachment:
    statement = select(Attachment).filter_by(business_id=business_id, order_id=order_id, kind=kind)
    attachment = await session.scalar(statement)
    if attachment is None:
        raise RecordNotFoundError(f"order_id={order_id} has no attachment of kind={kind}")
    return attachment

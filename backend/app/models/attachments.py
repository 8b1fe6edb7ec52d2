"""An order's images, at most one of each kind."""

from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from app.core.enums import AttachmentKind
from app.database.table_base import RandomPrimaryKey, TableBase
from app.models.orders import create_order_foreign_key


class Attachment(TableBase):
    __tablename__ = "attachments"
    __table_args__ = (
        create_order_foreign_key(),
        UniqueConstraint("business_id", "order_id", "kind"),
    )

    # Replacing the image changes the id, so clients can cache by it.
    id: Mapped[RandomPrimaryKey]
    business_id: Mapped[UUID]
    order_id: Mapped[UUID]
    kind: Mapped[AttachmentKind]
    content_type: Mapped[str]
    content: Mapped[bytes]

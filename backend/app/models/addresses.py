"""The columns of a Kuwaiti address."""

from sqlalchemy.orm import Mapped


class AddressColumns:
    area: Mapped[str]
    block: Mapped[str]
    street: Mapped[str]
    avenue: Mapped[str | None]
    building: Mapped[str | None]
    floor: Mapped[str | None]
    apartment: Mapped[str | None]
    notes: Mapped[str | None]

"""The declarative base: column types and constraint names shared by all tables."""

from collections.abc import Collection, Mapping
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import Column, DateTime, Double, Enum, ForeignKey, MetaData, Numeric, Table, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

RandomPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]
BusinessForeignKey = Annotated[UUID, mapped_column(ForeignKey("businesses.id"))]

CONSTRAINT_NAMES = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_index",
    "ck": "%(table_name)s_%(constraint_name)s_check",
}
# Stores a member's value ("picked_up") as text under a check constraint.
ENUM_VALUE_TYPE = Enum(
    StrEnum,
    native_enum=False,
    create_constraint=True,
    length=32,
    values_callable=lambda members: [member.value for member in members],
)


class TableBase(DeclarativeBase):
    __table__: ClassVar[Table]
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMES),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            Decimal: Numeric(10, 3),
            StrEnum: ENUM_VALUE_TYPE,
        },
    )

    @classmethod
    def get_columns(cls, names: Collection[str]) -> list[Column[object]]:
        """Return the table's columns that are in `names`, such as a response schema's fields."""
        return [column for column in cls.__table__.columns if column.name in names]

    def assign_columns(self, values: Mapping[str, object]) -> None:
        for name, value in values.items():
            setattr(self, name, value)

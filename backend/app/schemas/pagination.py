"""Query parameters and opaque cursors of keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

from app.core.error_codes import FieldErrorCode
from app.core.errors import InvalidFieldsError
from app.schemas.fields import Timestamp

MAX_INTEGER_COLUMN_VALUE = 2**31 - 1

KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")


class CursorQuery(BaseModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=100)


class CursorCodec(Generic[KeyT]):
    """Converts between a cursor and the sort key of the last row of a page."""

    def __init__(self, key_adapter: TypeAdapter[KeyT]) -> None:
        self._key_adapter = key_adapter

    def decode_cursor(self, cursor: str) -> KeyT:
        try:
            return self._key_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldsError(
                "cursor: expected the next_cursor of an earlier page of this list",
                fields={"cursor": FieldErrorCode.INVALID},
            ) from error

    def split_page(
        self, rows: Sequence[RowT], limit: int, get_sort_key: Callable[[RowT], KeyT]
    ) -> dict[str, object]:
        """Return the fields of a Page from `rows`, which were selected with LIMIT `limit` + 1."""
        if len(rows) <= limit:
            return {"items": rows, "next_cursor": None}
        key_json = self._key_adapter.dump_json(get_sort_key(rows[limit - 1]))
        return {"items": rows[:limit], "next_cursor": urlsafe_b64encode(key_json).decode()}


NUMBER_CURSOR = CursorCodec[int](
    TypeAdapter(Annotated[int, Field(ge=0, le=MAX_INTEGER_COLUMN_VALUE)])
)
TIME_CURSOR = CursorCodec(TypeAdapter(tuple[Timestamp, UUID]))

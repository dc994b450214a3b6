from collections.abc import Callable, Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, literal, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

ItemT = TypeVar("ItemT")


def split_page(
    items: Sequence[ItemT], page_size: int, get_cursor: Callable[[ItemT], object]
) -> tuple[list[ItemT], str | None]:
    """Returns a page and the next cursor from the result of `LIMIT page_size + 1`.

    The extra item shows that another page exists, so no client requests an empty one.
    """
    page = list(items[:page_size])
    return page, str(get_cursor(page[-1])) if len(items) > page_size else None


def order_newest_first(
    statement: Select[ItemT],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    before_id: UUID | None,
) -> Select[ItemT]:
    """Orders by time and id. With `before_id`, keeps only the rows older than that row."""
    statement = statement.order_by(time_column.desc(), id_column.desc())
    if before_id is None:
        return statement
    cursor_time = select(time_column).where(id_column == before_id).correlate(None)
    return statement.where(
        tuple_(time_column, id_column)
        < tuple_(cursor_time.scalar_subquery(), literal(before_id))
    )

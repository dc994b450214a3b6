from collections.abc import Callable, Sequence
from typing import TypeVar

ItemT = TypeVar("ItemT")


def split_page(
    items: Sequence[ItemT], page_size: int, get_cursor: Callable[[ItemT], object]
) -> tuple[list[ItemT], str | None]:
    """Returns a page and the next cursor from the result of `LIMIT page_size + 1`.

    The extra item shows that another page exists, so no client requests an empty one.
    """
    page = list(items[:page_size])
    return page, str(get_cursor(page[-1])) if len(items) > page_size else None

from tests.api.measurements import measure_operations
from tests.api.operations import list_unpaged_list_routes

LIMITS_BY_UNPAGED_ROUTE = {
    "GET /auth/sessions": "MAX_LISTED_SESSION_COUNT",
    "GET /calls/current": "MAX_CALLS_PER_USER",
    "GET /channels/search": "MAX_RESULT_COUNT",
    "GET /channels/trending": "MAX_TRENDING_ITEM_COUNT",
    "GET /conversations/{conversation_id}/members": "MAX_MEMBER_COUNT",
    "GET /credit/packs": "CREDIT_PACKS",
    "GET /nearby": "MAX_NEARBY_USER_COUNT",
    "GET /posts/trending": "MAX_TRENDING_ITEM_COUNT",
    "GET /rates": "one item for each country",
    "GET /sticker-packs": "MAX_PACK_COUNT",
    "POST /contacts/matches": "MAX_CONTACT_COUNT",
    "POST /recommendations": "MAX_RECOMMENDATION_COUNT",
}


def test_no_query_count_grows_with_the_number_of_rows():
    small, large = measure_operations(row_count=1), measure_operations(row_count=4)

    # A query for each row adds three. The ORM's batching can vary a count by one.
    growing_counts = {
        name: (small[name].query_count, large[name].query_count)
        for name in small
        if large[name].query_count > small[name].query_count + 1
    }

    assert not growing_counts, f"Query counts grew: {growing_counts}"


def test_every_list_is_paged_or_has_a_known_limit():
    assert list_unpaged_list_routes() == set(LIMITS_BY_UNPAGED_ROUTE)

import re

import pytest

from tests.factories.users import create_client, create_user


def get_suggestion(client, display_name):
    response = client.get(
        "/handles/suggestion", query_string={"displayName": display_name}
    )
    return response.json["handle"]


def test_suggestion_is_the_transliterated_name():
    assert get_suggestion(create_client(create_user()), "Ana Ribeiro") == "ana_ribeiro"


def test_suggestion_adds_digits_when_the_name_is_taken():
    create_user(handle="ana")

    assert re.fullmatch(
        "ana_[0-9]+", get_suggestion(create_client(create_user()), "Ana")
    )


@pytest.mark.parametrize(
    "display_name",
    ["ليلى كريمي", "علی", "김지우", "สมชาย", "李", "王" * 40, "😀", "!!!", "J"],
)
def test_suggestion_for_any_name_is_accepted(display_name):
    client = create_client(create_user())

    response = client.patch(
        "/me", json={"handle": get_suggestion(client, display_name)}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("handle", "is_available"), [("unused", True), ("sam", True), ("Ana", False)]
)
def test_handle_is_available_unless_another_user_has_it(handle, is_available):
    create_user(handle="ana")
    client = create_client(create_user(handle="sam"))

    response = client.get("/handles/availability", query_string={"handle": handle})

    assert response.json == {"isAvailable": is_available}

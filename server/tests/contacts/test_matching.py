import pytest

from tests.factories.blocks import create_block
from tests.factories.users import create_client, create_user


def match_contacts(user, phones):
    return create_client(user).post("/contacts/matches", json={"phones": phones})


def test_match_names_the_contact_by_index_and_omits_the_number():
    contact = create_user()

    response = match_contacts(create_user(), ["+12025550143", "\0", contact.phone])

    [match] = response.json["items"]
    assert (match["index"], match["user"]["id"]) == (2, str(contact.id))
    assert contact.phone not in response.text


def test_user_who_opted_out_is_not_matched():
    contact = create_user()
    create_client(contact).patch("/me", json={"findableByPhone": False})

    assert match_contacts(create_user(), [contact.phone]).json["items"] == []


def test_blocks_unfinished_profiles_and_the_caller_are_not_matched():
    user, blocker, blocked = create_user(), create_user(), create_user()
    create_block(blocker, user)
    create_block(user, blocked)
    contacts = [user, blocker, blocked, create_user(is_profile_complete=False)]

    assert (
        match_contacts(user, [contact.phone for contact in contacts]).json["items"]
        == []
    )


def test_more_than_5000_numbers_are_refused():
    response = match_contacts(create_user(), ["+12025550143"] * 5001)

    assert response.json["error"]["code"] == "invalid_request"


@pytest.mark.usefixtures("rate_limits")
def test_rate_limit_counts_numbers():
    user = create_user()

    responses = [match_contacts(user, ["+12025550143"] * 5000) for _ in range(5)]

    assert [response.status_code for response in responses] == [200, 200, 200, 200, 429]

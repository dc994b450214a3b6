import pytest

from tests.factories.blocks import create_block
from tests.factories.messages import create_message
from tests.factories.users import create_client


def put_reaction(user, message, emoji):
    return create_client(user).put(
        f"/messages/{message.id}/reaction", json={"emoji": emoji}
    )


def test_equal_reactions_are_grouped(conversation, sender, recipient):
    message = create_message(conversation, sender)
    put_reaction(recipient, message, "👍")

    updated = put_reaction(sender, message, "👍").json

    assert updated["reactions"] == [
        {"emoji": "👍", "userIds": [str(recipient.id), str(sender.id)]}
    ]
    assert updated["revision"] == 3


@pytest.mark.parametrize("emoji", ["❤️", "❤", "👍🏽", "👨‍👩‍👧‍👦", "🇻🇳", "1️⃣", "👍\ufe0f"])
def test_reaction_replaces_the_previous_one(conversation, sender, emoji):
    message = create_message(conversation, sender)
    put_reaction(sender, message, "😮")

    updated = put_reaction(sender, message, emoji).json

    assert [reaction["emoji"] for reaction in updated["reactions"]] == [emoji]


def test_removal_keeps_the_reactions_of_others(conversation, sender, recipient):
    message = create_message(conversation, sender)
    put_reaction(sender, message, "👍")
    put_reaction(recipient, message, "😮")

    updated = create_client(sender).delete(f"/messages/{message.id}/reaction").json

    assert updated["reactions"] == [{"emoji": "😮", "userIds": [str(recipient.id)]}]


@pytest.mark.parametrize("text", ["", "ok", "👍👍", "\0", "👍" + "\ufe0f" * 40])
def test_reaction_must_be_one_emoji(conversation, sender, text):
    response = put_reaction(sender, create_message(conversation, sender), text)

    assert response.json["error"]["code"] == "invalid_request"


def test_blocked_user_cannot_react(conversation, sender, recipient):
    message = create_message(conversation, sender)
    create_block(sender, recipient)

    response = put_reaction(recipient, message, "👍")

    assert response.json["error"]["code"] == "recipient_unavailable"

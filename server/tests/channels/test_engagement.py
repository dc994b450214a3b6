from functools import partial

from tests.concurrency import run_concurrently
from tests.factories.channels import (
    create_channel,
    create_follower,
    create_like,
    create_post,
)
from tests.factories.users import connect_socket, create_client, create_user


def mark_channel_read(client, channel, last_read_at):
    return client.patch(
        f"/channels/{channel.id}/follow", json={"lastReadAt": last_read_at}
    )


def test_concurrent_repeated_follows_and_unfollows_leave_an_exact_count():
    channel = create_channel()
    path = f"/channels/{channel.id}"
    follows = [create_client(create_user()).put for _ in range(4)]
    unfollows = [create_client(create_follower(channel)).delete for _ in range(3)]

    run_concurrently(
        [partial(send, f"{path}/follow") for send in (follows + unfollows) * 2]
    )

    assert create_client(create_user()).get(path).json["followerCount"] == 4


def test_concurrent_repeated_likes_and_unlikes_leave_an_exact_count():
    post = create_post(create_channel())
    path = f"/posts/{post.id}"
    earlier_users = [create_user() for _ in range(3)]
    for user in earlier_users:
        create_like(user, post)
    likes = [create_client(create_user()).put for _ in range(4)]
    unlikes = [create_client(user).delete for user in earlier_users]

    run_concurrently([partial(send, f"{path}/like") for send in (likes + unlikes) * 2])

    assert create_client(create_user()).get(path).json["likeCount"] == 4


def test_owner_is_not_a_follower():
    owner = create_user()
    channel = create_channel(owner)

    response = create_client(owner).put(f"/channels/{channel.id}/follow")

    assert (response.json["followerCount"], response.json["isFollowing"]) == (0, False)


def test_like_is_reported_only_to_the_user_who_gave_it():
    post = create_post(create_channel())
    user = create_user()
    create_like(user, post)

    assert create_client(user).get(f"/posts/{post.id}").json["isLiked"]
    assert not create_client(create_user()).get(f"/posts/{post.id}").json["isLiked"]


def test_follow_reaches_the_other_devices_of_the_user():
    channel, user = create_channel(), create_user()
    socket = connect_socket(user)

    response = create_client(user).put(f"/channels/{channel.id}/follow")

    assert socket.list_events("channel:changed") == [response.json]


def test_unread_count_omits_earlier_and_deleted_posts():
    owner = create_user()
    channel = create_channel(owner)
    create_post(channel, "Earlier")
    client = create_client(create_follower(channel))
    create_post(channel, "Unread")

    create_client(owner).delete(f"/posts/{create_post(channel, 'Deleted').id}")

    assert client.get("/channels").json["items"][0]["unreadCount"] == 1


def test_read_position_never_moves_backward():
    channel = create_channel()
    client = create_client(create_follower(channel))
    first_post, second_post, _ = [create_post(channel) for _ in range(3)]
    mark_channel_read(client, channel, second_post.created_at.isoformat())

    response = mark_channel_read(client, channel, first_post.created_at.isoformat())

    assert response.json["unreadCount"] == 1


def test_future_read_position_does_not_hide_later_posts():
    channel = create_channel()
    client = create_client(create_follower(channel))
    mark_channel_read(client, channel, "2999-01-01T00:00:00Z")

    create_post(channel)

    assert client.get(f"/channels/{channel.id}").json["unreadCount"] == 1

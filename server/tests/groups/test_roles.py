from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.factories.groups import (
    add_new_member,
    create_friends,
    create_group,
    list_event_types,
)
from tests.factories.users import create_client


def patch_role(client, group_id, user_id, role):
    return client.patch(
        f"/conversations/{group_id}/members/{user_id}", json={"role": role}
    )


def list_admin_ids(group, user):
    members = (
        create_client(user).get(f"/conversations/{group.id}/members").json["items"]
    )
    return [member["user"]["id"] for member in members if member["role"] == "admin"]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("PATCH", ""),
        ("POST", "/members"),
        ("PATCH", "/members/{}"),
        ("DELETE", "/members/{}"),
    ],
)
def test_admin_request_of_a_member_is_refused(group, admin, member, method, suffix):
    path = f"/conversations/{group.id}{suffix.format(admin.id)}"
    body = {"title": "Picnic", "userIds": [admin.id], "role": "member"}

    response = create_client(member).open(path, method=method, json=body)

    assert (response.status_code, response.json["error"]["code"]) == (
        403,
        "admin_required",
    )


def test_promoted_member_can_demote_the_creator(group, admin, member):
    patch_role(create_client(admin), group.id, member.id, "admin")
    patch_role(create_client(member), group.id, admin.id, "member")

    assert list_admin_ids(group, admin) == [str(member.id)]
    assert list_event_types(group, admin) == [
        "group_created",
        "admin_granted",
        "admin_revoked",
    ]


def test_admin_cannot_change_their_own_role(group, admin):
    response = patch_role(create_client(admin), group.id, admin.id, "member")

    assert response.json["error"]["code"] == "forbidden"


def test_admins_who_demote_each_other_concurrently_leave_one_admin(
    group, admin, member
):
    patch_role(create_client(admin), group.id, member.id, "admin")

    run_concurrently(
        [
            partial(patch_role, create_client(caller), group.id, user.id, "member")
            for caller, user in [(admin, member), (member, admin)]
        ]
    )

    assert len(list_admin_ids(group, admin)) == 1


def test_longest_standing_member_succeeds_the_only_admin(admin):
    members = create_friends(admin, 5)
    group = create_group(admin, members)
    add_new_member(group, admin)

    create_client(admin).delete(f"/conversations/{group.id}/members/{admin.id}")

    assert list_admin_ids(group, members[0]) == [str(members[0].id)]
    assert list_event_types(group, members[0])[-2:] == [
        "member_left",
        "admin_succeeded",
    ]


def test_nobody_is_promoted_while_another_admin_remains(group, admin, member):
    other_admin = add_new_member(group, admin)
    client = create_client(admin)
    patch_role(client, group.id, other_admin.id, "admin")

    client.delete(f"/conversations/{group.id}/members/{admin.id}")

    assert list_admin_ids(group, member) == [str(other_admin.id)]

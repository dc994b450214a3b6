from datetime import timedelta
from functools import partial

import pytest

from linnet.auth.models import SignInCode
from linnet.auth.tasks import delete_expired_sign_in_codes
from linnet.extensions import db
from tests.concurrency import run_concurrently
from tests.factories.auth import (
    PHONE,
    create_wrong_code,
    post_code_request,
    request_code,
    verify_code,
)
from tests.factories.users import create_user


@pytest.fixture
def fixed_codes(monkeypatch):
    """Makes the next two codes 045612 and 999999."""
    numbers = iter([45612, 999999])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))


def test_first_sign_in_creates_a_user_without_a_profile(anonymous_client):
    token = verify_code(request_code(), language="ar").json["token"]

    user = anonymous_client.get(
        "/me", headers={"Authorization": f"Bearer {token}"}
    ).json
    assert (user["phone"], user["language"]) == (PHONE, "ar")
    assert user["isProfileComplete"] is False


def test_returning_user_signs_in_to_the_same_account():
    user = create_user(phone=PHONE)

    response = verify_code(request_code(), phone="+1 (202) 555-0143")

    assert response.json["user"]["id"] == str(user.id)
    assert response.json["user"]["isProfileComplete"] is True


@pytest.mark.usefixtures("fixed_codes")
def test_code_typed_in_arabic_indic_digits_is_accepted():
    request_code()

    assert verify_code("٠٤٥٦١٢").status_code == 200


def test_wrong_code_is_rejected():
    response = verify_code(create_wrong_code(request_code()))

    assert response.json["error"]["code"] == "code_incorrect"


def test_code_of_another_number_is_rejected():
    response = verify_code(request_code(), phone="+12025550144")

    assert response.json["error"]["code"] == "code_expired"


def test_code_signs_in_only_once_under_concurrency(app):
    body = {"phone": PHONE, "code": request_code()}

    responses = run_concurrently(
        [partial(app.test_client().post, "/auth/verify", json=body) for _ in range(4)]
    )

    assert sorted(response.status_code for response in responses) == [
        200,
        400,
        400,
        400,
    ]


def test_code_expires_after_ten_minutes(time_machine):
    code = request_code()
    time_machine.move_to(timedelta(minutes=10))

    assert verify_code(code).json["error"]["code"] == "code_expired"


@pytest.mark.usefixtures("fixed_codes")
def test_resending_replaces_the_previous_code():
    previous_code = request_code()
    latest_code = request_code()

    assert verify_code(previous_code).status_code == 400
    assert verify_code(latest_code).status_code == 200


@pytest.mark.parametrize(
    ("phone", "expected_code"),
    [
        ("2025550143", "invalid_phone"),
        ("+1202", "invalid_phone"),
        ("+19005550143", "premium_number"),
        ("+1" * 100, "invalid_request"),
        (12025550143, "invalid_request"),
    ],
)
def test_code_request_for_an_unusable_number_is_rejected(phone, expected_code):
    assert post_code_request(phone).json["error"]["code"] == expected_code


def test_cleanup_deletes_only_codes_older_than_a_day(time_machine):
    request_code("+12025550144")
    time_machine.move_to(timedelta(days=1, seconds=1))
    request_code()

    delete_expired_sign_in_codes.delay()

    assert db.session.scalars(db.select(SignInCode.phone)).all() == [PHONE]

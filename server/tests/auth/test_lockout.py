from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import patch

from linnet.auth import sign_in_codes
from tests.concurrency import run_concurrently
from tests.factories.auth import (
    PHONE,
    create_wrong_code,
    post_code_request,
    request_code,
    verify_code,
)


def submit_wrong_codes(code, attempt_count):
    return [verify_code(create_wrong_code(code)) for _ in range(attempt_count)]


def test_fifth_wrong_code_locks_the_number():
    responses = submit_wrong_codes(request_code(), attempt_count=5)

    assert [response.status_code for response in responses] == [400, 400, 400, 400, 429]


def test_lockout_lasts_ten_minutes_from_the_fifth_failure(time_machine):
    code = request_code()
    submit_wrong_codes(code, attempt_count=4)
    time_machine.move_to(timedelta(minutes=9), tick=False)

    response = verify_code(create_wrong_code(code))

    assert response.headers["Retry-After"] == "600"


def test_locked_number_rejects_the_correct_code_and_a_resend():
    code = request_code()
    submit_wrong_codes(code, attempt_count=5)

    assert verify_code(code).json["error"]["code"] == "sign_in_locked"
    assert post_code_request().json["error"]["code"] == "sign_in_locked"


def test_resending_keeps_the_failure_count():
    submit_wrong_codes(request_code(), attempt_count=4)

    response = verify_code(create_wrong_code(request_code()))

    assert response.json["error"]["code"] == "sign_in_locked"


def test_number_has_five_attempts_again_after_the_lockout(time_machine):
    submit_wrong_codes(request_code(), attempt_count=5)
    time_machine.move_to(timedelta(minutes=10))
    code = request_code()

    submit_wrong_codes(code, attempt_count=4)

    assert verify_code(code).status_code == 200


def test_only_five_of_thirty_concurrent_wrong_codes_are_checked(app):
    body = {"phone": PHONE, "code": create_wrong_code(request_code())}
    requests = [
        partial(app.test_client().post, "/auth/verify", json=body) for _ in range(30)
    ]

    with patch.object(sign_in_codes, "hmac", wraps=sign_in_codes.hmac) as hmac_spy:
        responses = run_concurrently(requests)

    assert hmac_spy.compare_digest.call_count == 5
    error_counts = Counter(response.json["error"]["code"] for response in responses)
    assert error_counts == {"code_incorrect": 4, "sign_in_locked": 26}

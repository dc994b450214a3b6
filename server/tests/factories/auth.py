import re

from flask import current_app

from dev.fake_sms_gateway import list_sent_texts

PHONE = "+12025550143"


def post_code_request(phone=PHONE, **fields):
    return current_app.test_client().post("/auth/code", json={"phone": phone, **fields})


def request_code(phone=PHONE):
    """Returns the code that the SMS contains."""
    assert post_code_request(phone).status_code == 200
    return re.search("[0-9]{6}", list_sent_texts(phone)[0]).group()


def verify_code(code, phone=PHONE, **fields):
    return current_app.test_client().post(
        "/auth/verify", json={"phone": phone, "code": code, **fields}
    )


def sign_in_with_code(phone, **fields):
    return verify_code(request_code(phone), phone, **fields)


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"

import pytest

from linnet.moderation import queries
from tests.factories.media import create_media
from tests.factories.moderation import (
    create_console_client,
    create_message_report,
    create_operator,
    create_report,
    submit_form,
)
from tests.factories.users import create_client, create_user
from tests.query_counts import count_queries


def test_snapshot_is_shown_as_text():
    create_message_report(body="<script>alert(1)</script>")

    assert "&lt;script&gt;alert(1)" in create_console_client().get("/console").text


def test_queue_counts_the_reports_of_a_target():
    user = create_user()
    create_report(create_user(), "user", user.id)
    create_report(create_user(), "user", user.id)

    assert "2 reports" in create_console_client().get("/console").text


@pytest.mark.parametrize(
    ("action", "expected_text"),
    [
        ("dismiss", "Dismissed"),
        ("remove_content", "Content removed"),
        ("suspend_user", "User suspended"),
    ],
)
def test_action_is_recorded_with_its_operator(action, expected_text):
    report, operator = create_message_report(), create_operator()
    client = create_console_client(operator)

    submit_form(
        client, "/console", f"/console/reports/{report.id}/actions", action=action
    )

    resolved_page = create_console_client().get("/console?status=resolved").text
    assert expected_text in resolved_page
    assert operator.email in resolved_page
    assert "No open reports" in client.get("/console").text


def test_outdated_form_is_explained_without_field_names():
    response = create_console_client().post("/console/sign-out")

    assert "The page was out of date" in response.text
    assert "csrf_token" not in response.text


def test_action_requires_the_csrf_token():
    report = create_message_report()

    response = create_console_client().post(
        f"/console/reports/{report.id}/actions", data={"action": "dismiss"}
    )

    assert (response.status_code, response.mimetype, report.status) == (
        400,
        "text/html",
        "open",
    )


def test_reported_file_is_a_download_for_operators_only():
    sender = create_user()
    media = create_media(sender, b"<script>", kind="file", mime_type="text/html")
    report = create_message_report(sender, kind="file", mediaKey=str(media.key))
    path = f"/console/reports/{report.id}/media"

    response = create_console_client().get(path)

    assert (response.data, response.mimetype) == (
        b"<script>",
        "application/octet-stream",
    )
    assert create_client(sender).get(path).location == "/console/sign-in"


@pytest.mark.parametrize(
    ("page", "expected_text"),
    [("x", "Page 1 of 2"), (-1, "Page 1 of 2"), (10**30, "Page 2 of 2")],
)
def test_invalid_page_number_shows_the_nearest_page(monkeypatch, page, expected_text):
    monkeypatch.setattr(queries, "REPORT_PAGE_SIZE", 1)
    create_message_report()
    create_message_report()

    assert expected_text in create_console_client().get(f"/console?page={page}").text


def test_query_count_does_not_grow_with_reports(monkeypatch):
    for _ in range(4):
        create_message_report()
    client = create_console_client()
    expected_count = count_queries(lambda: client.get("/console"))

    monkeypatch.setattr(queries, "REPORT_PAGE_SIZE", 1)

    assert count_queries(lambda: client.get("/console")) == expected_count

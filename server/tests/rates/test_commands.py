import pytest

from tests.commands import run_command
from tests.factories.rates import create_rate

HEADER = "prefix,line_type,per_minute_cents,sms_cents,free\n"


def list_exported_rows():
    return run_command("rates", "export").output.splitlines()[1:]


@pytest.mark.parametrize(
    "content",
    [
        f"{HEADER}84,mobile,12,6,no".encode(),
        f"{HEADER}0084,mobile,12.0,6".encode("utf-8-sig"),
        f"{HEADER}'+84,mobile,12,6,".replace(",", "\t").encode("utf-16"),
        (
            "Tarifs été 2027;;;;\r\n;;;;\r\n"
            "SMS Cents;Note;Country Prefix;LINE TYPE;perMinuteCents\r\n\r\n"
            "6,00;Viêt Nam; +84 ;Mobile;12\r\n;;;;\r\n"
        ).encode("cp1252"),
    ],
    ids=["plain", "byte-order mark", "UTF-16 with tabs", "European spreadsheet"],
)
def test_import_reads_a_file_as_spreadsheets_save_it(content):
    run_command("rates", "import", "-", stdin=content)

    assert list_exported_rows() == ["84,VN,mobile,12,6,False"]


def test_import_reports_each_bad_row_and_changes_nothing():
    create_rate("61")
    rows = [
        "84,mobile,12,6,no",
        "84,fax,12,6,no",
        "",
        "33,mobile,0.05,6,no",
        "34,mobile,1.000,6,no",
        "39,mobile,1,5,1,no",
        "999,mobile,1,1,no",
        "49,mobile,-1,,no",
        "+84,mobile,9,6,no",
    ]

    result = run_command(
        "rates", "import", "--replace", "-", stdin=HEADER + "\n".join(rows)
    )

    reported_lines = [line.split(":")[0] for line in result.output.splitlines()[1:]]
    assert reported_lines == [f"line {number}" for number in (3, 5, 6, 7, 8, 9, 10)]
    assert result.exit_code == 1
    assert list_exported_rows() == ["61,AU,mobile,10,10,False"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "No header row"),
        (bytes(range(256)), "No header row"),
        (HEADER, "no rows below its header"),
        (f"sms_cents,{HEADER}", "a column appears twice"),
    ],
    ids=["empty", "binary", "header only", "repeated column"],
)
def test_import_explains_an_unusable_file(content, expected_message):
    assert expected_message in run_command("rates", "import", "-", stdin=content).output


@pytest.mark.parametrize(
    ("options", "expected_row_count"), [([], 2), (["--replace"], 1)]
)
def test_import_keeps_other_rates_unless_it_replaces_them(options, expected_row_count):
    create_rate("61")

    run_command("rates", "import", *options, "-", stdin=f"{HEADER}84,mobile,12,6,no")

    assert len(list_exported_rows()) == expected_row_count


def test_exported_file_imports_unchanged():
    create_rate("1", region="CA", free=True)
    create_rate("1")
    content = run_command("rates", "export").output

    result = run_command("rates", "import", "--replace", "-", stdin=content)

    assert (result.exit_code, run_command("rates", "export").output) == (0, content)


def test_set_updates_the_rate_that_list_prints():
    create_rate("61")
    create_rate("1876")

    run_command(
        "rates", "set", "+1 876", "mobile", "--per-minute-cents=22", "--sms-cents=8"
    )

    _, row = run_command("rates", "list", "jm").output.splitlines()
    assert row.split() == ["JM", "+1876", "mobile", "22", "8"]


def test_set_refuses_a_region_with_another_calling_code():
    result = run_command(
        "rates",
        "set",
        "44",
        "mobile",
        "--per-minute-cents=1",
        "--sms-cents=1",
        "--region=FR",
    )

    assert "region='FR' does not use country_prefix=44" in result.output

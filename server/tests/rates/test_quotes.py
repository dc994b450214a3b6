import phonenumbers
import pytest

from dev.demo_data.rates import create_demo_rates
from linnet.rates.prefixes import infer_region
from linnet.rates.queries import list_country_rates
from tests.factories.rates import MOBILE_PHONE, create_rate
from tests.factories.users import create_client, create_user


def get_quote(phone, **query):
    return (
        create_client(create_user())
        .get("/rates/quote", query_string={"phone": phone, **query})
        .json
    )


def test_national_number_resolves_in_the_selected_country():
    create_rate("886", per_minute_cents=3)
    create_rate("84", per_minute_cents=12, sms_cents=6)

    assert get_quote("0912345678", region="VN") == {
        "phone": "+84912345678",
        "region": "VN",
        "lineType": "mobile",
        "perMinuteCents": 12,
        "smsCents": 6,
        "free": False,
    }


def test_longest_prefix_of_the_line_type_applies():
    create_rate("61", per_minute_cents=1)
    create_rate("6149", per_minute_cents=2)
    create_rate("61492", per_minute_cents=3)
    create_rate("61491", per_minute_cents=4, line_type="landline")

    assert get_quote(MOBILE_PHONE)["perMinuteCents"] == 2


def test_rate_of_another_country_with_the_same_calling_code_does_not_apply():
    create_rate("1")
    create_rate("18")

    assert get_quote("+18765550143")["error"]["code"] == "rate_unavailable"


@pytest.mark.parametrize(
    ("prefix", "expected_region"),
    [
        ("1", "US"),
        ("1876", "JM"),
        ("1416", "CA"),
        ("44", "GB"),
        ("447", "GB"),
        ("441534", "JE"),
        ("79", "RU"),
        ("77", "KZ"),
        ("84", "VN"),
    ],
)
def test_prefix_belongs_to_one_country(prefix, expected_region):
    assert infer_region(prefix) == expected_region


@pytest.mark.parametrize(
    ("phone", "expected_line_type", "expected_cents"),
    [("+12025550143", "landline_or_mobile", 9), ("+18005550143", "landline", 1)],
)
def test_ambiguous_number_has_the_mobile_rate_and_toll_free_the_landline_rate(
    phone, expected_line_type, expected_cents
):
    create_rate("1", line_type="landline", per_minute_cents=1)
    create_rate("1", line_type="mobile", per_minute_cents=9)

    quote = get_quote(phone)

    assert (quote["lineType"], quote["perMinuteCents"]) == (
        expected_line_type,
        expected_cents,
    )


def test_free_destination_has_no_minute_price():
    create_rate(free=True, per_minute_cents=10, sms_cents=5)

    quote = get_quote(MOBILE_PHONE)

    assert (quote["free"], quote["perMinuteCents"], quote["smsCents"]) == (True, 0, 5)


@pytest.mark.parametrize(
    ("phone", "region", "expected_code"),
    [
        ("+19005550143", "US", "premium_number"),
        ("١١٢", "VN", "emergency_number"),
        ("15", "FR", "emergency_number"),
        ("555-0143", "US", "invalid_phone"),
        ("2025550143", "ZZ", "invalid_phone"),
        (MOBILE_PHONE, "US", "rate_unavailable"),
    ],
)
def test_unreachable_number_has_its_own_error_code(phone, region, expected_code):
    create_rate("1")

    assert get_quote(phone, region=region)["error"]["code"] == expected_code


def test_country_list_has_the_price_ranges():
    create_rate("61", per_minute_cents=6, sms_cents=5)
    create_rate("6149", free=True, sms_cents=8)

    assert create_client(create_user()).get("/rates").json["items"] == [
        {
            "region": "AU",
            "landline": None,
            "mobile": {"minCents": 0, "maxCents": 6},
            "sms": {"minCents": 5, "maxCents": 8},
        }
    ]


def test_demo_rates_cover_both_line_types_of_every_country():
    create_demo_rates()

    regions = {
        country.region
        for country in list_country_rates()
        if country.landline and country.mobile
    }

    assert regions == phonenumbers.SUPPORTED_REGIONS

from dataclasses import asdict, dataclass
from uuid import UUID, uuid5

from linnet.extensions import db
from linnet.users.models import Language, User

# The app derives avatars from ids, so fixed ids keep screenshots comparable.
ID_NAMESPACE = UUID("67b6f3e2-706e-4aac-a8d6-9105054e47c2")


@dataclass(frozen=True)
class DemoProfile:
    handle: str
    display_name: str
    # From the ranges that are reserved for fiction.
    phone: str
    pin: str


# Operated by dev.demo_user.
AUTOMATED_PROFILE = DemoProfile("robin", "Robin Hale", "+12025550199", "RBN23456")
TEST_LOGIN_PROFILES = [
    DemoProfile("sam", "Sam Okafor", "+12025550100", "K7MQ4XRD"),
    DemoProfile("ana", "Ana Ribeiro", "+12025550101", "A3NR8BWE"),
    DemoProfile("kenji", "Kenji Mori", "+12025550102", "M5KJ2TQZ"),
    DemoProfile("leila", "Leila Karimi", "+442079460103", "H9LK6PVC"),
    DemoProfile("dewi", "Dewi Lestari", "+61491570156", "D4WS7GYN"),
    DemoProfile("omar", "Omar Haddad", "+442079460105", "R8HD3MFU"),
    DemoProfile("chloe", "Chloé Martin", "+442079460106", "C6EM9ZAT"),
    DemoProfile("mateo", "Mateo García", "+12025550107", "G2TC5VXB"),
    DemoProfile("minjun", "Kim Min-jun", "+12025550108", "J7NU4KSP"),
    DemoProfile("linh", "Linh Nguyễn", "+12025550109", "N3YH8QLW"),
    DemoProfile("priya", "Priya Nair", "+442079460110", "P5AY2RJE"),
    DemoProfile("noor", "Noor Rahman", "+12025550111", "W9RM6CDH"),
    DemoProfile("minh", "Minh Tran", "+12025550112", "T4MH8NQA"),
    DemoProfile("sofia", "Sofia Cruz", "+12025550113", "S6FC3ZRK"),
    DemoProfile("jiwoo", "Ji-woo Park", "+12025550114", "E8JW5PKD"),
]


def create_demo_users() -> dict[str, User]:
    """Returns the users by handle."""
    users = {
        profile.handle: User(
            id=uuid5(ID_NAMESPACE, profile.handle),
            language=Language.ENGLISH,
            is_profile_complete=True,
            **asdict(profile),
        )
        for profile in [*TEST_LOGIN_PROFILES, AUTOMATED_PROFILE]
    }
    db.session.add_all(users.values())
    db.session.flush()
    return users

import re
from uuid import UUID

from sqlalchemy import select

from linnet.blocks.queries import build_block_condition
from linnet.contacts.schemas import ContactMatch
from linnet.extensions import db
from linnet.users.models import IS_ACTIVE_USER, User
from linnet.users.schemas import PublicUser

E164_PATTERN = re.compile(r"\+[0-9]+")


def match_contacts(user_id: UUID, phones: list[str]) -> list[ContactMatch]:
    users = db.session.scalars(
        select(User).where(
            User.phone.in_(
                {phone for phone in phones if E164_PATTERN.fullmatch(phone)}
            ),
            User.id != user_id,
            User.findable_by_phone,
            User.is_profile_complete,
            IS_ACTIVE_USER,
            ~build_block_condition(user_id, User.id),
        )
    )
    users_by_phone = {user.phone: PublicUser.model_validate(user) for user in users}
    return [
        ContactMatch(index=index, user=users_by_phone[phone])
        for index, phone in enumerate(phones)
        if phone in users_by_phone
    ]

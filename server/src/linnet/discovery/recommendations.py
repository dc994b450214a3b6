"""Recommends friends of friends, and contacts who are users."""

from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CompoundSelect,
    Subquery,
    Uuid,
    cast,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert

from linnet.blocks.queries import select_blocked_ids, select_blocker_ids
from linnet.discovery.models import RecommendationDismissal
from linnet.discovery.schemas import Recommendation
from linnet.extensions import db
from linnet.friends.queries import (
    select_friend_ids,
    select_request_recipient_ids,
    select_request_sender_ids,
)
from linnet.users.models import IS_ACTIVE_USER, User
from linnet.users.queries import get_user
from linnet.users.schemas import PublicUser

MAX_RECOMMENDATION_COUNT = 20
# Reads this many of the user's friends, and this many friends of each.
FRIEND_SAMPLE_SIZE = 100
# Being a contact ranks as high as this many mutual friends.
CONTACT_WEIGHT = 3


def list_recommendations(
    user_id: UUID, contact_user_ids: set[UUID]
) -> list[Recommendation]:
    candidates = _select_candidates(user_id, contact_user_ids)
    score = func.sum(candidates.c.weight).label("score")
    top_candidates = (
        select(
            candidates.c.id,
            func.sum(candidates.c.mutual_count).label("mutual_count"),
            score,
        )
        .where(
            candidates.c.id != user_id,
            candidates.c.id.not_in(_select_excluded_ids(user_id)),
        )
        .group_by(candidates.c.id)
        .order_by(score.desc(), candidates.c.id)
        .limit(MAX_RECOMMENDATION_COUNT)
        .subquery()
    )
    rows = db.session.execute(
        select(User, top_candidates.c.mutual_count)
        .join(top_candidates, top_candidates.c.id == User.id)
        .where(User.is_profile_complete, IS_ACTIVE_USER)
        .order_by(top_candidates.c.score.desc(), User.id)
    )
    return [
        Recommendation(
            user=PublicUser.model_validate(user),
            mutual_friend_count=mutual_count,
            is_contact=user.id in contact_user_ids,
        )
        for user, mutual_count in rows
    ]


def dismiss_recommendation(*, user_id: UUID, dismissed_id: UUID) -> None:
    db.session.execute(
        insert(RecommendationDismissal)
        .values(user_id=user_id, dismissed_id=get_user(dismissed_id).id)
        .on_conflict_do_nothing()
    )


def _select_candidates(user_id: UUID, contact_user_ids: set[UUID]) -> Subquery:
    """A candidate has one row for each mutual friend, and one more if a contact."""
    friends = select_friend_ids(user_id).limit(FRIEND_SAMPLE_SIZE).subquery()
    friends_of_friend = (
        select_friend_ids(friends.c.friend_id).limit(FRIEND_SAMPLE_SIZE).lateral()
    )
    contact_id = func.unnest(cast(list(contact_user_ids), ARRAY(Uuid)))
    return union_all(
        select(
            friends_of_friend.c.friend_id.label("id"),
            literal(1).label("mutual_count"),
            literal(1).label("weight"),
        ).select_from(friends.join(friends_of_friend, true())),
        select(contact_id, literal(0), literal(CONTACT_WEIGHT)),
    ).subquery()


def _select_excluded_ids(user_id: UUID) -> CompoundSelect[UUID]:
    return union_all(
        select_friend_ids(user_id),
        select_request_recipient_ids(user_id),
        select_request_sender_ids(user_id),
        select_blocked_ids(user_id),
        select_blocker_ids(user_id),
        select(RecommendationDismissal.dismissed_id).filter_by(user_id=user_id),
    )

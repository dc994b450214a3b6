from uuid import UUID

from pydantic import Field

from linnet.conversations.models import MemberRole
from linnet.conversations.schemas import GroupTitle
from linnet.schemas import Schema


class UpdateGroupRequest(Schema):
    title: GroupTitle | None = None
    avatar_key: UUID | None = Field(default=None, description="Null removes the photo.")


class AddMembersRequest(Schema):
    user_ids: list[UUID] = Field(min_length=1)


class UpdateMemberRequest(Schema):
    role: MemberRole

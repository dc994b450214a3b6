from flask import Blueprint

from linnet.account_deletion.service import delete_account
from linnet.auth.authentication import get_current_user_id
from linnet.http import validate_route

blueprint = Blueprint("account_deletion", __name__)


@blueprint.delete("/me")
@validate_route
def delete_current_user() -> None:
    """Deletes the account. Signing up with the same number starts an empty one."""
    delete_account(get_current_user_id())

from flask import Blueprint, Response, jsonify

from dev.mail_server import list_received_mail
from linnet.extensions import get_redis
from linnet.http import allow_anonymous

blueprint = Blueprint("dev_mail", __name__)


@blueprint.get("/dev/mail")
@allow_anonymous
def list_mail() -> Response:
    return jsonify(items=list_received_mail(get_redis()), nextCursor=None)

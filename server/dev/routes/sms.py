from flask import Blueprint, Response, jsonify, request

from dev.fake_sms_gateway import list_sent_texts
from linnet.http import allow_anonymous

blueprint = Blueprint("dev_sms", __name__)


@blueprint.get("/dev/sms")
@allow_anonymous
def list_sms() -> Response:
    recipient = request.args["to"]
    items = [{"to": recipient, "body": text} for text in list_sent_texts(recipient)]
    return jsonify(items=items, nextCursor=None)

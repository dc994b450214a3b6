from uuid import uuid4

from tests.factories.rates import MOBILE_PHONE
from tests.factories.users import (
    connect_socket,
    create_client,
    create_token,
    create_user,
)


class CallClient:
    """One signed-in device. Each action returns its acknowledgement."""

    def __init__(self, user=None):
        self.user = user or create_user()
        self.user_id = str(self.user.id)
        self.token = create_token(self.user)
        self.http = create_client(self.user, token=self.token)
        self.connect()

    def connect(self):
        self.socket = connect_socket(self.user, token=self.token)

    def invite(self, callee, call_id=None, kind="app_voice"):
        return self.socket.emit(
            "call:invite",
            {
                "callId": call_id or str(uuid4()),
                "kind": kind,
                "calleeId": callee.user_id,
            },
        )

    def dial(self, phone=MOBILE_PHONE, call_id=None, **fields):
        payload = {"callId": call_id or str(uuid4()), "kind": "pstn", "phone": phone}
        return self.socket.emit("call:invite", payload | fields)

    def answer(self, call_id):
        return self.socket.emit("call:answer", {"callId": call_id})

    def end(self, call_id):
        return self.socket.emit("call:end", {"callId": call_id})

    def hold(self, call_id, is_held=True):
        return self.socket.emit("call:hold", {"callId": call_id, "isHeld": is_held})

    def get_call(self, call_id):
        """Returns the call as the latest call:state event described it."""
        events = self.socket.list_events("call:state")
        return [call for call in events if call["id"] == call_id][-1]

    def get_state(self, call_id):
        return self.get_call(call_id)["state"]

    def list_history(self):
        return self.http.get("/calls").json["items"]


def create_active_call(caller, *callees):
    call_id = str(uuid4())
    for callee in callees:
        caller.invite(callee, call_id)
        callee.answer(call_id)
    return call_id

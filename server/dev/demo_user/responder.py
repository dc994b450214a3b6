import time
from dataclasses import dataclass
from uuid import UUID, uuid5

from dev.api_client import ApiClient, JsonObject
from dev.demo_user.replies import choose_reply


@dataclass(frozen=True)
class Responder:
    """Reacts to server events. Socket.IO runs each handler in its own thread."""

    client: ApiClient
    user_id: str
    # The delay between steps, during which each status is visible in the app.
    delay_seconds: float = 1

    def register_handlers(self) -> None:
        self.client.socket.on("connect", self.handle_connect)
        self.client.socket.on("account:changed", self.accept_friend_requests)
        self.client.socket.on("message:new", self.answer_message)
        self.client.socket.on("call:incoming", self.answer_call)

    def handle_connect(self) -> None:
        # The handshake does not complete until this handler returns.
        self.client.socket.start_background_task(self.process_missed_events)

    def process_missed_events(self) -> None:
        self.accept_friend_requests()
        for conversation in self.client.list_items("/conversations"):
            if conversation["unreadCount"] > 0:
                self.answer_message(conversation["lastMessage"])

    def accept_friend_requests(self, _event: JsonObject | None = None) -> None:
        for user in self.client.list_items("/friend-requests/received"):
            self.client.send_request("PUT", f"/friends/{user['id']}")

    def answer_message(self, message: JsonObject) -> None:
        if message["senderId"] == self.user_id or not message["countsAsUnread"]:
            return
        conversation_id = message["conversationId"]
        receipt = {"conversationId": conversation_id, "sequence": message["sequence"]}
        self.client.emit_event("message:delivered", receipt)
        time.sleep(self.delay_seconds)
        self.client.emit_event("message:read", receipt)

        conversation = self.client.send_request(
            "GET", f"/conversations/{conversation_id}"
        )
        is_latest = conversation["lastSequence"] == message["sequence"]
        if conversation["type"] == "private" and is_latest:
            self.send_reply(message)

    def send_reply(self, message: JsonObject) -> None:
        self.client.emit_event(
            "conversation:typing", {"conversationId": message["conversationId"]}
        )
        time.sleep(self.delay_seconds)
        self.client.emit_event(
            "message:send",
            {
                # A derived id makes the reply idempotent when an event is repeated.
                "id": str(uuid5(UUID(message["id"]), "reply")),
                "conversationId": message["conversationId"],
                "kind": "text",
                "body": choose_reply(message["body"] or "", message["sequence"]),
            },
        )

    def answer_call(self, call: JsonObject) -> None:
        time.sleep(2 * self.delay_seconds)
        # Not emit_event: a rejection only means that the caller has hung up.
        self.client.socket.emit("call:answer", {"callId": call["id"]})

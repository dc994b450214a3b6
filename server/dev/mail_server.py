"""An SMTP server that delivers nothing: `python -m dev.mail_server`.

GET /dev/mail lists what it has received.
"""

import json
import signal
from contextlib import suppress
from email.message import Message as EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler
from redis import Redis

from dev.config import DevSettings

MAILBOX_KEY = "dev:mailbox"
MAX_MAIL_COUNT = 100
STARTUP_TIMEOUT_SECONDS = 60


class MailboxHandler(MessageHandler):
    def __init__(self, redis: Redis) -> None:
        super().__init__()
        self._redis = redis

    def handle_message(self, message: EmailMessage) -> None:
        mail = {
            "to": message["X-RcptTo"],
            "subject": message["Subject"],
            "body": message.get_payload(),
        }
        self._redis.lpush(MAILBOX_KEY, json.dumps(mail))
        self._redis.ltrim(MAILBOX_KEY, 0, MAX_MAIL_COUNT - 1)


def start_mail_server(redis: Redis, port: int) -> Controller:
    controller = Controller(
        MailboxHandler(redis),
        hostname="127.0.0.1",
        port=port,
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
    )
    controller.start()
    return controller


def list_received_mail(redis: Redis) -> list[dict[str, str]]:
    """Returns the newest first."""
    return [json.loads(item) for item in redis.lrange(MAILBOX_KEY, 0, -1)]


if __name__ == "__main__":
    settings = DevSettings()
    start_mail_server(Redis.from_url(settings.redis_url), settings.mail_port)
    with suppress(KeyboardInterrupt):
        signal.pause()

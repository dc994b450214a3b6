"""The body of a push that shows no user's text, in the recipient's language."""

from linnet.notifications.models import NotificationCategory
from linnet.users.models import Language

# Each row is: message, call, friend request, post.
TEXTS = {
    "ar": ("رسالة جديدة", "مكالمة واردة", "طلب صداقة جديد", "منشور جديد"),
    "en": ("New message", "Incoming call", "New friend request", "New post"),
    "es": (
        "Mensaje nuevo",
        "Llamada entrante",
        "Nueva solicitud de amistad",
        "Nueva publicación",
    ),
    "fa": ("پیام جدید", "تماس ورودی", "درخواست دوستی جدید", "پست جدید"),
    "fr": (
        "Nouveau message",
        "Appel entrant",
        "Nouvelle invitation",
        "Nouvelle publication",
    ),
    "id": (
        "Pesan baru",
        "Panggilan masuk",
        "Permintaan pertemanan baru",
        "Postingan baru",
    ),
    "ja": ("新着メッセージ", "着信", "新しい友だちリクエスト", "新しい投稿"),
    "ko": ("새 메시지", "수신 전화", "새 친구 요청", "새 게시물"),
    "pt": (
        "Nova mensagem",
        "Chamada recebida",
        "Novo pedido de amizade",
        "Nova publicação",
    ),
    "th": ("ข้อความใหม่", "สายเรียกเข้า", "คำขอเป็นเพื่อนใหม่", "โพสต์ใหม่"),
    "vi": ("Tin nhắn mới", "Cuộc gọi đến", "Lời mời kết bạn mới", "Bài đăng mới"),
    "zh-Hans": ("新消息", "来电", "新的好友请求", "新帖子"),
    "zh-Hant": ("新訊息", "來電", "新的好友邀請", "新貼文"),
}


def get_default_body(category: NotificationCategory, language: Language) -> str:
    message, call, friend_request, post = TEXTS[language]
    return {
        NotificationCategory.MESSAGES: message,
        NotificationCategory.GROUPS: message,
        NotificationCategory.CALLS: call,
        NotificationCategory.FRIEND_REQUESTS: friend_request,
        NotificationCategory.CHANNELS: post,
    }[category]

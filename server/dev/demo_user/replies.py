import re

REPLIES_BY_PATTERN = {
    r"\b(call|ring|talk)\b": "I'm free now. Tap the phone at the top and I'll pick up 📞",
    r"\bhow are you\b": "Very well, thanks! Just back from a walk. And you?",
    r"\b(hi|hello|hey|morning)\b": "Hey! Good to hear from you 👋",
    r"\b(thanks|thank you)\b": "Any time!",
    r"\b(bye|good night|see you)\b": "Talk soon!",
    r"[\u0600-\u06ff]": "أهلاً! سعيد برسالتك",
    r"\?$": "Good question. Let me think about it over a coffee ☕",
}
DEFAULT_REPLIES = [
    "Ha, I was just thinking the same",
    "Tell me more",
    "Sounds like a plan 👍",
    "No way! What happened next?",
    "That made my day",
]


def choose_reply(body: str, sequence: int) -> str:
    for pattern, reply in REPLIES_BY_PATTERN.items():
        if re.search(pattern, body, re.IGNORECASE):
            return reply
    return DEFAULT_REPLIES[sequence % len(DEFAULT_REPLIES)]

import unicodedata
from pathlib import Path

from linnet.stickers.service import import_pack

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
# Microsoft's Fluent Emoji (MIT), as files named after their code points.
EMOJI_DIRECTORY = REPOSITORY_DIRECTORY / "node_modules/@lobehub/fluent-emoji-3d/assets"
EMOJI_PACKS = {
    "Faces": "🤩😂🥰😎🥳🤔😴😭😱🤯🙃🤗",
    "Animals": "🦊🐶🐱🐼🐨🐯🐸🐵🦄🐙🐧🦉",
}


def create_demo_sticker_packs() -> None:
    for name, characters in EMOJI_PACKS.items():
        paths_by_id = {
            f"{index:02}-{unicodedata.name(character).lower()}": EMOJI_DIRECTORY
            / f"{ord(character):x}.webp"
            for index, character in enumerate(characters)
        }
        import_pack(name, paths_by_id)

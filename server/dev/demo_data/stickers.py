from dev.config import REPOSITORY_DIRECTORY
from linnet.stickers.service import find_sticker_files, import_pack

LINNET_PACK_DIRECTORY = REPOSITORY_DIRECTORY / "server/stickers/linnet"
# Microsoft's Fluent Emoji (MIT), as files named after their code points.
EMOJI_DIRECTORY = REPOSITORY_DIRECTORY / "node_modules/@lobehub/fluent-emoji-3d/assets"
EMOJI_PACKS = {
    "Faces": "🤩😂🥰😎🥳🤔😴😭😱🤯🙃🤗",
    "Animals": "🦊🐶🐱🐼🐨🐯🐸🐵🦄🐙🐧🦉",
}


def create_demo_sticker_packs() -> None:
    import_pack("Linnet", find_sticker_files(LINNET_PACK_DIRECTORY))
    for name, characters in EMOJI_PACKS.items():
        paths_by_id = {
            f"{index:02}-{character}": EMOJI_DIRECTORY / f"{ord(character):x}.webp"
            for index, character in enumerate(characters)
        }
        import_pack(name, paths_by_id)

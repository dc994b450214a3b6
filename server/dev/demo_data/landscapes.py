"""Draws the pictures of the demo posts."""

import math
from dataclasses import dataclass
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageOps

# Drawn at twice the output size, because ImageDraw does not antialias.
WIDTH, HEIGHT = 2400, 1350


@dataclass(frozen=True)
class Palette:
    sky_color: str
    horizon_color: str
    sun_color: str
    ridge_colors: tuple[str, ...]


DAWN = Palette(
    "#7c8ff0", "#ffd2ac", "#fff6dc", ("#c3a0d4", "#8f7cc4", "#5c539c", "#2f2c62")
)
NOON = Palette(
    "#58b4ee", "#e4f6ff", "#fffbe0", ("#a9dcc6", "#6fc09c", "#35966f", "#17604b")
)
DUSK = Palette(
    "#4a2a70", "#ff9a62", "#ffe08a", ("#d2607c", "#98406f", "#5e2a5c", "#2c1838")
)


def draw_landscape(palette: Palette) -> BytesIO:
    """Returns a JPEG of ridges under the sun, the same one for each `palette`."""
    random = Random(palette.sky_color)
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    image = ImageOps.colorize(
        gradient, palette.sky_color, palette.horizon_color, whitepoint=150
    )
    canvas = ImageDraw.Draw(image)
    canvas.circle(
        (WIDTH * random.uniform(0.25, 0.75), HEIGHT * 0.38),
        HEIGHT * 0.13,
        palette.sun_color,
    )
    for index, color in enumerate(palette.ridge_colors):
        phase = random.uniform(0, math.tau)
        baseline = HEIGHT * (0.52 + 0.11 * index)
        outline = [
            (
                x,
                baseline
                + 80 * math.sin(x / 330 + phase)
                + 30 * math.sin(x / 130 + 3 * phase),
            )
            for x in range(0, WIDTH + 1, 8)
        ]
        canvas.polygon([*outline, (WIDTH, HEIGHT), (0, HEIGHT)], color)

    file = BytesIO()
    image.reduce(2).save(file, "JPEG", quality=92)
    file.seek(0)
    return file

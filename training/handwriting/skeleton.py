"""Turns a font into centre lines, so that any pen can write it."""

import io
from pathlib import Path

import cv2
import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFont

from library import Glyph

Point = tuple[int, int]
AROUND = [(0, 1), (1, 0), (0, -1), (-1, 0), (1, 1), (1, -1), (-1, 1), (-1, -1)]


def near(point: Point, among: set[Point]) -> list[Point]:
    return [other for dx, dy in AROUND if (other := (point[0] + dx, point[1] + dy)) in among]


def trace(ink: np.ndarray) -> Glyph:
    """Thins a bitmap and walks its skeleton, as straight on as possible."""
    bitmap = np.pad(ink, 1).astype(np.uint8) * 255
    thin = cv2.ximgproc.thinning(bitmap, thinningType=cv2.ximgproc.THINNING_GUOHALL)
    every = {(int(x), int(y)) for y, x in np.argwhere(thin)}
    left, strokes = set(every), []
    while left:
        start = min(left, key=lambda p: (len(near(p, left)) > 1, p[0] + p[1]))
        path = near(start, every - left)[:1] + [start]
        left.remove(start)
        while options := near(path[-1], left):
            x, y = path[max(0, len(path) - 5)]
            path.append(max(options, key=lambda q: (q[0] - x) ** 2 + (q[1] - y) ** 2))
            left.remove(path[-1])
        if len(path) > 3 or path[0] == start:  # drops spurs, keeps dots
            points = np.array(path + near(path[-1], every - set(path[-4:]))[:1], np.float32) - 1
            if len(points) > 4:
                points[1:-1] = (points[:-2] + points[1:-1] + points[2:]) / 3
            strokes.append(np.vstack([points[::2], points[-1:] + 0.4]))
    return strokes


def trace_font(path: Path, characters: str) -> dict[str, Glyph]:
    source, data = TTFont(path, recalcBBoxes=False), io.BytesIO()
    known, source.flavor = source.getBestCmap(), None
    source.save(data)
    font = ImageFont.truetype(io.BytesIO(data.getvalue()), 64)
    glyphs = {}
    for character in (c for c in characters if ord(c) in known):
        image = Image.new("L", (140, 140))
        ImageDraw.Draw(image).text((30, 95), character, 255, font, anchor="ls")
        if strokes := trace(np.array(image) > 90):
            glyphs[character] = strokes
    tall = [np.vstack(glyph)[:, 1] for c, glyph in glyphs.items() if c.isupper() or c > "⺀"]
    top, bottom = np.median([y.min() for y in tall]), np.median([y.max() for y in tall])
    return {
        c: [((stroke - (0, top)) / (bottom - top)).astype(np.float32) for stroke in glyph]
        for c, glyph in glyphs.items()
    }

"""A changing stock of photographed pages.

A page costs much to lay out, so it is used many times, and never twice alike: a network that meets
the same page again learns the colour of its pen, and not the shape of its writing.
"""

from collections import deque
from random import choice, choices, gauss, randint, uniform

import cv2
import numpy as np

from camera import TILE, render, take
from drills import make_drill
from page import make_page
from scanner_app import scan
from typeset import make_typeset

FIRST_STOCK = 150
LARGEST_STOCK = 1500
USES_OF_A_PHOTO = 3
LEVELS = np.linspace(0, 1, 256)


# Each kind of page, and the two ways in which it is pictured.
KINDS = [(make_page, take, take), (make_drill, take, scan), (make_typeset, take, render)]


def new_tiles(shares: list[int]) -> list[np.ndarray]:
    make, *picturings = choices(KINDS, shares)[0]
    try:
        page = make()
    except (ValueError, IndexError, cv2.error) as error:  # chance gave a shape with no size
        print(f"Page skipped: {error!r}", flush=True)
        return []
    return [picture(*page) for picture in picturings]


def retouched(crop: np.ndarray) -> np.ndarray:
    saturation = uniform(0.6, 1.3)
    mixing = np.eye(3) * saturation + (1 - saturation) / 3
    gammas = np.exp(gauss(0.05, 0.22) + np.random.randn(3) * 0.02)
    curves = (LEVELS[:, None, None] ** gammas * 255).round().astype(np.uint8)
    planes = cv2.split(crop)
    return cv2.merge([cv2.LUT(cv2.transform(cv2.merge(planes[:3]), mixing), curves), *planes[3:]])


class Tiles:
    def __init__(self, shares: list[int]) -> None:
        self.shares = shares
        self.stock: deque[np.ndarray] = deque(maxlen=LARGEST_STOCK)
        self.owed = float(FIRST_STOCK)

    def any_part(self, side: int) -> np.ndarray:
        span = side * uniform(0.92, 1.1)
        width, height = (min(TILE, round(span * uniform(0.95, 1.05))) for _ in range(2))
        x, y = randint(0, TILE - width), randint(0, TILE - height)
        return choice(self.stock)[y : y + height, x : x + width]

    def crop(self, side: int) -> np.ndarray:
        """Favours parts that hold both writing and print."""
        self.owed += (side / TILE) ** 2 / USES_OF_A_PHOTO
        while self.owed > 0:
            self.stock.extend(tiles := new_tiles(self.shares))
            self.owed -= len(tiles)
        parts = [self.any_part(side) for _ in range(choice([1, 2, 2]))]
        part = max(parts, key=lambda part: np.sqrt(part[::6, ::6, 3:].sum((0, 1))).sum())
        return retouched(cv2.resize(part, (side, side), interpolation=cv2.INTER_CUBIC))
